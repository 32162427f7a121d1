import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';
import { authenticateMember } from '../../modules/auth/auth.guard';
import { setUserBanned } from '../../modules/people/people.account';
import { SocketGateway } from './socket-gateway';

const server = useTestServer();

it('refuses a member who is banned during the handshake', async () => {
  const member = await server.createMember();
  const httpServer = createServer();
  const gateway: SocketGateway = new SocketGateway(httpServer, server.context, async (token) => {
    const viewer = await authenticateMember(server.context, token);
    await setUserBanned(server.context, viewer.id, true);
    gateway.applyCommand({ type: 'disconnect', userId: viewer.id });
    return viewer;
  });
  onTestFinished(() => gateway.io.close());
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;

  const client = createApiClient(`http://127.0.0.1:${port}`, member.token);
  await expect(client.connect()).rejects.toThrow('account_banned');
});
