import type { Account, UpdateAccountInput } from '@eloba/contract/people';
import { baseApi } from './base-api';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me' }),
    }),
    updateAccount: build.mutation<Account, UpdateAccountInput>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
    }),
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation } = accountApi;
