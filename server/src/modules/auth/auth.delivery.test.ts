import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../../test/ports';
import { startTestServer } from '../../../test/test-server';
import { createSmtpSender } from '../../platform/mail';

async function startServerWithSmtp(port) {
  const mail = createSmtpSender({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'eloba@example.com',
  });
  const server = await startTestServer({ services: { mail, sms: null } });
  onTestFinished(() => server.close());
  return server;
}

async function startSmtpServer(port) {
  const inbox = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      inbox.push(await simpleParser(stream));
      done();
    },
  });
  await new Promise((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return inbox;
}

describe('code delivery', () => {
  it('mails the code over SMTP in the requested language', async () => {
    const port = await findFreePort();
    const inbox = await startSmtpServer(port);
    const server = await startServerWithSmtp(port);
    await server.anonymous.post('/auth/code', { address: 'a@example.com', language: 'ru' });
    expect(inbox[0].text).toMatch(/Ваш код для входа в Eloba: \d{6}/);
  });

  it('reports an unreachable mail server', async () => {
    const server = await startServerWithSmtp(await findFreePort());
    const request = server.anonymous.post('/auth/code', { address: 'a@example.com' });
    await expect(request).rejects.toMatchObject({ code: 'code_delivery_failed' });
  });

  it('refuses a phone number when no SMS gateway is set', async () => {
    const server = await startServerWithSmtp(await findFreePort());
    const request = server.anonymous.post('/auth/code', { address: '+994501234567' });
    await expect(request).rejects.toMatchObject({ code: 'phone_sign_in_unavailable' });
  });
});
