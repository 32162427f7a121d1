import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@eloba/contract/durations';
import { and, eq, inArray, lt, not, sql } from 'drizzle-orm';
import { createBatcher } from '../../platform/batcher';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import type { SocketGateway } from '../../platform/realtime/socket-gateway';
import { users } from '../people/people.tables';
import { presences } from './chats.tables';
import { publishPresence } from './presence.queries';

const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
export const PRESENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const MAX_BATCH_SIZE = 500;

/** Publishes the members whom `change` returns. One lock orders the events of all processes. */
function changePresence(
  context: ServerContext,
  change: (transaction: ServerContext) => Promise<string[]>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await acquireTransactionLock(transaction.db, 'presence');
    await publishPresence(transaction, await change(transaction));
  });
}

/** Marks as offline the members of an API process that stopped without saying so. */
export function expirePresences(context: ServerContext): Promise<void> {
  const cutoffTime = addMilliseconds(context.clock.now(), -PRESENCE_TIMEOUT_MS);
  return changePresence(context, async ({ db }) => {
    const rows = await db
      .update(presences)
      .set({ isOnline: false })
      .where(and(presences.isOnline, lt(presences.seenAt, cutoffTime)))
      .returning({ userId: presences.userId });
    return rows.map(({ userId }) => userId);
  });
}

/** Mirrors which members hold a socket on this process to the `presences` table. */
export function trackPresence(gateway: SocketGateway, context: ServerContext): void {
  const processId = randomUUID();

  async function writeRows({ db }: ServerContext, userIds: string[]) {
    const onlineIds = userIds.filter((id) => gateway.listLocalSockets(id).length > 0);
    await db
      .delete(presences)
      .where(and(inArray(presences.userId, userIds), not(presences.isOnline)));
    // An account that is being deleted is locked or gone, and must not fail the batch.
    await db.execute(sql`
      insert into ${presences} (user_id, process_id, is_online, seen_at)
      select id, ${processId}, id = any(${sql.param(onlineIds)}::uuid[]), ${context.clock.now()}
      from ${users} where ${inArray(users.id, userIds)} for key share skip locked
      on conflict (user_id, process_id)
      do update set is_online = excluded.is_online, seen_at = excluded.seen_at`);
    return userIds;
  }

  const syncMember = createBatcher(MAX_BATCH_SIZE, async (userIds: string[]) => {
    await changePresence(context, (transaction) => writeRows(transaction, userIds));
    return userIds.map(() => undefined);
  });

  /** Renews this process's rows, and repairs those that a database outage left wrong. */
  async function sendHeartbeat() {
    const rows = await context.db
      .update(presences)
      .set({ seenAt: context.clock.now() })
      .where(and(eq(presences.processId, processId), presences.isOnline))
      .returning({ userId: presences.userId });
    const storedIds = new Set(rows.map(({ userId }) => userId));
    const connectedIds = gateway.listLocalUserIds();
    const staleIds = [...storedIds, ...connectedIds].filter(
      (id) => storedIds.has(id) !== connectedIds.has(id),
    );
    await Promise.all(staleIds.map((id) => syncMember(id)));
  }

  const heartbeatTimer = setInterval(() => {
    sendHeartbeat().catch((err) => context.logger.warn({ err }, 'Presence heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);

  gateway.onConnect((socket) => syncMember(socket.data.viewer.id));
  gateway.onDisconnect((socket) => syncMember(socket.data.viewer.id));
  gateway.onClose(() => clearInterval(heartbeatTimer));
}
