import { DAY_MS } from '@eloba/contract/durations';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { dispatchDomainEvent } from '../../platform/module';
import type { Viewer } from '../../platform/viewer';
import { deleteAttachedMedia } from '../media/media.service';
import { recordAuditEntry } from '../moderation/audit.service';
import { deleteNotifications } from '../notifications/notifications.service';
import { notifyPostRemovedByAdmin } from './posts.notifications';
import { applyStatusChange, lockPost } from './posts.status';
import { comments, postLikes, posts, savedPosts } from './posts.tables';
import { buildCanDeleteFilter, requireVisiblePost } from './posts.visibility';
import { removePostTags } from './tags.service';

export const FAILED_POST_LIFETIME_MS = 7 * DAY_MS;

/** Erases a post's content. The row stays, so that a retried create cannot bring the post back. */
export async function removePost(transaction: ServerContext, id: string): Promise<void> {
  await deleteAttachedMedia(transaction, { type: 'post', id });
  const post = await lockPost(transaction, id);
  if (!post || post.status === 'removed') return;

  if (post.status === 'live') {
    await removePostTags(transaction, [post]);
    await dispatchDomainEvent(transaction, 'postRemoving', { postId: id });
  }
  await deleteNotifications(
    transaction,
    sql`select ${id}::uuid union all select id from ${comments} where post_id = ${id}`,
  );
  for (const table of [comments, postLikes, savedPosts]) {
    await transaction.db.delete(table).where(eq(table.postId, id));
  }
  await applyStatusChange(transaction, post, {
    status: 'removed',
    failureCode: null,
    caption: '',
    media: [],
    mediaKeys: [],
    soundId: null,
    likeCount: 0,
    commentCount: 0,
    engagerCount: 0,
  });
}

/** Deletes a post as its author or as an admin of its group. */
export async function deletePost(context: ServerContext, viewer: Viewer, id: string) {
  const [post] = await context.db
    .select({ authorId: posts.authorId })
    .from(posts)
    .where(and(eq(posts.id, id), ne(posts.status, 'removed'), buildCanDeleteFilter(viewer.id)));
  if (!post) {
    await requireVisiblePost(context, viewer.id, id);
    throw new ApiError('forbidden', "Only the author or the group's admin can delete a post.");
  }
  await runInTransaction(context, async (transaction) => {
    await removePost(transaction, id);
    if (post.authorId === viewer.id) return;
    await notifyPostRemovedByAdmin(transaction, post.authorId);
    // No excerpt: the post was for the group's members, and nobody reported it.
    await recordAuditEntry(transaction, viewer, {
      action: 'remove',
      targetType: 'post',
      targetId: id,
      ownerId: post.authorId,
    });
  });
}

/** A failed post holds raw uploads, which still have their metadata and count against the quota. */
export async function removeAbandonedPosts(context: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -FAILED_POST_LIFETIME_MS);
  const rows = await context.db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.status, 'failed'), lt(posts.createdAt, cutoff)));
  for (const { id } of rows) {
    await runInTransaction(context, (transaction) => removePost(transaction, id));
  }
}
