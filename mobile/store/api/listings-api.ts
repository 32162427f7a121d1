import type {
  Application,
  CreateApplicationInput,
  ReceivedApplication,
  SentApplication,
} from '@eloba/contract/applications';
import type { Page } from '@eloba/contract/common';
import type {
  CreateListingInput,
  Listing,
  ListingFilter,
  UpdateListingInput,
} from '@eloba/contract/listings';
import { baseApi, CURSOR_PAGING } from './base-api';

const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: ['Listing', 'SavedListing'] });

export const listingsApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listListings: build.infiniteQuery<Page<Listing>, ListingFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    listOwnListings: build.infiniteQuery<Page<Listing>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/listings', params: { cursor: pageParam } }),
      providesTags: ['Listing'],
    }),
    listSavedListings: build.infiniteQuery<Page<Listing>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/saved-listings', params: { cursor: pageParam } }),
      providesTags: ['Listing', 'SavedListing'],
    }),
    getListing: build.query<Listing, string>({
      query: (id) => ({ url: `/listings/${id}` }),
      providesTags: ['Listing'],
    }),
    createListing: build.mutation<Listing, CreateListingInput>({
      query: (data) => ({ url: '/listings', method: 'POST', data }),
      invalidatesTags: ['Listing'],
    }),
    updateListing: build.mutation<Listing, UpdateListingInput & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/listings/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Listing'],
    }),
    relistListing: build.mutation<Listing, string>({
      query: (id) => ({ url: `/listings/${id}/relist`, method: 'POST', data: {} }),
      invalidatesTags: ['Listing'],
    }),
    deleteListing: build.mutation<void, string>({
      query: (id) => ({ url: `/listings/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Listing'],
    }),
    setListingSaved: build.mutation<void, { id: string; isSaved: boolean }>({
      query: ({ id, isSaved }) => ({
        url: `/listings/${id}/save`,
        method: isSaved ? 'PUT' : 'DELETE',
        data: {},
      }),
      onQueryStarted({ id, isSaved }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          listingsApi.util.updateQueryData('getListing', id, (listing) => {
            listing.isSaved = isSaved;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['SavedListing'],
    }),
    createApplication: build.mutation<Application, CreateApplicationInput & { listingId: string }>({
      query: ({ listingId, ...data }) => ({
        url: `/listings/${listingId}/applications`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Listing'],
    }),
    listApplicants: build.infiniteQuery<Page<ReceivedApplication>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: listingId, pageParam }) => ({
        url: `/listings/${listingId}/applications`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    listOwnApplications: build.infiniteQuery<Page<SentApplication>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/applications', params: { cursor: pageParam } }),
      providesTags: ['Listing'],
    }),
  }),
});

export const {
  useListListingsInfiniteQuery,
  useListOwnListingsInfiniteQuery,
  useListSavedListingsInfiniteQuery,
  useGetListingQuery,
  useCreateListingMutation,
  useUpdateListingMutation,
  useRelistListingMutation,
  useDeleteListingMutation,
  useSetListingSavedMutation,
  useCreateApplicationMutation,
  useListApplicantsInfiniteQuery,
  useListOwnApplicationsInfiniteQuery,
} = listingsApi;
