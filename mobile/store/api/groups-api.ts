import type { Page } from '@eloba/contract/common';
import type {
  CityInput,
  CreateCityInput,
  Group,
  GroupMember,
  GroupRole,
} from '@eloba/contract/groups';
import { isAnyOf } from '@reduxjs/toolkit';
import { startListening } from '../listeners';
import { baseApi, CURSOR_PAGING } from './base-api';

interface GroupFilter {
  q?: string;
  joined?: boolean;
}

interface MemberFilter {
  groupId: string;
  q?: string;
  role?: GroupRole;
  limit?: number;
}

const MEMBERSHIP_TAGS = ['Group', 'GroupMember', 'Event', 'Post', 'ThreadList'] as const;
const JOINED_GROUPS_TAG = { type: 'Group', id: 'JOINED' } as const;

export const groupsApi = baseApi
  .enhanceEndpoints({ addTagTypes: MEMBERSHIP_TAGS })
  .injectEndpoints({
    endpoints: (build) => ({
      listGroups: build.infiniteQuery<Page<Group>, GroupFilter, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/groups',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: (_result, _error, { joined }) => [joined ? JOINED_GROUPS_TAG : 'Group'],
      }),
      getGroup: build.query<Group, string>({
        query: (groupId) => ({ url: `/groups/${groupId}` }),
        providesTags: ['Group'],
      }),
      listGroupMembers: build.infiniteQuery<Page<GroupMember>, MemberFilter, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { groupId, ...filter }, pageParam }) => ({
          url: `/groups/${groupId}/members`,
          params: { ...filter, cursor: pageParam },
        }),
        providesTags: ['GroupMember'],
      }),
      joinGroup: build.mutation<Group, string>({
        query: (groupId) => ({ url: `/groups/${groupId}/membership`, method: 'PUT' }),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
      leaveGroup: build.mutation<Group, string>({
        query: (groupId) => ({ url: `/groups/${groupId}/membership`, method: 'DELETE' }),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
      setMembershipHidden: build.mutation<Group, { groupId: string; isHidden: boolean }>({
        query: ({ groupId, ...data }) => ({
          url: `/groups/${groupId}/membership`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ['Group'],
      }),
      setGroupCover: build.mutation<Group, { groupId: string; coverKey: string | null }>({
        query: ({ groupId, ...data }) => ({ url: `/groups/${groupId}/cover`, method: 'PUT', data }),
        invalidatesTags: ['Group'],
      }),
      setGroupAdmin: build.mutation<void, { groupId: string; userId: string; isAdmin: boolean }>({
        query: ({ groupId, userId, isAdmin }) => ({
          url: `/groups/${groupId}/admins/${userId}`,
          method: isAdmin ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: ['Group', 'GroupMember'],
      }),
      createCity: build.mutation<Group, CreateCityInput>({
        query: (data) => ({ url: '/groups', method: 'POST', data }),
        invalidatesTags: ['Group'],
      }),
      updateCity: build.mutation<Group, CityInput & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/groups/${id}`, method: 'PUT', data }),
        invalidatesTags: ['Group'],
      }),
    }),
  });

/** Leaves the list of all cities alone, which would refetch every page that it has loaded. */
export function refetchJoinedGroupsAndEvents() {
  return groupsApi.util.invalidateTags([JOINED_GROUPS_TAG, 'Event']);
}

const { joinGroup, leaveGroup, setMembershipHidden } = groupsApi.endpoints;
const isMembershipChange = isAnyOf(
  joinGroup.matchFulfilled,
  leaveGroup.matchFulfilled,
  setMembershipHidden.matchFulfilled,
);

// Shows a changed membership wherever the group is cached, without waiting for the refetch.
startListening({
  matcher: isMembershipChange,
  effect(action, { dispatch, getState }) {
    const group = action.payload as Group;
    const { selectCachedArgsForQuery, updateQueryData } = groupsApi.util;
    dispatch(updateQueryData('getGroup', group.id, () => group));
    for (const filter of selectCachedArgsForQuery(getState(), 'listGroups')) {
      dispatch(
        updateQueryData('listGroups', filter, ({ pages }) => {
          const cachedGroup = pages.flatMap(({ items }) => items).find(({ id }) => id === group.id);
          if (cachedGroup) Object.assign(cachedGroup, group);
        }),
      );
    }
  },
});

export const {
  useListGroupsInfiniteQuery,
  useGetGroupQuery,
  useListGroupMembersInfiniteQuery,
  useJoinGroupMutation,
  useLeaveGroupMutation,
  useSetMembershipHiddenMutation,
  useSetGroupCoverMutation,
  useSetGroupAdminMutation,
  useCreateCityMutation,
  useUpdateCityMutation,
} = groupsApi;
