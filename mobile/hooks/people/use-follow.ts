import { showErrorToast } from '@/lib/toast';
import { peopleApi } from '@/store/api/people-api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectFollowChange } from '@/store/slices/follows';

/** A change shows at once on every screen, and rolls back when the request fails. */
export function useFollow(userId: string, fetchedIsFollowing: boolean) {
  const dispatch = useAppDispatch();
  const change = useAppSelector((state) => selectFollowChange(state, userId));
  const isFollowing = change?.isFollowing ?? fetchedIsFollowing;

  function toggleFollow() {
    // A second request could overtake the first.
    if (change?.isPending) return;
    const request = { userId, isFollowing: !isFollowing };
    dispatch(peopleApi.endpoints.setFollowing.initiate(request, { track: false }))
      .unwrap()
      .catch(showErrorToast);
  }

  return { isFollowing, toggleFollow };
}
