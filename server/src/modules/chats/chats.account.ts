import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { lockThreads } from './chats.access';
import { deleteMember, publishThreadUpdate } from './chats.membership';
import { messages, threadMembers, threads } from './chats.tables';
import { eraseMessages } from './messages.deletion';
import { toMessage } from './messages.format';
import { selectMessages } from './messages.queries';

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
  const messageRows = await selectMessages(context, userId)
    .where(and(eq(messages.senderId, userId), isNull(messages.deletionSeq)))
    .orderBy(messages.sentAt);
  return {
    threads: threadRows,
    messages: messageRows.map(({ row, sender }) => toMessage(context, row, sender)),
  };
}
