import type { Thread } from '@eloba/contract/chats';
import type { Person } from '@eloba/contract/people';
import { useSearchPeopleInfiniteQuery } from '@/store/api/people-api';
import { type PagedQuery, usePagedItems } from '../common/use-paged-items';

const MAX_RECIPIENT_COUNT = 5;

/** The first people who match `searchText` and have no thread. Empty until all threads loaded. */
export function useNewRecipients(searchText: string, threadsQuery: PagedQuery<Thread>): Person[] {
  const threads = usePagedItems(threadsQuery);
  const people = usePagedItems(
    useSearchPeopleInfiniteQuery({ q: searchText }, { skip: !searchText }),
  );
  if (!people || !threads || threadsQuery.hasNextPage) return [];
  const peerIds = new Set(threads.map(({ peer }) => peer?.id));
  return people.filter(({ id }) => !peerIds.has(id)).slice(0, MAX_RECIPIENT_COUNT);
}
