import pg from 'pg';
import type { ServerContext } from '../context';
import { CONNECTION_TIMEOUT_MS } from '../database';
import { REALTIME_CHANNEL, type RealtimeCommand } from './publisher';
import type { SocketGateway } from './socket-gateway';

const RECONNECT_DELAY_MS = 500;

/** Applies the commands that any process publishes to this process's sockets. */
export async function subscribeToCommands(context: ServerContext, gateway: SocketGateway) {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  const logFailure = (err: unknown) => context.logger.warn({ err }, 'Realtime subscription failed');

  async function connect() {
    client = new pg.Client({
      connectionString: context.config.DATABASE_URL,
      keepAlive: true,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', logFailure);
    client.once('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) gateway.applyCommand(JSON.parse(payload) as RealtimeCommand);
    });
    await client.connect();
    await client.query(`listen ${REALTIME_CHANNEL}`);
  }

  function scheduleReconnect() {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      // Commands sent during the outage are lost, so clients must authenticate and catch up again.
      connect().then(() => gateway.resetConnections(), logFailure);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
