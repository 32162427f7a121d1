import type { Post } from '@eloba/contract/posts';
import { ShareSheet } from '@/components/chats/share-sheet';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { CommentsSheet } from './comments-sheet';
import { PostActionsSheet } from './post-actions-sheet';

export type PostSheetName = 'actions' | 'comments' | 'share' | 'report';

export interface OpenPostSheet {
  name: PostSheetName;
  postId: string;
}

interface PostSheetsProps {
  posts: Post[];
  openSheet: OpenPostSheet | null;
  onChange(sheet: OpenPostSheet | null): void;
  onPostDeleted?(): void;
}

/** One set of sheets serves every page of a pager. */
export function PostSheets({ posts, openSheet, onChange, onPostDeleted }: PostSheetsProps) {
  const post = useLastPresentValue(posts.find(({ id }) => id === openSheet?.postId));
  const name = openSheet?.name;
  if (!post) return null;

  const closeSheet = () => onChange(null);
  const target = { type: 'post', id: post.id } as const;
  return (
    <>
      <PostActionsSheet
        post={post}
        isOpen={name === 'actions'}
        onClose={closeSheet}
        onReport={() => onChange({ name: 'report', postId: post.id })}
        onDeleted={onPostDeleted}
      />
      <CommentsSheet post={post} isOpen={name === 'comments'} onClose={closeSheet} />
      <ShareSheet
        target={name === 'share' ? { ...target, url: post.shareUrl } : null}
        onClose={closeSheet}
      />
      <ReportSheet target={name === 'report' ? target : null} onClose={closeSheet} />
    </>
  );
}
