import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { StartupError } from '@eloba/server/platform/errors';

export async function assertPortIsFree(port: number, settingName: string): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new StartupError(
      `Port ${port} is in use. Free it, or set ${settingName} to another one.`,
    );
  });
  await once(server.close(), 'close');
}

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lan) throw new StartupError('This machine has no network address that a phone can reach.');
  return lan.address;
}
