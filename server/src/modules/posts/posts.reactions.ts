import { and, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { notifyPostLiked } from './posts.notifications';
import { comments, postLikes, type PostRow, posts, savedPosts } from './posts.tables';
import { lockVisiblePost } from './posts.visibility';

async function countEngagements(transaction: ServerContext, postId: string, userId: string) {
  const { db } = transaction;
  const likeCount = await db.$count(
    postLikes,
    and(eq(postLikes.postId, postId), eq(postLikes.userId, userId)),
  );
  const commentCount = await db.$count(
    comments,
    and(eq(comments.postId, postId), eq(comments.authorId, userId)),
  );
  return likeCount + commentCount;
}

/** Updates the locked `post` after one like or comment by `userId` was added or removed. */
export async function adjustPostCount(
  transaction: ServerContext,
  post: PostRow,
  userId: string,
  countName: 'likeCount' | 'commentCount',
  change: 1 | -1,
): Promise<PostRow> {
  const engagementCount = await countEngagements(transaction, post.id, userId);
  const isFirstOrLast = engagementCount === (change === 1 ? 1 : 0);
  const counts = {
    [countName]: post[countName] + change,
    engagerCount: post.engagerCount + (isFirstOrLast && userId !== post.authorId ? change : 0),
  };
  await transaction.db.update(posts).set(counts).where(eq(posts.id, post.id));
  return { ...post, ...counts };
}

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
