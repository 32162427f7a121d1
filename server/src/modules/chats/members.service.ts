import { MAX_GROUP_CHAT_MEMBERS, type ThreadMember } from '@eloba/contract/chats';
import type { Page, PageQuery } from '@eloba/contract/common';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildMemberFilter, lockThreads, requireThreadAccess } from './chats.access';
import { assertContacts } from './chats.contacts';
import { deleteMember, insertMembers, publishThreadUpdate } from './chats.membership';
import { threadMembers } from './chats.tables';

/** Runs an admin's `change` of a group thread under its lock, then tells the members. */
export function changeGroupThread(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  change: (transaction: ServerContext) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockThreads(transaction, [threadId]);
    const { kind, isAdmin } = await requireThreadAccess(transaction, viewer.id, threadId);
    if (kind !== 'group' || !isAdmin) {
      throw new ApiError('forbidden', 'The caller is not an admin of a group thread.');
    }
    await change(transaction);
    await publishThreadUpdate(transaction, threadId);
  });
}

export async function listMembers(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ThreadMember>> {
  const { kind } = await requireThreadAccess(context, viewer.id, threadId);
  if (kind === 'city') throw new ApiError('forbidden', 'A city thread has no member list.');
  const { userId, role, joinedAt } = threadMembers;
  const rows = await context.db
    .select({ ...userSummaryColumns, role, joinedAt })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(eq(threadMembers.threadId, threadId), buildCursorFilter(cursor, joinedAt, userId, 'asc')),
    )
    .orderBy(joinedAt, userId)
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.joinedAt, row.id],
    (row) => ({ ...toUserSummary(context, row), role: row.role }),
  );
}

export function addMembers(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  memberIds: string[],
): Promise<void> {
  return changeGroupThread(context, viewer, threadId, async (transaction) => {
    await assertContacts(transaction, viewer, memberIds);
    if ((await insertMembers(transaction, threadId, memberIds)) > MAX_GROUP_CHAT_MEMBERS) {
      throw new ApiError('group_chat_full', `A group holds ${MAX_GROUP_CHAT_MEMBERS} members.`);
    }
  });
}

export function setMemberRole(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  { id, role }: Pick<ThreadMember, 'id' | 'role'>,
): Promise<void> {
  return changeGroupThread(context, viewer, threadId, async ({ db }) => {
    const isTarget = buildMemberFilter(threadId, id);
    requireRow(await db.update(threadMembers).set({ role }).where(isTarget).returning(), 'Member');
    const isAdmin = and(eq(threadMembers.threadId, threadId), eq(threadMembers.role, 'admin'));
    if ((await db.$count(threadMembers, isAdmin)) === 0) {
      throw new ApiError('last_chat_admin', 'A group thread needs at least one admin.');
    }
  });
}

/** Any member removes themselves from a group thread; an admin also removes others. */
export async function removeMember(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  userId: string,
): Promise<void> {
  const change = (transaction: ServerContext) => deleteMember(transaction, threadId, userId);
  if (userId !== viewer.id) return changeGroupThread(context, viewer, threadId, change);
  const { kind } = await requireThreadAccess(context, viewer.id, threadId);
  if (kind !== 'group') throw new ApiError('forbidden', `A member cannot leave a ${kind} thread.`);
  await runInTransaction(context, change);
}
