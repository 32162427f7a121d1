import type { ReadReceipt, Thread } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { chatsApi } from '../api/chats-api';
import type { AppThunk, RootState } from '../root-reducer';

export const ALL_THREADS = { q: '' };

const { selectCachedArgsForQuery, updateQueryData, getRunningQueriesThunk } = chatsApi.util;
const selectThreadList = chatsApi.endpoints.listThreads.select(ALL_THREADS);

export function selectListedThreads(state: RootState): Thread[] {
  // The root state's type has none of the tags that areas add later.
  const { data } = selectThreadList(state as never);
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function selectListedThread(state: RootState, threadId: string): Thread | undefined {
  return selectListedThreads(state).find(({ id }) => id === threadId);
}

/**
 * Applies `recipe` to every cached thread. A response that is in flight can predate the change,
 * so `recipe` runs again after each one and must be idempotent.
 */
export function patchThreads(recipe: (thread: Thread) => void): AppThunk<void> {
  return (dispatch, getState) => {
    function applyRecipe() {
      for (const query of selectCachedArgsForQuery(getState(), 'listThreads')) {
        dispatch(
          updateQueryData('listThreads', query, ({ pages }) => {
            for (const page of pages) page.items.forEach(recipe);
          }),
        );
      }
      for (const threadId of selectCachedArgsForQuery(getState(), 'getThread')) {
        dispatch(updateQueryData('getThread', threadId, recipe));
      }
    }

    applyRecipe();
    for (const request of dispatch(getRunningQueriesThunk())) {
      const endpointName = getState().api.queries[request.queryCacheKey]?.endpointName;
      if (endpointName === 'listThreads' || endpointName === 'getThread') {
        void request.then(applyRecipe);
      }
    }
  };
}

export function applyLastMessage(message: Message, accountId: string): AppThunk<void> {
  return patchThreads((thread) => {
    if (thread.id !== message.threadId || thread.lastSeq >= message.seq) return;
    thread.lastSeq = message.seq;
    thread.lastMessage = message;
    thread.lastMessageAt = message.sentAt;
    if (message.senderId !== accountId) thread.unreadCount += 1;
  });
}

export function applyReadReceipt(receipt: ReadReceipt, accountId: string): AppThunk<void> {
  return patchThreads((thread) => {
    if (thread.id !== receipt.threadId) return;
    if (receipt.userId === accountId) {
      thread.readSeq = Math.max(thread.readSeq, receipt.seq);
      thread.unreadCount = Math.min(thread.unreadCount, Math.max(0, thread.lastSeq - receipt.seq));
    } else {
      thread.othersReadSeq = Math.max(thread.othersReadSeq, receipt.seq);
    }
  });
}
