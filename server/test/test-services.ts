import { loadConfig } from '../src/platform/config';
import type { ServerServices } from '../src/platform/context';
import { createLogger } from '../src/platform/logger';
import type { PushMessage } from '../src/platform/push';

export const TEST_SETTINGS = {
  SECRET_KEY: 'test-secret-key-with-at-least-32-characters',
  PUBLIC_URL: 'http://127.0.0.1',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'eloba@example.com',
};

export function createTestConfig(settings: Record<string, string>) {
  return loadConfig({ ...TEST_SETTINGS, ...settings });
}

/** Senders that record what they are given, and a running clock that a test can move forward. */
export function createTestServices() {
  const sentMessages: { to: string; text: string }[] = [];
  const sentPushes: ({ tokens: string[] } & PushMessage)[] = [];
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    advance(milliseconds: number) {
      offsetMs += milliseconds;
    },
  };
  const messageSender = {
    async send(message: { to: string; text: string }) {
      sentMessages.push(message);
    },
  };
  const services: ServerServices = {
    clock,
    logger: createLogger('error'),
    mail: messageSender,
    sms: messageSender,
    push: {
      async send(tokens, message) {
        sentPushes.push({ tokens, ...message });
      },
    },
  };
  return { services, clock, sentMessages, sentPushes };
}
