import type { InfiniteData } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { baseApi, MAX_CACHED_PAGES } from '@/store/api/base-api';
import { useAppDispatch } from '@/store/hooks';
import type { PagedQuery } from './use-paged-items';

function dropLaterPages({ pages, pageParams }: InfiniteData<unknown, unknown>): void {
  pages.splice(MAX_CACHED_PAGES);
  pageParams.splice(MAX_CACHED_PAGES);
}

/** A list reopens at its top, but RTK Query would refetch every loaded page, one after another. */
export function useTrimPagesOnUnmount({ endpointName, originalArgs }: PagedQuery<unknown>): void {
  const dispatch = useAppDispatch();
  const trimPages = useEffectEvent(() => {
    if (!endpointName) return;
    // The type of `baseApi` has none of the injected endpoints.
    dispatch(
      baseApi.util.updateQueryData(endpointName as never, originalArgs as never, dropLaterPages),
    );
  });
  useEffect(() => () => trimPages(), []);
}
