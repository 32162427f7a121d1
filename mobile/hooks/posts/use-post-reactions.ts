import type { Post } from '@eloba/contract/posts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectReactions } from '@/store/slices/reactions';
import { changeReaction } from '@/store/thunks/reactions';

export function usePostReactions(post: Post) {
  const dispatch = useAppDispatch();
  const reactions = useAppSelector((state) => selectReactions(state, post.id));
  const isLiked = reactions?.like ?? post.isLiked;
  const isSaved = reactions?.save ?? post.isSaved;
  return {
    isLiked,
    isSaved,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike: () =>
      dispatch(changeReaction({ postId: post.id, name: 'like', isActive: !isLiked })),
    toggleSave: () =>
      dispatch(changeReaction({ postId: post.id, name: 'save', isActive: !isSaved })),
  };
}
