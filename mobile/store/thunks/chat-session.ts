import { markReadEvent } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { randomUUID } from 'expo-crypto';
import { isRetryableError } from '@/lib/api/app-error';
import { type ChatSession, createChatSession } from '@/lib/chats/chat-session';
import type { OutboxEntry } from '@/lib/chats/outbox';
import { realtime } from '@/lib/realtime/realtime';
import { chatsApi, getThreadTags } from '../api/chats-api';
import type { AppThunk } from '../root-reducer';
import { historyChanged, outboxChanged } from '../slices/chats';
import { applyLastMessage, applyReadReceipt, selectListedThread } from './thread-cache';

export type MessageContent = Omit<OutboxEntry, 'clientId' | 'threadId' | 'queuedAt'>;

let currentSession: ChatSession | undefined;

export function refetchThread(threadId: string) {
  return chatsApi.util.invalidateTags([...getThreadTags(threadId)]);
}

/** Shows a new message in the thread list. */
export function updateThreadSummary(message: Message, accountId: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (message.isDeleted) return;
    dispatch(applyLastMessage(message, accountId));
    const thread = selectListedThread(getState(), message.threadId);
    const acceptsRequest =
      thread?.request === (message.senderId === accountId ? 'received' : 'sent');
    if (!thread || acceptsRequest) dispatch(refetchThread(message.threadId));
  };
}

/** Returns the signed-in account's session. A deep-linked screen can need it before the runtime. */
export function getChatSession(): AppThunk<ChatSession> {
  return (dispatch, getState) => {
    const { account } = getState().session;
    if (!account) throw new Error('getChatSession() was called while signed out.');
    currentSession ??= createChatSession(account.id, {
      onOutboxChange: (entries) => dispatch(outboxChanged(entries)),
      onHistoryChange: (threadId, messages) => dispatch(historyChanged({ threadId, messages })),
      onMessageSent: (message) => dispatch(updateThreadSummary(message, account.id)),
    });
    return currentSession;
  };
}

export function closeChatSession(): void {
  currentSession?.close();
  currentSession = undefined;
}

/** Resolves once the message is stored on the device. */
export function queueMessage(threadId: string, content: MessageContent): AppThunk {
  return (dispatch) => {
    const envelope = { clientId: randomUUID(), threadId, queuedAt: new Date().toISOString() };
    return dispatch(getChatSession()).outbox.addEntry({ ...content, ...envelope });
  };
}

/** Clears the unread count at once. Offline, the next connection sends the cursor. */
export function markThreadRead(threadId: string, seq: number): AppThunk {
  return async (dispatch) => {
    const { accountId, unsentReadSeqs } = dispatch(getChatSession());
    dispatch(applyReadReceipt({ threadId, userId: accountId, seq }, accountId));
    unsentReadSeqs.set(threadId, seq);
    try {
      await realtime.send(markReadEvent, { threadId, seq });
    } catch (error) {
      if (isRetryableError(error)) return;
    }
    if (unsentReadSeqs.get(threadId) === seq) unsentReadSeqs.delete(threadId);
  };
}
