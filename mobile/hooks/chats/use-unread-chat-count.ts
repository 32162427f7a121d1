import { useAppSelector } from '@/store/hooks';
import { selectListedThreads } from '@/store/thunks/thread-cache';

/** Counts the unmuted threads that have unread messages. */
export function useUnreadChatCount(): number {
  return useAppSelector(
    (state) =>
      selectListedThreads(state).filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted)
        .length,
  );
}
