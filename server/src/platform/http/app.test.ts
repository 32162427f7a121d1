import { expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

it("keeps a private reply out of a phone's HTTP cache", async () => {
  const member = await server.createMember();
  const response = await member.request('GET', '/me');
  expect(response.headers.get('cache-control')).toBe('no-store');
});
