import {
  messageReadEvent,
  presenceEvent,
  threadUpdatedEvent,
  typingEvent,
  type Typist,
} from '@eloba/contract/chats';
import { type Message, messageDeletedEvent, messageNewEvent } from '@eloba/contract/messages';
import { formatMessagePreview, formatThreadTitle } from '@/lib/chats/format-chat';
import { getLastSeq } from '@/lib/chats/thread-history';
import { connectedEvent, realtime } from '@/lib/realtime/realtime';
import { chatsApi } from '../api/chats-api';
import { startListening } from '../listeners';
import type { AppThunk } from '../root-reducer';
import { selectMessages, typingEnded, typingStarted } from '../slices/chats';
import { raiseAlert } from './alerts';
import {
  closeChatSession,
  getChatSession,
  markThreadRead,
  refetchThread,
  updateThreadSummary,
} from './chat-session';
import {
  ALL_THREADS,
  applyPresence,
  applyReadReceipt,
  selectListedThread,
  selectListedThreads,
} from './thread-cache';

const TYPING_TIMEOUT_MS = 5000;
const MAX_PREFETCHED_THREADS = 10;

const { listThreads, getThread } = chatsApi.endpoints;

// A thread catches up again when it opens and on the next connection.
function ignoreFailure() {}

function showMessageAlert(message: Message): AppThunk {
  return async (dispatch, getState) => {
    const { threadId, type, sender } = message;
    // Calls and help offers raise notifications of their own.
    if (type === 'call' || type === 'help') return;
    const thread =
      selectListedThread(getState(), threadId) ??
      (await dispatch(getThread.initiate(threadId, { subscribe: false }))).data;
    if (!thread || thread.isMuted) return;
    const preview = formatMessagePreview(message);
    const body = thread.kind === 'direct' ? preview : `${sender?.displayName}: ${preview}`;
    const title = formatThreadTitle(thread);
    dispatch(raiseAlert({ category: 'chats', title, body, path: `/chats/${threadId}` }));
  };
}

/** Keeps the account's threads in sync with the server. Returns a function that stops it. */
export function startChatSync(): AppThunk<() => void> {
  return (dispatch, getState) => {
    const session = dispatch(getChatSession());
    const { accountId, getHistory, visibleThreadIds } = session;
    const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
    const catchUpThread = (threadId: string) => getHistory(threadId).catchUp().catch(ignoreFailure);

    function handleConnection() {
      session.outbox.flushEntries();
      session.unsentReadSeqs.forEach((seq, threadId) => dispatch(markThreadRead(threadId, seq)));
      visibleThreadIds.forEach(catchUpThread);
      dispatch(chatsApi.util.invalidateTags(['ThreadList', 'Thread', 'Message']));
    }

    /** Stores unread messages ahead of time, so that they can be read without a network. */
    function prefetchUnreadThreads() {
      selectListedThreads(getState())
        .filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted)
        .slice(0, MAX_PREFETCHED_THREADS)
        .filter(({ id, lastSeq }) => getLastSeq(selectMessages(getState(), id)) < lastSeq)
        .forEach(({ id }) => catchUpThread(id));
    }

    function handleMessage(message: Message) {
      const { threadId } = message;
      const isVisible = visibleThreadIds.has(threadId);
      dispatch(updateThreadSummary(message, accountId));
      if (isVisible || !selectListedThread(getState(), threadId)?.isMuted) {
        getHistory(threadId).receiveMessage(message).catch(ignoreFailure);
      }
      if (message.senderId === accountId) return;
      dispatch(typingEnded(threadId));
      if (!isVisible) void dispatch(showMessageAlert(message));
    }

    function handleTyping(typist: Typist) {
      const endTyping = () => dispatch(typingEnded(typist.threadId));
      dispatch(typingStarted(typist));
      clearTimeout(typingTimers.get(typist.threadId));
      typingTimers.set(typist.threadId, setTimeout(endTyping, TYPING_TIMEOUT_MS));
    }

    const cleanups = [
      dispatch(listThreads.initiate(ALL_THREADS)).unsubscribe,
      startListening({ matcher: listThreads.matchFulfilled, effect: prefetchUnreadThreads }),
      realtime.subscribe(connectedEvent, handleConnection),
      realtime.subscribe(messageNewEvent, handleMessage),
      realtime.subscribe(typingEvent, handleTyping),
      realtime.subscribe(messageReadEvent, (receipt) => {
        dispatch(applyReadReceipt(receipt, accountId));
      }),
      realtime.subscribe(presenceEvent, ({ userId, ...presence }) => {
        dispatch(applyPresence(userId, presence));
      }),
      realtime.subscribe(messageDeletedEvent, ({ id, threadId, seq }) => {
        getHistory(threadId).receiveDeletion(seq).catch(ignoreFailure);
        dispatch(chatsApi.util.invalidateTags([{ type: 'Message', id }]));
        dispatch(refetchThread(threadId));
      }),
      realtime.subscribe(threadUpdatedEvent, ({ threadId }) => {
        void catchUpThread(threadId);
        dispatch(refetchThread(threadId));
      }),
      () => typingTimers.forEach((timer) => clearTimeout(timer)),
      closeChatSession,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  };
}
