import { createTransport } from 'nodemailer';
import type { Config } from './config';

// Below the app's 15 s request timeout, so that the member sees the delivery failure.
const SMTP_TIMEOUT_MS = 10_000;

export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpSender(config: Config): MailSender {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
