import { expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

it.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('answers a list request that accepts %s with the encoding %s', async (accepted, expected) => {
  const { token } = await server.createMember();
  const response = await fetch(`${server.url}/groups`, {
    headers: { authorization: `Bearer ${token}`, 'accept-encoding': accepted },
  });
  expect(response.headers.get('content-encoding')).toBe(expected);
  expect((await response.json()).items).toHaveLength(20);
});
