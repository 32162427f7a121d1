import type { Comment, Post } from '@eloba/contract/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Sheet } from '@/components/ui/sheet';
import { useListCommentsInfiniteQuery } from '@/store/api/comments-api';
import { CommentActionsSheet } from './comment-actions-sheet';
import { CommentForm } from './comment-form';
import { CommentRow } from './comment-row';

function CommentThread({ postId, onSelect }: { postId: string; onSelect(comment: Comment): void }) {
  const { t } = useTranslation();
  const query = useListCommentsInfiniteQuery(postId);
  // A change remounts the list, which brings the new comment at its top into view.
  const [sentCount, setSentCount] = useState(0);
  return (
    <>
      <OfflineBanner />
      <View className="flex-1">
        <PagedList
          key={sentCount}
          query={query}
          ItemSeparatorComponent={null}
          renderItem={({ item }) => (
            <CommentRow comment={item} onOpenActions={() => onSelect(item)} />
          )}
          empty={{
            icon: 'chatbubbles-outline',
            title: t('posts.comments.emptyTitle'),
            message: t('posts.comments.emptyMessage'),
          }}
        />
      </View>
      <CommentForm postId={postId} onSent={() => setSentCount(sentCount + 1)} />
    </>
  );
}

export function CommentsSheet({
  post,
  isOpen,
  onClose,
}: {
  post: Post;
  isOpen: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [selectedComment, setSelectedComment] = useState<Comment | null>(null);
  const count = post.commentCount;
  return (
    <>
      <Sheet
        height="70%"
        title={count > 0 ? t('posts.comments.count', { count }) : t('posts.comments.title')}
        isOpen={isOpen}
        onClose={onClose}
      >
        <CommentThread key={post.id} postId={post.id} onSelect={setSelectedComment} />
      </Sheet>
      <CommentActionsSheet
        postAuthorId={post.authorId}
        selectedComment={selectedComment}
        onClose={() => setSelectedComment(null)}
      />
    </>
  );
}
