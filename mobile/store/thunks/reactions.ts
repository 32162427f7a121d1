import { showErrorToast } from '@/lib/toast';
import { postsApi, type Reaction } from '../api/posts-api';
import type { AppThunk } from '../root-reducer';
import { reactionChanged, selectReactions } from '../slices/reactions';

const pendingKeys = new Set<string>();

/**
 * Shows a changed reaction at once and rolls it back on failure. One request per reaction is in
 * flight, so that quick taps cannot reach the server out of order.
 */
export function changeReaction(reaction: Reaction): AppThunk {
  const { postId, name } = reaction;
  const key = `${postId}:${name}`;
  return async (dispatch, getState) => {
    dispatch(reactionChanged(reaction));
    if (pendingKeys.has(key)) return;

    pendingKeys.add(key);
    let isActiveOnServer = !reaction.isActive;
    try {
      while (selectReactions(getState(), postId)?.[name] === !isActiveOnServer) {
        const request = { postId, name, isActive: !isActiveOnServer };
        await dispatch(postsApi.endpoints.setReaction.initiate(request, { track: false })).unwrap();
        isActiveOnServer = !isActiveOnServer;
      }
    } catch (error) {
      dispatch(reactionChanged({ postId, name, isActive: isActiveOnServer }));
      showErrorToast(error);
    } finally {
      pendingKeys.delete(key);
    }
  };
}
