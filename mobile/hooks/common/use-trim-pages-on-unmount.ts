import type { InfiniteData } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { baseApi, MAX_CACHED_PAGES } from '@/store/api/base-api';
import { useAppDispatch } from '@/store/hooks';
import type { PagedQuery } from './use-paged-items';

/** How many mounted lists show each query. */
const listCounts = new Map<string, number>();

function dropLaterPages({ pages, pageParams }: InfiniteData<unknown, unknown>): void {
  pages.splice(MAX_CACHED_PAGES);
  pageParams.splice(MAX_CACHED_PAGES);
}

/**
 * Drops a query's later pages once no list shows it. A list reopens at its top, but RTK Query
 * would refetch every loaded page, one after another.
 */
export function useTrimPagesOnUnmount({ endpointName, originalArgs }: PagedQuery<unknown>): void {
  const dispatch = useAppDispatch();
  const queryKey = JSON.stringify([endpointName, originalArgs]);

  const retainPages = useEffectEvent(() => {
    if (!endpointName) return;
    listCounts.set(queryKey, (listCounts.get(queryKey) ?? 0) + 1);
    return () => {
      const remainingCount = (listCounts.get(queryKey) ?? 1) - 1;
      if (remainingCount > 0) return void listCounts.set(queryKey, remainingCount);
      listCounts.delete(queryKey);
      // The type of `baseApi` has none of the injected endpoints.
      dispatch(
        baseApi.util.updateQueryData(endpointName as never, originalArgs as never, dropLaterPages),
      );
    };
  });
  useEffect(() => retainPages(), [queryKey]);
}
