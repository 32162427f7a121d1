import type { Config } from './config';

const GATEWAY_TIMEOUT_MS = 10_000;

export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

/** Returns a sender that posts `{to, text}` to SMS_GATEWAY_URL, or null when it is not set. */
export function createSmsSender(config: Config): SmsSender | null {
  const { SMS_GATEWAY_URL: gatewayUrl, SMS_GATEWAY_TOKEN: token } = config;
  if (!gatewayUrl) return null;
  return {
    async send({ to, text }) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      // An unread body would hold the connection until garbage collection.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway answered with status ${response.status}.`);
    },
  };
}
