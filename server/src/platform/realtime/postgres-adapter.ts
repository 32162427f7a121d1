import { createAdapter } from '@socket.io/postgres-adapter';
import type { ServerContext } from '../context';
import { createPool } from '../database';
import type { SocketGateway } from './socket-gateway';

// One connection listens and one publishes; with more, the adapter reorders events.
const ADAPTER_POOL_SIZE = 2;

/** Relays events between API processes. Resolves with its close function once it is listening. */
export async function attachPostgresAdapter(
  { config, logger }: ServerContext,
  gateway: SocketGateway,
) {
  const pool = createPool(config.DATABASE_URL, ADAPTER_POOL_SIZE, logger);

  // The adapter has no event for this: it adds a 'notification' listener, then runs LISTEN.
  function onListening(listener: () => void): void {
    pool.on('connect', (client: NodeJS.EventEmitter) =>
      client.on('newListener', (eventName) => {
        if (eventName === 'notification') client.once('drain', listener);
      }),
    );
  }

  // Events relayed while the adapter was disconnected are lost, so clients must catch up.
  onListening(() => gateway.resetConnections());
  const firstListen = new Promise<void>(onListening);
  const errorHandler = (err: Error) => logger.warn({ err }, 'Relaying a socket event failed');
  gateway.io.adapter(createAdapter(pool, { errorHandler }));
  await firstListen;

  return async () => {
    await gateway.io.sockets.adapter.close();
    await pool.end();
  };
}
