import { threadUpdatedEvent } from '@eloba/contract/chats';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { publishEvent } from '../../platform/realtime/publisher';
import { deleteMedia } from '../media/media.cleanup';
import { deleteAttachedMedia } from '../media/media.service';
import { media } from '../media/media.tables';
import { users } from '../people/people.tables';
import { buildMemberFilter, listThreadMemberIds, lockThreads } from './chats.access';
import { messages, threadMembers, threads } from './chats.tables';

/** Tells `userIds`, by default all members, to fetch the thread again. */
export async function publishThreadUpdate(
  context: ServerContext,
  threadId: string,
  userIds?: string[],
): Promise<void> {
  const recipientIds = userIds ?? (await listThreadMemberIds(context, threadId));
  await publishEvent(context, recipientIds, threadUpdatedEvent, { threadId });
}

async function adjustMemberCount(transaction: ServerContext, threadId: string, change: number) {
  await transaction.db
    .update(threads)
    .set({ memberCount: sql`${threads.memberCount} + ${change}` })
    .where(eq(threads.id, threadId));
}

/** Adds those of `userIds` who are not members yet, and returns the new member count. */
export async function insertMembers(
  transaction: ServerContext,
  threadId: string,
  userIds: string[],
): Promise<number> {
  const thread = requireRow(await lockThreads(transaction, [threadId]), 'Thread');
  const initialState = {
    readSeq: thread.lastSeq,
    isMuted: thread.kind === 'city',
    joinedAt: transaction.clock.now(),
  };
  const insertedRows = await transaction.db
    .insert(threadMembers)
    .values(userIds.map((userId) => ({ threadId, userId, ...initialState })))
    .onConflictDoNothing()
    .returning({ userId: threadMembers.userId });
  await adjustMemberCount(transaction, threadId, insertedRows.length);
  return thread.memberCount + insertedRows.length;
}

async function deleteThread(transaction: ServerContext, threadId: string): Promise<void> {
  const messageIds = transaction.db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.threadId, threadId), inArray(messages.type, ['image', 'voice'])));
  await deleteMedia(transaction, inArray(media.parentId, messageIds));
  await deleteAttachedMedia(transaction, { type: 'thread', id: threadId });
  await transaction.db.delete(threads).where(eq(threads.id, threadId));
}

/** Promotes the longest-standing member when a group has no admin. Banned members do not count. */
export async function ensureGroupAdmin(
  transaction: ServerContext,
  threadId: string,
): Promise<void> {
  const [member] = await transaction.db
    .select({ userId: threadMembers.userId, role: threadMembers.role })
    .from(threadMembers)
    .innerJoin(users, and(eq(users.id, threadMembers.userId), not(users.banned)))
    .where(eq(threadMembers.threadId, threadId))
    .orderBy(sql`${threadMembers.role} <> 'admin'`, threadMembers.joinedAt, threadMembers.userId)
    .limit(1);
  if (member?.role !== 'member') return;
  await transaction.db
    .update(threadMembers)
    .set({ role: 'admin' })
    .where(buildMemberFilter(threadId, member.userId));
}

/** Removes a member, if present. A direct or group thread is deleted with its last member. */
export async function deleteMember(transaction: ServerContext, threadId: string, userId: string) {
  const [thread] = await lockThreads(transaction, [threadId]);
  const { rowCount } = await transaction.db
    .delete(threadMembers)
    .where(buildMemberFilter(threadId, userId));
  if (!thread || !rowCount) return;

  await adjustMemberCount(transaction, threadId, -1);
  await publishThreadUpdate(transaction, threadId, [userId]);
  if (thread.kind === 'city') return;
  if (thread.memberCount === 1) return deleteThread(transaction, threadId);
  if (thread.kind === 'group') await ensureGroupAdmin(transaction, threadId);
  await publishThreadUpdate(transaction, threadId);
}

/** Adds a member, muted, to a city's thread. The thread's id is `groupId`. */
export async function joinCityThread(transaction: ServerContext, groupId: string, userId: string) {
  await transaction.db
    .insert(threads)
    .values({ id: groupId, kind: 'city', lastMessageAt: transaction.clock.now() })
    .onConflictDoNothing();
  await insertMembers(transaction, groupId, [userId]);
  await publishThreadUpdate(transaction, groupId, [userId]);
}

export function leaveCityThread(transaction: ServerContext, groupId: string, userId: string) {
  return deleteMember(transaction, groupId, userId);
}
