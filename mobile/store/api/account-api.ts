import type { SignedInDevice } from '@eloba/contract/auth';
import type { Page } from '@eloba/contract/common';
import type { Account, BanStatus, UpdateAccountInput } from '@eloba/contract/people';
import { baseApi, CURSOR_PAGING } from './base-api';

export const accountApi = baseApi.enhanceEndpoints({ addTagTypes: ['Device'] }).injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me' }),
    }),
    updateAccount: build.mutation<Account, UpdateAccountInput>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
    }),
    getBanStatus: build.query<BanStatus, void>({
      query: () => ({ url: '/me/ban' }),
    }),
    listDevices: build.infiniteQuery<Page<SignedInDevice>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/sessions', params: { cursor: pageParam } }),
      providesTags: ['Device'],
    }),
    /** Without `sessionId`, signs out every device except this one. */
    signOutDevices: build.mutation<void, { sessionId?: string }>({
      query: ({ sessionId }) => ({
        url: `/me/sessions/${sessionId ?? 'others'}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Device'],
    }),
  }),
});

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useGetBanStatusQuery,
  useListDevicesInfiniteQuery,
  useSignOutDevicesMutation,
} = accountApi;
