import type { Page } from '@eloba/contract/common';
import { useMemo } from 'react';

/** The part of an RTK Query infinite query result that lists use. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  endpointName?: string;
  originalArgs?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

/** Returns the items of all loaded pages, or undefined before the first page. */
export function usePagedItems<Item>({
  currentData,
}: Pick<PagedQuery<Item>, 'currentData'>): Item[] | undefined {
  return useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
}
