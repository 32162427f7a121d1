import type { Thread } from '@eloba/contract/chats';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { buildMessageItems } from '@/lib/chats/message-items';
import { RETRY_DELAY_MS } from '@/lib/chats/outbox';
import { getLastSeq } from '@/lib/chats/thread-history';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectMessages, selectOutbox } from '@/store/slices/chats';
import { selectIsOffline } from '@/store/slices/connection';
import { getChatSession, markThreadRead } from '@/store/thunks/chat-session';
import { useAccount } from '../common/use-account';
import { useIsScreenVisible } from '../common/use-is-screen-visible';
import { useUnreadBoundary } from './use-unread-boundary';

/** Returns a thread's rows. While the screen is visible, keeps them current and marks them read. */
export function useThreadMessages(thread: Thread) {
  const { id: threadId, readSeq, lastSeq } = thread;
  const dispatch = useAppDispatch();
  const { id: accountId } = useAccount();
  const isVisible = useIsScreenVisible();
  const messages = useAppSelector((state) => selectMessages(state, threadId));
  const outbox = useAppSelector(selectOutbox);
  const [request, setRequest] = useState<{ isFetching: boolean; error?: unknown }>({
    isFetching: true,
  });
  const { unreadAfterSeq, unreadAnchorKey } = useUnreadBoundary({
    thread,
    messages,
    accountId,
    isFetching: request.isFetching,
  });
  const isOffline = useAppSelector(selectIsOffline);
  const loadedSeq = getLastSeq(messages);
  const needsRetry = isVisible && !isOffline && !request.isFetching && loadedSeq < lastSeq;

  const runRequest = useCallback(
    (name: 'catchUp' | 'loadOlderMessages') => {
      const history = dispatch(getChatSession()).getHistory(threadId);
      setRequest({ isFetching: true });
      history[name]().then(
        () => setRequest({ isFetching: false }),
        (error) => setRequest({ isFetching: false, error }),
      );
    },
    [dispatch, threadId],
  );

  useEffect(
    () => dispatch(getChatSession()).getHistory(threadId).retainPages(),
    [dispatch, threadId],
  );

  useEffect(() => {
    if (!isVisible) return;
    const { visibleThreadIds } = dispatch(getChatSession());
    visibleThreadIds.add(threadId);
    runRequest('catchUp');
    return () => void visibleThreadIds.delete(threadId);
  }, [dispatch, threadId, isVisible, runRequest]);

  // On a weak network a catch-up can time out while the socket stays up.
  useEffect(() => {
    if (!needsRetry) return;
    const timer = setTimeout(() => runRequest('catchUp'), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needsRetry, request, runRequest]);

  useEffect(() => {
    if (isVisible && loadedSeq > readSeq) void dispatch(markThreadRead(threadId, loadedSeq));
  }, [dispatch, threadId, isVisible, loadedSeq, readSeq]);

  const items = useMemo(() => {
    const entries = outbox.filter((entry) => entry.threadId === threadId);
    return buildMessageItems(messages ?? [], entries, { id: accountId, unreadAfterSeq });
  }, [messages, outbox, threadId, accountId, unreadAfterSeq]);

  return {
    ...request,
    items,
    unreadAnchorKey,
    isLoaded: loadedSeq > 0 || lastSeq === 0,
    hasOlderMessages: (messages?.[0]?.seq ?? 1) > 1,
    refetch: () => runRequest('catchUp'),
    loadOlderMessages: () => runRequest('loadOlderMessages'),
  };
}
