import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

// Below the ephemeral range, so that no other socket is assigned a port before its server starts.
let nextPort = randomInt(10_000, 22_000);

export async function occupyPort(requestedPort = 0) {
  const server = createServer().listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, release: () => once(server.close(), 'close') };
}

export async function findFreePort(): Promise<number> {
  try {
    const { port, release } = await occupyPort(nextPort++);
    await release();
    return port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
}
