import { type Message, toDeletedMessage } from '@eloba/contract/messages';
import type { ServerContext } from '../../platform/context';
import { buildMediaUrl, toVisualMedia } from '../media/media.urls';
import { toUserSummary, type UserSummaryRow } from '../people/people.summary';
import type { MessageRow } from './chats.tables';

/** `sender` is null when the reader may not see the sender, which also hides the content. */
export function toMessage(
  context: ServerContext,
  row: MessageRow,
  sender: UserSummaryRow | null,
  readBy: string[] = [],
): Message {
  const { id, threadId, seq, details } = row;
  const sentAt = row.sentAt.toISOString();
  if (!sender || row.deletionSeq !== null) return toDeletedMessage({ id, threadId, seq, sentAt });
  const message: Message = {
    id,
    threadId,
    seq,
    senderId: sender.id,
    sender: toUserSummary(context, sender),
    clientId: row.clientId,
    type: row.type,
    body: row.body,
    sentAt,
    readBy,
  };
  // Absent fields are left out, because the PostgreSQL adapter can turn undefined into null.
  if (row.replyToSeq) message.replyToSeq = row.replyToSeq;
  if (details?.call) message.call = details.call;
  if (details?.image) message.image = toVisualMedia(context, details.image);
  if (details?.voice) {
    message.voice = { ...details.voice, url: buildMediaUrl(context, row.body, 'audio') };
  }
  return message;
}
