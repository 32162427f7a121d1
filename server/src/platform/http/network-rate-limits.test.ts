import { MINUTE_MS } from '@eloba/contract/durations';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { FILES_PER_NETWORK } from '../../modules/media/files.routes';
import { REQUESTS_PER_NETWORK } from './network-rate-limits';

const MAX_REQUESTS = 3;
const FILE_PATH = `/files/${'a'.repeat(32)}/image.webp`;
const CLIENT_ADDRESS = '203.0.113.1';

// The real limits would take thousands of requests to reach.
for (const limit of [REQUESTS_PER_NETWORK, FILES_PER_NETWORK]) {
  const originalMax = limit.max;
  beforeAll(() => void (limit.max = MAX_REQUESTS));
  afterAll(() => void (limit.max = originalMax));
}

const server = useTestServer({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });

beforeEach(() => server.clock.advance(MINUTE_MS));

async function getStatus(path: string, forwardedFor = CLIENT_ADDRESS, token?: string) {
  const headers = {
    'x-forwarded-for': forwardedFor,
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return (await fetch(server.url + path, { headers })).status;
}

async function exhaustLimit(path: string, forwardedFor?: string) {
  for (let count = 0; count < MAX_REQUESTS; count++) {
    expect(await getStatus(path, forwardedFor)).not.toBe(429);
  }
}

it.each(['/missions', '/delete-account', FILE_PATH])(
  'limits signed-out requests for %s',
  async (path) => {
    await exhaustLimit(path);
    expect(await getStatus(path)).toBe(429);
  },
);

it('is not bypassed by an unknown token', async () => {
  await exhaustLimit('/missions');
  expect(await getStatus('/missions', CLIENT_ADDRESS, 'unknown')).toBe(429);
});

it('counts each route separately', async () => {
  await exhaustLimit('/missions');
  expect(await getStatus('/auth/methods')).toBe(200);
});

it.each(['/health', '/ready'])('does not limit %s', async (path) => {
  await exhaustLimit(path);
  expect(await getStatus(path)).toBe(200);
});

it("does not limit a signed-in member's file requests from the same network", async () => {
  const { token } = await server.createMember();
  await exhaustLimit(FILE_PATH);
  expect(await getStatus(FILE_PATH, CLIENT_ADDRESS, token)).toBe(404);
});

it.each([
  ['203.0.113.1', '203.0.113.2', 200],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
  ['2001:db8::1', '2001:db8:0:1::1', 200],
  ['2001:db8::1', '2001:DB8:0:0:a:b:c:d', 429],
])('after %s reaches the limit, answers %s with %i', async (limitedAddress, address, status) => {
  await exhaustLimit('/missions', limitedAddress);
  expect(await getStatus('/missions', address)).toBe(status);
});
