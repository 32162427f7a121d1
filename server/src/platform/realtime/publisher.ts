import type { ServerEvent } from '@eloba/contract/socket-events';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';

export const REALTIME_CHANNEL = 'eloba_realtime';
// A NOTIFY payload holds 8,000 bytes. 100 ids take 3,900, which leaves the rest to the event.
const USER_IDS_PER_COMMAND = 100;

export type RealtimeCommand =
  | { type: 'emit'; userIds: string[]; eventName: string; payload: unknown }
  | { type: 'disconnect'; userId: string; sessionId?: string };

async function publishCommands(context: ServerContext, commands: RealtimeCommand[]) {
  if (commands.length === 0) return;
  const payloads = commands.map((command) => JSON.stringify(command));
  await context.db.execute(sql`
    select pg_notify(${REALTIME_CHANNEL}, payload)
    from unnest(${sql.param(payloads)}::text[]) as payload`);
}

/**
 * Emits an event to members from any process, when the surrounding transaction commits.
 * `payload` must stay under 4,000 bytes of JSON.
 */
export async function publishEvent<Payload>(
  context: ServerContext,
  userIds: string[],
  event: ServerEvent<Payload>,
  payload: Payload,
): Promise<void> {
  const commands: RealtimeCommand[] = [];
  for (let start = 0; start < userIds.length; start += USER_IDS_PER_COMMAND) {
    const batch = userIds.slice(start, start + USER_IDS_PER_COMMAND);
    commands.push({ type: 'emit', userIds: batch, eventName: event.name, payload });
  }
  await publishCommands(context, commands);
}

/** Drops a member's sockets, or only those of `sessionId`, in every API process. */
export async function disconnectSockets(
  context: ServerContext,
  userId: string,
  sessionId?: string,
): Promise<void> {
  await publishCommands(context, [{ type: 'disconnect', userId, sessionId }]);
}
