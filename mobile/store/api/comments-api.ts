import type { Page } from '@eloba/contract/common';
import type { Comment, CreateCommentInput } from '@eloba/contract/posts';
import { adjustCommentCount } from '../thunks/posts';
import { baseApi, CURSOR_PAGING } from './base-api';

const commentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Comment'] }).injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery<Page<Comment>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: postId, pageParam: cursor }) => ({
        url: `/posts/${postId}/comments`,
        params: { cursor },
      }),
      providesTags: ['Comment'],
    }),
    createComment: build.mutation<Comment, CreateCommentInput & { postId: string }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/comments`, method: 'POST', data }),
      invalidatesTags: ['Comment'],
      async onQueryStarted({ postId }, { dispatch, queryFulfilled }) {
        if (await queryFulfilled.catch(() => null)) dispatch(adjustCommentCount(postId, 1));
      },
    }),
    deleteComment: build.mutation<void, Comment>({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Comment'],
      async onQueryStarted({ postId }, { dispatch, queryFulfilled }) {
        if (await queryFulfilled.catch(() => null)) dispatch(adjustCommentCount(postId, -1));
      },
    }),
  }),
});

export const { useListCommentsInfiniteQuery, useCreateCommentMutation, useDeleteCommentMutation } =
  commentsApi;
