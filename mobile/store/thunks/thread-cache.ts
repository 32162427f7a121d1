import type { ReadReceipt, Thread } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { createSelector, original } from '@reduxjs/toolkit';
import { chatsApi } from '../api/chats-api';
import type { AppThunk, RootState } from '../root-reducer';

export const ALL_THREADS = { q: '' };

const { selectCachedArgsForQuery, updateQueryData, getRunningQueriesThunk } = chatsApi.util;
const selectThreadList = chatsApi.endpoints.listThreads.select(ALL_THREADS);

export const selectListedThreads = createSelector(
  // The root state's type has none of the tags that areas add later.
  (state: RootState) => selectThreadList(state as never).data,
  (data): Thread[] => data?.pages.flatMap(({ items }) => items) ?? [],
);

export function selectListedThread(state: RootState, threadId: string): Thread | undefined {
  return selectListedThreads(state).find(({ id }) => id === threadId);
}

/**
 * Applies `recipe` to every cached thread that matches `predicate`. A response that is in flight
 * can predate the change, so `recipe` runs again after each one and must be idempotent.
 */
function patchThreads(
  predicate: (thread: Thread) => boolean,
  recipe: (thread: Thread) => void,
): AppThunk<void> {
  /** Searches the original array, because reading an item of the draft creates a proxy for it. */
  function patchPage(draftThreads: Thread[]): void {
    const draftThread = draftThreads[original(draftThreads).findIndex(predicate)];
    if (draftThread) recipe(draftThread);
  }

  return (dispatch, getState) => {
    function applyRecipe() {
      for (const query of selectCachedArgsForQuery(getState(), 'listThreads')) {
        dispatch(
          updateQueryData('listThreads', query, ({ pages }) => {
            for (const page of pages) patchPage(page.items);
          }),
        );
      }
      for (const threadId of selectCachedArgsForQuery(getState(), 'getThread')) {
        dispatch(
          updateQueryData('getThread', threadId, (thread) => {
            if (predicate(thread)) recipe(thread);
          }),
        );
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
  return patchThreads(
    ({ id, lastSeq }) => id === message.threadId && lastSeq < message.seq,
    (thread) => {
      thread.lastSeq = message.seq;
      thread.lastMessage = message;
      thread.lastMessageAt = message.sentAt;
      if (message.senderId !== accountId) thread.unreadCount += 1;
    },
  );
}

export function applyReadReceipt(receipt: ReadReceipt, accountId: string): AppThunk<void> {
  return patchThreads(
    ({ id }) => id === receipt.threadId,
    (thread) => {
      if (receipt.userId === accountId) {
        thread.readSeq = Math.max(thread.readSeq, receipt.seq);
        thread.unreadCount = Math.min(
          thread.unreadCount,
          Math.max(0, thread.lastSeq - receipt.seq),
        );
      } else {
        thread.othersReadSeq = Math.max(thread.othersReadSeq, receipt.seq);
      }
    },
  );
}

export function applyPresence(userId: string, presence: Thread['presence']): AppThunk<void> {
  return patchThreads(
    ({ peer }) => peer?.id === userId,
    (thread) => {
      thread.presence = presence;
    },
  );
}
