import type { Post } from '@eloba/contract/posts';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/action-sheet';
import { useAccount } from '@/hooks/common/use-account';
import { useBlockUser } from '@/hooks/people/use-block-user';
import { requestConfirmation } from '@/lib/confirmation';
import { describePost } from '@/lib/posts/post-media';
import { showErrorToast, showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import { deletePost } from '@/store/thunks/posts';

interface PostActionsSheetProps {
  post: Post;
  isOpen: boolean;
  onClose(): void;
  onReport(): void;
  onDeleted?(): void;
}

export function PostActionsSheet({
  post,
  onReport,
  onDeleted,
  ...sheetProps
}: PostActionsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { blockUser } = useBlockUser();
  const isOwnPost = useAccount().id === post.authorId;

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('posts.delete.title'),
      message: t('posts.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deletePost(post.id)).then(() => {
      showToast(t('posts.delete.done'));
      onDeleted?.();
    }, showErrorToast);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={isOwnPost ? t('posts.ownPost') : describePost(post)}
      actions={[
        !isOwnPost && { label: t('common.report'), icon: 'flag-outline', onPress: onReport },
        !isOwnPost && {
          label: t('posts.blockAuthor'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => blockUser(post.author),
        },
        post.canDelete && {
          label: t(isOwnPost ? 'posts.delete.action' : 'posts.delete.asAdmin'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
