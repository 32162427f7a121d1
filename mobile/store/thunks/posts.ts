import type { Post } from '@eloba/contract/posts';
import { postsApi } from '../api/posts-api';
import type { AppThunk } from '../root-reducer';

// Lists are edited in place, because a refetch could reorder the posts under the member's finger.
function updateCachedPages(updateItems: (items: Post[]) => Post[]): AppThunk<void> {
  const { selectCachedArgsForQuery, updateQueryData } = postsApi.util;
  return (dispatch, getState) => {
    for (const source of selectCachedArgsForQuery(getState(), 'listPosts')) {
      dispatch(
        updateQueryData('listPosts', source, ({ pages }) => {
          for (const page of pages) page.items = updateItems(page.items);
        }),
      );
    }
  };
}

export function updateCommentCount(
  postId: string,
  getCount: (count: number) => number,
): AppThunk<void> {
  const adjustPost = (post: Post) =>
    post.id === postId ? { ...post, commentCount: Math.max(0, getCount(post.commentCount)) } : post;
  return (dispatch) => {
    dispatch(updateCachedPages((items) => items.map(adjustPost)));
    dispatch(postsApi.util.updateQueryData('getPost', postId, adjustPost));
  };
}

export function deletePost(postId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(postsApi.endpoints.deletePost.initiate(postId, { track: false })).unwrap();
    dispatch(updateCachedPages((items) => items.filter((post) => post.id !== postId)));
  };
}
