import type { Page } from '@eloba/contract/common';
import type { MarkReadInput, Notification, UnreadCount } from '@eloba/contract/notifications';
import { baseApi, CURSOR_PAGING } from './base-api';

export const notificationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Notification'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotifications: build.infiniteQuery<Page<Notification>, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        providesTags: ['Notification'],
      }),
      countUnreadNotifications: build.query<UnreadCount, void>({
        query: () => ({ url: '/notifications/unread' }),
        providesTags: ['Notification'],
      }),
      markNotificationsRead: build.mutation<void, MarkReadInput>({
        query: (data) => ({ url: '/notifications/read', method: 'POST', data }),
        invalidatesTags: ['Notification'],
      }),
      registerPushToken: build.mutation<void, string>({
        query: (token) => ({ url: '/me/push-token', method: 'PUT', data: { token } }),
      }),
    }),
  });

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
} = notificationsApi;
