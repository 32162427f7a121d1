import { MINUTE_MS } from '@eloba/contract/durations';
import type { Message } from '@eloba/contract/messages';
import type { OutboxEntry } from './outbox';

export const MAX_ALBUM_SIZE = 10;
// Each photo is sent when its upload ends, which can take minutes on a slow network.
const MAX_ALBUM_GAP_MS = 3 * MINUTE_MS;

/** A stored message, or one that is still in the outbox. */
export type ChatMessage = Message | OutboxEntry;

export interface MessageItem {
  /** The same before and after delivery, so that the row keeps its position. */
  id: string;
  message: ChatMessage;
  /** The photos of this row, starting with `message`, when it shows more than one. */
  album?: ChatMessage[];
  isOwn: boolean;
  startsDay: boolean;
  /** True for the first of consecutive messages from one sender. */
  startsRun: boolean;
  isFirstUnread: boolean;
}

export function isStoredMessage(message: ChatMessage): message is Message {
  return 'seq' in message;
}

export function getMessageTime(message: ChatMessage): string {
  return isStoredMessage(message) ? message.sentAt : message.queuedAt;
}

export function getRefusalCode(message: ChatMessage): string | undefined {
  return isStoredMessage(message) ? undefined : message.refusalCode;
}

export function listItemMessages(item: Pick<MessageItem, 'message' | 'album'>): ChatMessage[] {
  return item.album ?? [item.message];
}

// Items are rebuilt for each new message, and parsing 10,000 dates again would drop frames.
const dayStarts = new WeakMap<ChatMessage, number>();

function getDayStart(message: ChatMessage): number {
  const dayStart = dayStarts.get(message) ?? new Date(getMessageTime(message)).setHours(0, 0, 0, 0);
  dayStarts.set(message, dayStart);
  return dayStart;
}

/** A reply starts a row to show its quote, and a refused photo has its own to show the reason. */
function continuesAlbum(item: MessageItem, message: ChatMessage): boolean {
  if (message.type !== 'image' || item.message.type !== 'image') return false;
  if (message.replyToSeq || getRefusalCode(message) || getRefusalCode(item.message)) return false;
  const lastPhoto = item.album?.at(-1) ?? item.message;
  const gapMs = Date.parse(getMessageTime(message)) - Date.parse(getMessageTime(lastPhoto));
  return gapMs <= MAX_ALBUM_GAP_MS && listItemMessages(item).length < MAX_ALBUM_SIZE;
}

/** Lists a thread's visible messages, then its outbox entries that are not among them yet. */
export function buildMessageItems(
  messages: Message[],
  entries: OutboxEntry[],
  reader: { id: string; unreadAfterSeq: number },
): MessageItem[] {
  const visibleMessages = messages.filter(({ isDeleted }) => !isDeleted);
  const ownMessages = visibleMessages.filter(({ senderId }) => senderId === reader.id);
  const storedClientIds = new Set(ownMessages.map(({ clientId }) => clientId));
  const unsentEntries = entries.filter(({ clientId }) => !storedClientIds.has(clientId));
  const firstUnread = visibleMessages.find(
    ({ seq, senderId }) => seq > reader.unreadAfterSeq && senderId !== reader.id,
  );

  const items: MessageItem[] = [];
  let previousSenderId: string | null = null;
  // An outbox entry can be older than the stored messages above it.
  let latestDayStart = -Infinity;
  for (const message of [...visibleMessages, ...unsentEntries]) {
    const senderId = isStoredMessage(message) ? message.senderId : reader.id;
    const dayStart = getDayStart(message);
    const startsDay = dayStart > latestDayStart;
    const startsRun = startsDay || senderId !== previousSenderId;
    const isFirstUnread = message === firstUnread;
    const previousItem = items.at(-1);
    if (previousItem && !startsRun && !isFirstUnread && continuesAlbum(previousItem, message)) {
      previousItem.album = [...listItemMessages(previousItem), message];
    } else {
      const id = `${senderId}:${message.clientId}`;
      const isOwn = senderId === reader.id;
      items.push({ id, message, isOwn, startsDay, startsRun, isFirstUnread });
    }
    previousSenderId = senderId;
    latestDayStart = Math.max(latestDayStart, dayStart);
  }
  return items;
}
