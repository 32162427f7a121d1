import { expect, it, onTestFinished } from 'vitest';
import { createAddress, startTestServer } from '../test-server';

const LIMITED_CLIENT = '203.0.113.1';
const OTHER_CLIENT = '203.0.113.2';

/** Uses up LIMITED_CLIENT's sign-in codes. Returns a function that gives a request's status. */
async function exhaustNetworkLimit(settings: Record<string, string>) {
  const server = await startTestServer({ settings });
  onTestFinished(server.close);
  async function requestCode(forwardedFor: string): Promise<number> {
    const response = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ address: createAddress() }),
    });
    return response.status;
  }
  await requestCode(LIMITED_CLIENT);
  await server.context.pool.query('update rate_limits set hit_count = 1000000');
  return requestCode;
}

it('limits each client behind a trusted proxy separately', async () => {
  const requestCode = await exhaustNetworkLimit({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await requestCode(LIMITED_CLIENT)).toBe(429);
  expect(await requestCode(OTHER_CLIENT)).toBe(200);
});

it('reads only the address that the trusted proxy appended', async () => {
  const requestCode = await exhaustNetworkLimit({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await requestCode(`${OTHER_CLIENT}, ${LIMITED_CLIENT}`)).toBe(429);
});

it('ignores X-Forwarded-For by default', async () => {
  const requestCode = await exhaustNetworkLimit({});
  expect(await requestCode(OTHER_CLIENT)).toBe(429);
});
