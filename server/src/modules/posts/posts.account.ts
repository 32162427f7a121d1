import { and, eq, like, ne } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { lockUser } from '../people/people.access';
import { adjustEngagedPostCounts } from './posts.counts';
import { toPost } from './posts.format';
import { selectPosts } from './posts.queries';
import { removePost } from './posts.removal';
import { comments, postLikes, posts, savedPosts } from './posts.tables';
import { addPostTags, removePostTags } from './tags.service';

function buildOwnPostFilter(userId: string) {
  return and(eq(posts.authorId, userId), ne(posts.status, 'removed'));
}

/** Removes a member's posts, and takes their likes and comments out of other posts' counts. */
export async function removeAccountPosts(
  transaction: ServerContext,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  const ownPosts = await db.select({ id: posts.id }).from(posts).where(buildOwnPostFilter(userId));
  for (const { id } of ownPosts) await removePost(transaction, id);

  const { isActive: isCounted } = await lockUser(transaction, userId);
  if (isCounted) await adjustEngagedPostCounts(transaction, userId, -1);
}

/** Includes unpublished posts, so that none goes live while its author's ban changes. */
function lockTaggedPosts(transaction: ServerContext, userId: string) {
  return transaction.db
    .select({ id: posts.id, caption: posts.caption })
    .from(posts)
    .where(and(buildOwnPostFilter(userId), like(posts.caption, '%#%')))
    .orderBy(posts.id)
    .for('no key update');
}

/** Takes a banned member's likes, comments and tags out of the counts. */
export async function excludeFromCounts(transaction: ServerContext, userId: string) {
  await adjustEngagedPostCounts(transaction, userId, -1);
  await removePostTags(transaction, await lockTaggedPosts(transaction, userId));
}

export async function restoreToCounts(transaction: ServerContext, userId: string) {
  await adjustEngagedPostCounts(transaction, userId, 1);
  await addPostTags(transaction, await lockTaggedPosts(transaction, userId));
}

export async function exportPostData(context: ServerContext, userId: string) {
  const { db } = context;
  const listReactions = (table: typeof postLikes | typeof savedPosts) =>
    db
      .select({ postId: table.postId, createdAt: table.createdAt })
      .from(table)
      .where(eq(table.userId, userId));
  const ownPosts = await selectPosts(db, userId, buildOwnPostFilter(userId));
  return {
    posts: ownPosts.map(({ tuple }) => toPost(context, tuple)),
    comments: await db
      .select({ postId: comments.postId, text: comments.text, createdAt: comments.createdAt })
      .from(comments)
      .where(eq(comments.authorId, userId)),
    likedPosts: await listReactions(postLikes),
    savedPosts: await listReactions(savedPosts),
  };
}
