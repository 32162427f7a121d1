import { useMemo } from 'react';
import { useListThreadsInfiniteQuery } from '@/store/api/chats-api';
import { usePagedItems } from '../common/use-paged-items';

/** Queries the member's threads, sorted again as live messages change `lastMessageAt`. */
export function useThreadList(searchText: string) {
  const query = useListThreadsInfiniteQuery({ q: searchText });
  const threads = usePagedItems(query);
  const currentData = useMemo(() => {
    const items = threads
      ?.slice()
      .sort((left, right) => Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt));
    return items && { pages: [{ items, nextCursor: null }] };
  }, [threads]);
  return { ...query, currentData };
}
