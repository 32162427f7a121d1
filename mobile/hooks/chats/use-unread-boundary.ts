import type { Thread } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { useState } from 'react';
import { getLastSeq } from '@/lib/chats/thread-history';

interface UnreadBoundaryOptions {
  thread: Pick<Thread, 'readSeq' | 'unreadCount'>;
  messages: Message[] | undefined;
  accountId: string;
  isFetching: boolean;
}

/**
 * Locates the messages that were unread when the thread opened. The result is final after the
 * first catch-up, so that neither a live message nor an older page moves the list.
 */
export function useUnreadBoundary(options: UnreadBoundaryOptions) {
  const { thread, messages = [], accountId, isFetching } = options;
  const [{ readSeq, unreadCount }] = useState(thread);
  const [caughtUpMessages, setCaughtUpMessages] = useState<Message[]>();
  if (!caughtUpMessages && !isFetching) setCaughtUpMessages(messages);

  const initialMessages = caughtUpMessages ?? messages;
  const hasUnread = initialMessages.some(
    ({ seq, senderId }) => seq > readSeq && senderId !== accountId,
  );
  const isBoundaryLoaded = initialMessages.some(({ seq }) => seq === readSeq + 1);
  return {
    unreadAfterSeq: hasUnread || unreadCount > 0 ? readSeq : Infinity,
    /** Changes when the list must open at the first unread message. Undefined opens at the end. */
    unreadAnchorKey: hasUnread && isBoundaryLoaded ? getLastSeq(initialMessages) : undefined,
  };
}
