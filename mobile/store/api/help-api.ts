import type { Page } from '@eloba/contract/common';
import type {
  CreateHelpRequestInput,
  HelpOffer,
  HelpRequest,
  UpdateHelpRequestInput,
} from '@eloba/contract/help';
import { baseApi, CURSOR_PAGING } from './base-api';

export const helpApi = baseApi.enhanceEndpoints({ addTagTypes: ['Help'] }).injectEndpoints({
  endpoints: (build) => ({
    listNearbyHelpRequests: build.infiniteQuery<
      Page<HelpRequest>,
      { cityId: string; limit?: number },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/help-requests',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Help'],
    }),
    listOwnHelpRequests: build.infiniteQuery<Page<HelpRequest>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/help-requests', params: { cursor: pageParam } }),
      providesTags: ['Help'],
    }),
    listHelpOffers: build.infiniteQuery<Page<HelpOffer>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/help-requests/${queryArg}/offers`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Help'],
    }),
    getHelpRequest: build.query<HelpRequest, string>({
      query: (id) => ({ url: `/help-requests/${id}` }),
      providesTags: ['Help'],
    }),
    createHelpRequest: build.mutation<HelpRequest, CreateHelpRequestInput>({
      query: (data) => ({ url: '/help-requests', method: 'POST', data }),
      invalidatesTags: (request) => (request ? ['Help'] : []),
    }),
    updateHelpRequest: build.mutation<HelpRequest, UpdateHelpRequestInput & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/help-requests/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Help'],
    }),
    renewHelpRequest: build.mutation<HelpRequest, string>({
      query: (id) => ({ url: `/help-requests/${id}/renew`, method: 'POST' }),
      invalidatesTags: ['Help'],
    }),
    resolveHelpRequest: build.mutation<HelpRequest, string>({
      query: (id) => ({ url: `/help-requests/${id}/resolve`, method: 'POST' }),
      invalidatesTags: ['Help'],
    }),
    deleteHelpRequest: build.mutation<void, string>({
      query: (id) => ({ url: `/help-requests/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Help'],
    }),
    createHelpOffer: build.mutation<HelpOffer, string>({
      query: (id) => ({ url: `/help-requests/${id}/offers`, method: 'POST' }),
      invalidatesTags: ['Help'],
    }),
  }),
});

export const {
  useListNearbyHelpRequestsInfiniteQuery,
  useListOwnHelpRequestsInfiniteQuery,
  useListHelpOffersInfiniteQuery,
  useGetHelpRequestQuery,
  useUpdateHelpRequestMutation,
  useRenewHelpRequestMutation,
  useResolveHelpRequestMutation,
  useDeleteHelpRequestMutation,
  useCreateHelpOfferMutation,
} = helpApi;
