import { useGetThreadQuery } from '@/store/api/chats-api';
import { useAppSelector } from '@/store/hooks';
import { selectListedThread } from '@/store/thunks/thread-cache';

/** Queries a thread. Until the server answers, the list's copy opens it, also offline. */
export function useThread(threadId: string) {
  const query = useGetThreadQuery(threadId);
  const listedThread = useAppSelector((state) =>
    query.fulfilledTimeStamp ? undefined : selectListedThread(state, threadId),
  );
  return { ...query, currentData: listedThread ?? query.currentData };
}
