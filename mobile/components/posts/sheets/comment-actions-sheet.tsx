import type { Comment } from '@eloba/contract/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { useAccount } from '@/hooks/common/use-account';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { useBlockUser } from '@/hooks/people/use-block-user';
import { showErrorToast, showToast } from '@/lib/toast';
import { useDeleteCommentMutation } from '@/store/api/comments-api';

interface CommentActionsSheetProps {
  postAuthorId: string;
  /** The sheet is open while this is set. */
  selectedComment: Comment | null;
  onClose(): void;
}

export function CommentActionsSheet({
  postAuthorId,
  selectedComment,
  onClose,
}: CommentActionsSheetProps) {
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const { blockUser } = useBlockUser();
  const [deleteComment] = useDeleteCommentMutation();
  const [isReporting, setIsReporting] = useState(false);
  const comment = useLastPresentValue(selectedComment);
  if (!comment) return null;

  const isOwnComment = comment.authorId === accountId;
  return (
    <>
      <ActionSheet
        title={t('posts.comments.byAuthor', { name: comment.author.displayName })}
        isOpen={selectedComment !== null}
        onClose={onClose}
        actions={[
          !isOwnComment && {
            label: t('common.report'),
            icon: 'flag-outline',
            onPress: () => setIsReporting(true),
          },
          !isOwnComment && {
            label: t('posts.blockAuthor'),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => blockUser(comment.author),
          },
          (isOwnComment || postAuthorId === accountId) && {
            label: t('posts.comments.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () =>
              deleteComment(comment)
                .unwrap()
                .then(() => showToast(t('posts.comments.deleted')), showErrorToast),
          },
        ]}
      />
      <ReportSheet
        target={isReporting ? { type: 'comment', id: comment.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
