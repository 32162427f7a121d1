import { type Message, toDeletedMessage } from '@eloba/contract/messages';
import type { ServerContext } from '../../platform/context';
import { buildMediaUrl, toVisualMedia } from '../media/media.urls';
import { toUserSummary } from '../people/people.summary';
import type { MessageRow } from './chats.tables';

type SenderRow = Parameters<typeof toUserSummary>[1];

/** `sender` is null when the reader may not see the sender, which also hides the content. */
export function toMessage(
  context: ServerContext,
  row: MessageRow,
  sender: SenderRow | null,
  readBy: string[] = [],
): Message {
  const { id, threadId, seq, details } = row;
  const sentAt = row.sentAt.toISOString();
  if (!sender || row.deletionSeq !== null) return toDeletedMessage({ id, threadId, seq, sentAt });
  return {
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
    replyToSeq: row.replyToSeq ?? undefined,
    image: details?.image && toVisualMedia(context, details.image),
    voice: details?.voice && { ...details.voice, url: buildMediaUrl(context, row.body, 'audio') },
    call: details?.call,
  };
}
