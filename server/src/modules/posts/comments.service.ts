import type { Page, PageQuery } from '@eloba/contract/common';
import type { UserSummary } from '@eloba/contract/people';
import type { Comment, CreateCommentInput } from '@eloba/contract/posts';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { deleteNotifications } from '../notifications/notifications.service';
import { lockActiveUser, lockUser } from '../people/people.access';
import { getUserSummary, toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter, selectBlockedUserIds } from '../people/people.visibility';
import { adjustPostCount } from './posts.counts';
import { notifyPostCommented } from './posts.notifications';
import { lockPost } from './posts.status';
import { type CommentRow, comments, posts } from './posts.tables';
import { lockVisiblePost, requireVisiblePost } from './posts.visibility';

function toComment(row: CommentRow, author: UserSummary): Comment {
  const { id, postId, authorId, text } = row;
  return { id, postId, authorId, author, text, createdAt: row.createdAt.toISOString() };
}

function selectComments(context: ServerContext, viewerId: string) {
  return context.db
    .select({ comment: comments, author: userSummaryColumns })
    .from(comments)
    .innerJoin(users, and(eq(users.id, comments.authorId), buildVisibleUserFilter(viewerId)));
}

/** Lists a post's comments, newest first. */
export async function listComments(
  context: ServerContext,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  await requireVisiblePost(context, viewerId, postId);
  const rows = await selectComments(context, viewerId)
    .where(
      and(eq(comments.postId, postId), buildCursorFilter(cursor, comments.createdAt, comments.id)),
    )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    ({ comment }) => [comment.createdAt, comment.id],
    ({ comment, author }) => toComment(comment, toUserSummary(context, author)),
  );
}

/** Counts the comments that the post's `commentCount` includes but a block hides from the viewer. */
export async function countBlockedComments(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<number> {
  const authorIds = context.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, selectBlockedUserIds(viewerId)), eq(users.banned, false)));
  return context.db.$count(
    comments,
    and(eq(comments.postId, postId), inArray(comments.authorId, authorIds)),
  );
}

export async function requireVisibleComment(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<CommentRow> {
  const rows = await selectComments(context, viewerId).where(eq(comments.id, id));
  const { comment } = requireRow(rows, 'Comment');
  await requireVisiblePost(context, viewerId, comment.postId);
  return comment;
}

export function createComment(
  context: ServerContext,
  authorId: string,
  postId: string,
  { text, clientId }: CreateCommentInput,
): Promise<Comment> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction, authorId);
    const post = await lockVisiblePost(transaction, authorId, postId);
    const author = await getUserSummary(transaction, authorId);
    if (clientId) {
      const [existingRow] = await transaction.db
        .select()
        .from(comments)
        .where(
          and(
            eq(comments.authorId, authorId),
            eq(comments.postId, postId),
            eq(comments.clientId, clientId),
          ),
        );
      if (existingRow) return toComment(existingRow, author);
    }

    const rows = await transaction.db
      .insert(comments)
      .values({ postId, authorId, text, clientId, createdAt: context.clock.now() })
      .returning();
    const comment = toComment(requireRow(rows, 'Comment'), author);
    const updatedPost = await adjustPostCount(transaction, post, authorId, 'commentCount', 1);
    await notifyPostCommented(transaction, updatedPost, comment);
    return comment;
  });
}

export async function removeComment(transaction: ServerContext, id: string): Promise<void> {
  const [comment] = await transaction.db.select().from(comments).where(eq(comments.id, id));
  if (!comment) return;
  const { isActive: isCounted } = await lockUser(transaction, comment.authorId);
  const post = await lockPost(transaction, comment.postId);
  if (!post) return;
  const { rowCount } = await transaction.db.delete(comments).where(eq(comments.id, id));
  if (rowCount === 0) return;
  if (isCounted) await adjustPostCount(transaction, post, comment.authorId, 'commentCount', -1);
  await deleteNotifications(transaction, [id]);
}

/** The comment's author keeps this right after losing access to the post. */
export async function deleteComment(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<void> {
  const rows = await context.db
    .select({ commentAuthorId: comments.authorId, postAuthorId: posts.authorId })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(eq(comments.id, id));
  const { commentAuthorId, postAuthorId } = requireRow(rows, 'Comment');
  if (viewerId !== commentAuthorId && viewerId !== postAuthorId) {
    await requireVisibleComment(context, viewerId, id);
    throw new ApiError('forbidden', "Only the comment's author or the post's can delete it.");
  }
  await runInTransaction(context, (transaction) => removeComment(transaction, id));
}
