import { and, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { lockActiveUser } from '../people/people.access';
import { adjustPostCount } from './posts.counts';
import { notifyPostLiked } from './posts.notifications';
import { postLikes, savedPosts } from './posts.tables';
import { lockVisiblePost } from './posts.visibility';

/** Inserts or deletes a reaction row. Returns false when it was already in that state. */
async function writeReaction(
  transaction: ServerContext,
  table: typeof postLikes | typeof savedPosts,
  { postId, userId }: { postId: string; userId: string },
  isActive: boolean,
): Promise<boolean> {
  const { db, clock } = transaction;
  const { rowCount } = isActive
    ? await db
        .insert(table)
        .values({ postId, userId, createdAt: clock.now() })
        .onConflictDoNothing()
    : await db.delete(table).where(and(eq(table.postId, postId), eq(table.userId, userId)));
  return rowCount === 1;
}

export function setPostLiked(
  context: ServerContext,
  userId: string,
  postId: string,
  isLiked: boolean,
) {
  return runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction, userId);
    let post = await lockVisiblePost(transaction, userId, postId);
    if (await writeReaction(transaction, postLikes, { postId, userId }, isLiked)) {
      post = await adjustPostCount(transaction, post, userId, 'likeCount', isLiked ? 1 : -1);
      if (isLiked) await notifyPostLiked(transaction, post, userId);
    }
    return { isLiked, likeCount: post.likeCount };
  });
}

export function setPostSaved(
  context: ServerContext,
  userId: string,
  postId: string,
  isSaved: boolean,
) {
  return runInTransaction(context, async (transaction) => {
    await lockVisiblePost(transaction, userId, postId);
    await writeReaction(transaction, savedPosts, { postId, userId }, isSaved);
    return { isSaved };
  });
}
