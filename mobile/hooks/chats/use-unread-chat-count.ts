import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '@/store/hooks';
import { selectListedThreads } from '@/store/thunks/thread-cache';

const selectUnreadChatCount = createSelector(
  selectListedThreads,
  (threads) => threads.filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted).length,
);

/** Counts the unmuted threads that have unread messages. */
export function useUnreadChatCount(): number {
  return useAppSelector(selectUnreadChatCount);
}
