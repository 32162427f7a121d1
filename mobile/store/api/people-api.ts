import type { Page } from '@eloba/contract/common';
import type { Person, Profile, UserSummary } from '@eloba/contract/people';
import { baseApi, CURSOR_PAGING } from './base-api';

export type FollowList = 'followers' | 'following';

/** A query whose result depends on whom the member follows provides the `Follow` tag. */
export const peopleApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Profile', 'Follow'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query<Profile, string>({
        query: (userId) => ({ url: `/users/${encodeURIComponent(userId)}` }),
        providesTags: ['Profile', 'Follow'],
      }),
      searchPeople: build.infiniteQuery<Page<Person>, { q?: string }, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/users',
          params: { ...queryArg, cursor: pageParam },
        }),
      }),
      listFollows: build.infiniteQuery<
        Page<Person>,
        { userId: string; list: FollowList },
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { userId, list }, pageParam }) => ({
          url: `/users/${encodeURIComponent(userId)}/${list}`,
          params: { cursor: pageParam },
        }),
      }),
      listBlockedUsers: build.infiniteQuery<Page<UserSummary>, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/me/blocks', params: { cursor: pageParam } }),
      }),
      setFollowing: build.mutation<void, { userId: string; isFollowing: boolean }>({
        query: ({ userId, isFollowing }) => ({
          url: `/users/${userId}/follow`,
          method: isFollowing ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: (_result, error) => (error ? [] : ['Follow']),
      }),
      setBlocked: build.mutation<void, { userId: string; isBlocked: boolean }>({
        query: ({ userId, isBlocked }) => ({
          url: `/users/${userId}/block`,
          method: isBlocked ? 'PUT' : 'DELETE',
        }),
      }),
    }),
  });

export const {
  useGetProfileQuery,
  useSearchPeopleInfiniteQuery,
  useListFollowsInfiniteQuery,
  useListBlockedUsersInfiniteQuery,
} = peopleApi;
