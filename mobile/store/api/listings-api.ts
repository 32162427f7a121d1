import type { Page } from '@eloba/contract/common';
import type { Listing, ListingFilter } from '@eloba/contract/listings';
import { baseApi, CURSOR_PAGING } from './base-api';

export const listingsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Listing'] }).injectEndpoints({
  endpoints: (build) => ({
    listListings: build.infiniteQuery<Page<Listing>, ListingFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    getListing: build.query<Listing, string>({
      query: (id) => ({ url: `/listings/${id}` }),
      providesTags: ['Listing'],
    }),
  }),
});

export const { useListListingsInfiniteQuery, useGetListingQuery } = listingsApi;
