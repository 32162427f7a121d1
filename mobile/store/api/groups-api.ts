import type { Page } from '@eloba/contract/common';
import type { Group } from '@eloba/contract/groups';
import { baseApi, CURSOR_PAGING } from './base-api';

export const groupsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Group'] }).injectEndpoints({
  endpoints: (build) => ({
    listGroups: build.infiniteQuery<Page<Group>, { q?: string }, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/groups',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Group'],
    }),
  }),
});

export const { useListGroupsInfiniteQuery } = groupsApi;
