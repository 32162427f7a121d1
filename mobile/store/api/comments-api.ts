import type { Page } from '@eloba/contract/common';
import type { Comment, CreateCommentInput } from '@eloba/contract/posts';
import { updateCommentCount } from '../thunks/posts';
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
      // The post's commentCount can be outdated, and in a list it includes blocked members.
      async onQueryStarted(postId, { dispatch, queryFulfilled }) {
        const pages = (await queryFulfilled.catch(() => null))?.data.pages;
        if (!pages || pages.at(-1)?.nextCursor) return;
        const visibleCount = pages.flatMap((page) => page.items).length;
        dispatch(updateCommentCount(postId, () => visibleCount));
      },
    }),
    createComment: build.mutation<Comment, CreateCommentInput & { postId: string }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/comments`, method: 'POST', data }),
      invalidatesTags: ['Comment'],
      async onQueryStarted({ postId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(updateCommentCount(postId, (count) => count + 1));
      },
    }),
    deleteComment: build.mutation<void, Comment>({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Comment'],
      async onQueryStarted({ postId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(updateCommentCount(postId, (count) => count - 1));
      },
    }),
  }),
});

export const { useListCommentsInfiniteQuery, useCreateCommentMutation, useDeleteCommentMutation } =
  commentsApi;
