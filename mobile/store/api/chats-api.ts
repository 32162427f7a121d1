import type {
  CreateThreadInput,
  Thread,
  ThreadMember,
  UpdateThreadInput,
} from '@eloba/contract/chats';
import type { Page } from '@eloba/contract/common';
import type { Message } from '@eloba/contract/messages';
import type { UserSummary } from '@eloba/contract/people';
import { baseApi, CURSOR_PAGING } from './base-api';

const THREAD_PAGE_SIZE = 50;

interface MemberKey {
  threadId: string;
  userId: string;
}

export function getThreadTags(threadId: string) {
  return ['ThreadList', { type: 'Thread', id: threadId }] as const;
}

export const chatsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['ThreadList', 'Thread', 'Message'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listThreads: build.infiniteQuery<Page<Thread>, { q: string }, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/threads',
          params: { ...queryArg, cursor: pageParam, limit: THREAD_PAGE_SIZE },
        }),
        providesTags: ['ThreadList'],
      }),
      getThread: build.query<Thread, string>({
        query: (id) => ({ url: `/threads/${id}` }),
        providesTags: (_thread, _error, id) => [{ type: 'Thread', id }],
      }),
      listThreadMembers: build.infiniteQuery<Page<ThreadMember>, string, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: `/threads/${queryArg}/members`,
          params: { cursor: pageParam },
        }),
        providesTags: (_page, _error, id) => [{ type: 'Thread', id }],
      }),
      listChatContacts: build.infiniteQuery<Page<UserSummary>, { q: string }, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/chat-contacts',
          params: { ...queryArg, cursor: pageParam },
        }),
      }),
      getMessage: build.query<Message | null, Pick<Message, 'threadId' | 'seq'>>({
        query: ({ threadId, seq }) => ({
          url: `/threads/${threadId}/messages`,
          params: { after: seq - 1, limit: 1 },
        }),
        transformResponse: (page: Page<Message>) => page.items[0] ?? null,
        providesTags: (message) => [{ type: 'Message', id: message?.id }],
      }),
      createThread: build.mutation<Thread, CreateThreadInput>({
        query: (data) => ({ url: '/threads', method: 'POST', data }),
        invalidatesTags: ['ThreadList'],
      }),
      updateThread: build.mutation<Thread, { threadId: string } & UpdateThreadInput>({
        query: ({ threadId, ...data }) => ({ url: `/threads/${threadId}`, method: 'PATCH', data }),
        invalidatesTags: (_thread, _error, { threadId }) => getThreadTags(threadId),
      }),
      acceptThread: build.mutation<Thread, string>({
        query: (threadId) => ({ url: `/threads/${threadId}/accept`, method: 'POST', data: {} }),
        invalidatesTags: (_thread, _error, threadId) => getThreadTags(threadId),
      }),
      setThreadMuted: build.mutation<Thread, { threadId: string; isMuted: boolean }>({
        query: ({ threadId, isMuted }) => ({
          url: `/threads/${threadId}/mute`,
          method: isMuted ? 'PUT' : 'DELETE',
          data: {},
        }),
        invalidatesTags: (_thread, _error, { threadId }) => getThreadTags(threadId),
      }),
      addThreadMembers: build.mutation<Thread, { threadId: string; memberIds: string[] }>({
        query: ({ threadId, ...data }) => ({
          url: `/threads/${threadId}/members`,
          method: 'POST',
          data,
        }),
        invalidatesTags: (_thread, _error, { threadId }) => getThreadTags(threadId),
      }),
      setThreadMemberRole: build.mutation<void, MemberKey & Pick<ThreadMember, 'role'>>({
        query: ({ threadId, userId, ...data }) => ({
          url: `/threads/${threadId}/members/${userId}`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: (_result, _error, { threadId }) => getThreadTags(threadId),
      }),
      removeThreadMember: build.mutation<void, MemberKey>({
        query: ({ threadId, userId }) => ({
          url: `/threads/${threadId}/members/${userId}`,
          method: 'DELETE',
        }),
        invalidatesTags: (_result, _error, { threadId }) => getThreadTags(threadId),
      }),
      deleteMessage: build.mutation<void, string>({
        query: (id) => ({ url: `/messages/${id}`, method: 'DELETE' }),
      }),
    }),
  });

export const {
  useListThreadsInfiniteQuery,
  useGetThreadQuery,
  useListThreadMembersInfiniteQuery,
  useListChatContactsInfiniteQuery,
  useGetMessageQuery,
  useCreateThreadMutation,
  useUpdateThreadMutation,
  useAcceptThreadMutation,
  useSetThreadMutedMutation,
  useAddThreadMembersMutation,
  useSetThreadMemberRoleMutation,
  useRemoveThreadMemberMutation,
  useDeleteMessageMutation,
} = chatsApi;
