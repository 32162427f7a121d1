import { type Presence, presenceEvent } from '@eloba/contract/chats';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../platform/context';
import { publishEvent } from '../../platform/realtime/publisher';
import { users } from '../people/people.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';
import { presences, threadMembers, threads } from './chats.tables';

/** The presence of the joined `users` row, across all API processes. */
export const presenceColumns = {
  showsPresence: users.showsPresence,
  isOnline: sql<boolean>`(select bool_or(is_online) from ${presences} where user_id = ${users.id})`,
  lastSeenAt: sql`(select max(seen_at) from ${presences} where user_id = ${users.id})`.mapWith(
    presences.seenAt,
  ),
};

interface PresenceRow {
  showsPresence: boolean;
  isOnline: boolean;
  lastSeenAt: Date | null;
}

export function toPresence({ showsPresence, isOnline, lastSeenAt }: PresenceRow): Presence | null {
  return showsPresence && lastSeenAt ? { isOnline, lastSeenAt: lastSeenAt.toISOString() } : null;
}

/** Reads the presence of `userIds`, with the online partners of their accepted direct threads. */
function listAudiences(transaction: ServerContext, userIds: string[]) {
  const partner = alias(threadMembers, 'partner');
  return transaction.db
    .select({
      ...presenceColumns,
      userId: users.id,
      partnerIds: sql<string[]>`array_agg(${partner.userId})`,
    })
    .from(users)
    .innerJoin(threadMembers, eq(threadMembers.userId, users.id))
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .innerJoin(partner, and(eq(partner.threadId, threads.id), ne(partner.userId, users.id)))
    .where(
      and(
        inArray(users.id, userIds),
        eq(threads.kind, 'direct'),
        threads.isAccepted,
        sql`(select bool_or(is_online) from ${presences} where user_id = ${partner.userId})`,
        buildNotBlockedFilter(users.id, partner.userId),
      ),
    )
    .groupBy(users.id);
}

export async function publishPresence(transaction: ServerContext, userIds: string[]) {
  for (const { userId, partnerIds, ...row } of await listAudiences(transaction, userIds)) {
    const presence = toPresence(row);
    if (!presence) continue;
    await publishEvent(transaction, partnerIds, presenceEvent, { userId, ...presence });
  }
}

/** Shows or clears a member's presence on their partners' screens after `showsPresence` changes. */
export async function publishPresenceChoice(transaction: ServerContext, userId: string) {
  const [row] = await listAudiences(transaction, [userId]);
  if (!row) return;
  const presence = toPresence(row) ?? { isOnline: false, lastSeenAt: null };
  await publishEvent(transaction, row.partnerIds, presenceEvent, { userId, ...presence });
}
