import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { memberships } from '../groups/groups.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';
import { threadMembers, type ThreadRow, threads } from './chats.tables';

/** For a query that joins `threads` and `threadMembers`. A city's admins are those of its group. */
export const isThreadAdmin = sql<boolean>`(${threadMembers.role} = 'admin' or coalesce((
  select role = 'admin' from ${memberships}
  where group_id = ${threads.id} and user_id = ${threadMembers.userId}), false))`;

export function buildMemberFilter(threadId: string, userId: string): SQL | undefined {
  return and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId));
}

export function createNotMemberError(): ApiError {
  return new ApiError('not_thread_member', 'The caller is not a member of the thread.');
}

/** Returns the thread's row with the member's own state, or throws `not_thread_member`. */
export async function requireThreadAccess(
  context: ServerContext,
  userId: string,
  threadId: string,
) {
  const [access] = await context.db
    .select({ ...getTableColumns(threads), isAdmin: isThreadAdmin })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .where(buildMemberFilter(threadId, userId));
  if (!access) throw createNotMemberError();
  return access;
}

/** Lists a thread's members. With `actorId`, leaves out those who have a block with that member. */
export async function listThreadMemberIds(
  context: ServerContext,
  threadId: string,
  actorId?: string,
): Promise<string[]> {
  const rows = await context.db
    .select({ userId: threadMembers.userId })
    .from(threadMembers)
    .where(
      and(
        eq(threadMembers.threadId, threadId),
        actorId ? buildNotBlockedFilter(actorId, threadMembers.userId) : undefined,
      ),
    );
  return rows.map(({ userId }) => userId);
}

/** True when the members of `thread` see each other's typing and read receipts. */
export function sharesActivity(thread: Pick<ThreadRow, 'kind' | 'isAccepted'>): boolean {
  return thread.kind !== 'city' && thread.isAccepted;
}

/** Blocks other writers of the threads until the transaction ends. */
export async function lockThreads(transaction: ServerContext, threadIds: string[]) {
  return transaction.db
    .select()
    .from(threads)
    .where(inArray(threads.id, threadIds))
    .orderBy(threads.id)
    .for('no key update');
}
