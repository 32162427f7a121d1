import { and, eq, not } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { hasAppliedToPoster } from '../listings/listings.access';
import { follows, users } from '../people/people.tables';
import { assertNotBlocked } from '../people/people.visibility';
import { requireThreadAccess } from './chats.access';
import { insertMembers, publishThreadUpdate } from './chats.membership';
import { threads } from './chats.tables';

function buildDirectKey(userId: string, otherId: string): string {
  return [userId, otherId].sort().join(':');
}

export function findDirectThreads(context: ServerContext, userId: string, otherId: string) {
  return context.db
    .select()
    .from(threads)
    .where(eq(threads.directKey, buildDirectKey(userId, otherId)));
}

async function markAccepted(context: ServerContext, threadId: string): Promise<void> {
  const { rowCount } = await context.db
    .update(threads)
    .set({ isAccepted: true })
    .where(and(eq(threads.id, threadId), not(threads.isAccepted)));
  if (rowCount) await publishThreadUpdate(context, threadId);
}

/** Accepts the request, if any, that `senderId` has sent to `recipientId`. */
export async function acceptRequestFrom(
  context: ServerContext,
  recipientId: string,
  senderId: string,
): Promise<void> {
  const [thread] = await findDirectThreads(context, recipientId, senderId);
  if (thread?.creatorId === senderId) await markAccepted(context, thread.id);
}

export async function acceptThread(context: ServerContext, userId: string, threadId: string) {
  const thread = await requireThreadAccess(context, userId, threadId);
  if (!thread.isAccepted && thread.creatorId === userId) {
    throw new ApiError('forbidden', 'Only the recipient can accept a chat request.');
  }
  await markAccepted(context, threadId);
}

/**
 * Returns the id of the one direct thread of two members, and creates it on first use. It starts
 * as a request unless `otherId` follows `userId` or applied to their job, or `isAccepted` is set.
 */
export async function openDirectThread(
  context: ServerContext,
  userId: string,
  otherId: string,
  { isAccepted = false } = {},
): Promise<string> {
  if (userId === otherId) throw new ApiError('invalid_request', 'otherId is the caller.');
  const activeCount = await context.db.$count(users, and(eq(users.id, otherId), not(users.banned)));
  if (activeCount === 0) throw new ApiError('not_found', 'User not found.');
  await assertNotBlocked(context, userId, otherId);
  const followCount = await context.db.$count(
    follows,
    and(eq(follows.followerId, otherId), eq(follows.followeeId, userId)),
  );
  const hasConsent =
    isAccepted || followCount > 0 || (await hasAppliedToPoster(context, otherId, userId));

  return runInTransaction(context, async (transaction) => {
    const { rowCount: insertedCount } = await transaction.db
      .insert(threads)
      .values({
        kind: 'direct',
        directKey: buildDirectKey(userId, otherId),
        creatorId: userId,
        isAccepted: hasConsent,
        lastMessageAt: context.clock.now(),
      })
      .onConflictDoNothing();
    const { id, creatorId } = requireRow(
      await findDirectThreads(transaction, userId, otherId),
      'Thread',
    );
    if (insertedCount) await insertMembers(transaction, id, [userId, otherId]);
    // Merely opening a request that `otherId` sent does not accept it.
    if (isAccepted || (hasConsent && creatorId === userId)) await markAccepted(transaction, id);
    return id;
  });
}
