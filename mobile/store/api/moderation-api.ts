import type { Page } from '@eloba/contract/common';
import type { Listing } from '@eloba/contract/listings';
import type {
  AuditEntry,
  BannedUser,
  CaseDecision,
  CaseReport,
  QueueCounts,
  QueuedListing,
  RejectListingInput,
  ReportCase,
} from '@eloba/contract/moderation';
import type { CreateReportInput, Report } from '@eloba/contract/reports';
import type { Dispatch } from '@reduxjs/toolkit';
import { baseApi, CURSOR_PAGING } from './base-api';

const DECISION_TAGS = ['Moderation', 'Listing'] as const;

const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: [...DECISION_TAGS, 'QueueCounts'] });

function defineModerationList(url: string) {
  return {
    infiniteQueryOptions: CURSOR_PAGING,
    query: ({ pageParam }: { pageParam: string | null }) => ({
      url,
      params: { cursor: pageParam },
    }),
    providesTags: ['Moderation'] as const,
    // The counts in the tabs follow every load of a list, including a pull to refresh.
    onQueryStarted(_argument: void, { dispatch }: { dispatch: Dispatch }): void {
      dispatch(taggedApi.util.invalidateTags(['QueueCounts']));
    },
  };
}

const moderationApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<Report, CreateReportInput>({
      query: (data) => ({ url: '/reports', method: 'POST', data }),
      invalidatesTags: ['Moderation'],
    }),
    getQueueCounts: build.query<QueueCounts, void>({
      query: () => ({ url: '/moderation/counts' }),
      providesTags: ['QueueCounts'],
    }),
    listQueuedListings: build.infiniteQuery<Page<QueuedListing>, void, string | null>(
      defineModerationList('/moderation/listings'),
    ),
    listReportCases: build.infiniteQuery<Page<ReportCase>, void, string | null>(
      defineModerationList('/moderation/cases'),
    ),
    listBannedUsers: build.infiniteQuery<Page<BannedUser>, void, string | null>(
      defineModerationList('/moderation/bans'),
    ),
    listAuditEntries: build.infiniteQuery<Page<AuditEntry>, void, string | null>(
      defineModerationList('/moderation/audit-log'),
    ),
    listCaseReports: build.infiniteQuery<Page<CaseReport>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: caseId, pageParam }) => ({
        url: `/moderation/cases/${caseId}/reports`,
        params: { cursor: pageParam },
      }),
    }),
    approveListing: build.mutation<Listing, { id: string; revision: number }>({
      query: ({ id, ...data }) => ({
        url: `/moderation/listings/${id}/approve`,
        method: 'POST',
        data,
      }),
      invalidatesTags: DECISION_TAGS,
    }),
    rejectListing: build.mutation<Listing, RejectListingInput & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/moderation/listings/${id}/reject`,
        method: 'POST',
        data,
      }),
      invalidatesTags: DECISION_TAGS,
    }),
    decideCase: build.mutation<void, CaseDecision & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/moderation/cases/${id}/decision`,
        method: 'POST',
        data,
      }),
      invalidatesTags: DECISION_TAGS,
    }),
    banUser: build.mutation<void, { id: string; reason: string }>({
      query: ({ id, ...data }) => ({ url: `/moderation/users/${id}/ban`, method: 'PUT', data }),
      invalidatesTags: DECISION_TAGS,
    }),
    unbanUser: build.mutation<void, string>({
      query: (id) => ({ url: `/moderation/users/${id}/ban`, method: 'DELETE' }),
      invalidatesTags: DECISION_TAGS,
    }),
  }),
});

export const {
  useCreateReportMutation,
  useGetQueueCountsQuery,
  useListQueuedListingsInfiniteQuery,
  useListReportCasesInfiniteQuery,
  useListBannedUsersInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useListCaseReportsInfiniteQuery,
  useApproveListingMutation,
  useRejectListingMutation,
  useDecideCaseMutation,
  useBanUserMutation,
  useUnbanUserMutation,
} = moderationApi;
