import type { Message } from '@eloba/contract/messages';
import type { OutboxEntry } from './outbox';

/** A stored message, or one that is still in the outbox. */
export type ChatMessage = Message | OutboxEntry;

export interface MessageItem {
  /** The same before and after delivery, so that the row keeps its position. */
  id: string;
  message: ChatMessage;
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

// Items are rebuilt for each new message, and parsing 10,000 dates again would drop frames.
const localDays = new WeakMap<ChatMessage, string>();

function getLocalDay(message: ChatMessage): string {
  const day = localDays.get(message) ?? new Date(getMessageTime(message)).toDateString();
  localDays.set(message, day);
  return day;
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
  const getSenderId = (message: ChatMessage) =>
    isStoredMessage(message) ? message.senderId : reader.id;

  return [...visibleMessages, ...unsentEntries].map((message, index, allMessages) => {
    const previous = allMessages[index - 1];
    const senderId = getSenderId(message);
    const startsDay = !previous || getLocalDay(previous) !== getLocalDay(message);
    return {
      id: `${senderId}:${message.clientId}`,
      message,
      isOwn: senderId === reader.id,
      startsDay,
      startsRun: startsDay || getSenderId(previous) !== senderId,
      isFirstUnread: message === firstUnread,
    };
  });
}
