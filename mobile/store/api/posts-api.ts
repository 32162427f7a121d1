import type { Page } from '@eloba/contract/common';
import type { CreatePostInput, FeedName, Post, PostFilter, Tag } from '@eloba/contract/posts';
import { baseApi, CURSOR_PAGING } from './base-api';

/** One of the two feeds, or the posts that match a filter. */
export type PostSource = { feed: FeedName } | PostFilter;

export type ReactionName = 'like' | 'save';

export interface Reaction {
  postId: string;
  name: ReactionName;
  isActive: boolean;
}

export const postsApi = baseApi
  .enhanceEndpoints({
    addTagTypes: ['Post', 'PostGrid', 'SavedPosts', 'Follow', 'Profile', 'Sound'],
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listPosts: build.infiniteQuery<Page<Post>, PostSource, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam: cursor }) =>
          'feed' in queryArg
            ? { url: `/feed/${queryArg.feed}`, params: { cursor } }
            : { url: '/posts', params: { ...queryArg, cursor } },
        providesTags: (_result, _error, source) => [
          'Post',
          'feed' in source ? null : 'PostGrid',
          'saved' in source ? 'SavedPosts' : null,
          'feed' in source && source.feed === 'following' ? 'Follow' : null,
        ],
      }),
      getPost: build.query<Post, string>({
        query: (id) => ({ url: `/posts/${encodeURIComponent(id)}` }),
        providesTags: (_result, _error, id) => [{ type: 'Post', id }],
      }),
      createPost: build.mutation<Post, CreatePostInput>({
        query: (data) => ({ url: '/posts', method: 'POST', data }),
      }),
      retryPost: build.mutation<Post, string>({
        query: (id) => ({ url: `/posts/${id}/retry`, method: 'POST' }),
      }),
      deletePost: build.mutation<void, string>({
        query: (id) => ({ url: `/posts/${id}`, method: 'DELETE' }),
        invalidatesTags: (_result, _error, id) => [{ type: 'Post', id }, 'Profile', 'Sound'],
      }),
      setReaction: build.mutation<unknown, Reaction>({
        query: ({ postId, name, isActive }) => ({
          url: `/posts/${postId}/${name}`,
          method: isActive ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: (_result, _error, { name }) => (name === 'save' ? ['SavedPosts'] : []),
      }),
      listTags: build.infiniteQuery<Page<Tag>, { q?: string }, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/tags',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['Post'],
      }),
    }),
  });

export const { useListPostsInfiniteQuery, useGetPostQuery, useListTagsInfiniteQuery } = postsApi;
