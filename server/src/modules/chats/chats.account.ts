import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { lockThreads } from './chats.access';
import { deleteMember, ensureGroupAdmin, publishThreadUpdate } from './chats.membership';
import { messages, threadMembers, threads } from './chats.tables';
import { eraseMessages } from './messages.deletion';
import { toMessage } from './messages.format';

/** Empties every message of the account, keeping each `seq`, and takes it out of its threads. */
export async function removeAccountFromChats(transaction: ServerContext, userId: string) {
  const { db } = transaction;
  const rows = await db
    .select({ id: threadMembers.threadId })
    .from(threadMembers)
    .where(eq(threadMembers.userId, userId))
    .union(
      db.select({ id: messages.threadId }).from(messages).where(eq(messages.senderId, userId)),
    );
  const threadIds = rows.map(({ id }) => id);

  for (const { id } of await lockThreads(transaction, threadIds)) {
    const hadMessages = await eraseMessages(transaction, id, eq(messages.senderId, userId));
    await deleteMember(transaction, id, userId);
    if (hadMessages) await publishThreadUpdate(transaction, id);
  }
  // The key holds the account's id.
  await db.update(threads).set({ directKey: null }).where(inArray(threads.id, threadIds));
}

/** Gives a new admin to each group thread whose only admin is the banned `userId`. */
export async function replaceBannedAdmin(transaction: ServerContext, userId: string) {
  const rows = await transaction.db
    .select({ id: threadMembers.threadId })
    .from(threadMembers)
    .where(and(eq(threadMembers.userId, userId), eq(threadMembers.role, 'admin')));
  const threadIds = rows.map(({ id }) => id);
  for (const { id } of await lockThreads(transaction, threadIds)) {
    await ensureGroupAdmin(transaction, id);
    await publishThreadUpdate(transaction, id);
  }
}

/** Exports the member's threads and own messages. Other members' messages are not their data. */
export async function exportChats(context: ServerContext, userId: string) {
  const { id, kind, name } = threads;
  const { role, isMuted, joinedAt } = threadMembers;
  const threadRows = await context.db
    .select({ id, kind, name, role, isMuted, joinedAt })
    .from(threadMembers)
    .innerJoin(threads, eq(id, threadMembers.threadId))
    .where(eq(threadMembers.userId, userId));
  const messageRows = await context.db
    .select({ row: messages, sender: userSummaryColumns })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.senderId, userId), isNull(messages.deletionSeq)))
    .orderBy(messages.sentAt);
  return {
    threads: threadRows,
    messages: messageRows.map(({ row, sender }) => toMessage(context, row, sender)),
  };
}
