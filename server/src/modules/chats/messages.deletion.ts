import { messageDeletedEvent } from '@eloba/contract/messages';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { publishEvent } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { deleteAttachedMedia } from '../media/media.service';
import { recordAuditEntry } from '../moderation/audit.service';
import { listThreadMemberIds, lockThreads, requireThreadAccess } from './chats.access';
import { messages, threads } from './chats.tables';

function findMessages(context: ServerContext, messageId: string) {
  return context.db.select().from(messages).where(eq(messages.id, messageId));
}

/** Empties the thread's messages that match `condition`. Returns false when none was left. */
export async function eraseMessages(transaction: ServerContext, threadId: string, condition: SQL) {
  const [thread] = await lockThreads(transaction, [threadId]);
  if (!thread) return false;
  const deletionSeq = thread.lastDeletionSeq + 1;
  const { rowCount } = await transaction.db
    .update(messages)
    .set({ type: 'text', body: '', details: null, replyToSeq: null, deletionSeq })
    .where(and(eq(messages.threadId, threadId), isNull(messages.deletionSeq), condition));
  if (!rowCount) return false;
  await transaction.db
    .update(threads)
    .set({ lastDeletionSeq: deletionSeq })
    .where(eq(threads.id, threadId));
  return true;
}

/** Deletes a message and its file for every member. Does nothing when it is already gone. */
export async function removeMessage(transaction: ServerContext, id: string): Promise<void> {
  const [message] = await findMessages(transaction, id);
  if (!message) return;
  const { threadId, seq } = message;
  if (!(await eraseMessages(transaction, threadId, eq(messages.id, id)))) return;
  await deleteAttachedMedia(transaction, { type: 'message', id });
  const memberIds = await listThreadMemberIds(transaction, threadId);
  await publishEvent(transaction, memberIds, messageDeletedEvent, { id, threadId, seq });
}

export async function deleteMessage(context: ServerContext, viewer: Viewer, id: string) {
  const message = requireRow(await findMessages(context, id), 'Message');
  await runInTransaction(context, async (transaction) => {
    if (message.senderId === viewer.id) return removeMessage(transaction, id);

    const { kind, isAdmin } = await requireThreadAccess(transaction, viewer.id, message.threadId);
    if (!isAdmin) throw new ApiError('forbidden', 'Only its sender or an admin deletes a message.');
    await removeMessage(transaction, id);
    // Moderators appoint a city's admins. They see no unreported text and nothing of a private chat.
    if (kind === 'city' && message.deletionSeq === null) {
      await recordAuditEntry(transaction, viewer, {
        action: 'remove',
        targetType: 'message',
        targetId: id,
        ownerId: message.senderId,
      });
    }
  });
}
