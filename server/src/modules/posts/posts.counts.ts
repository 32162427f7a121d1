import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { comments, postLikes, type PostRow, posts } from './posts.tables';

// The counts omit banned members, so a transaction locks the member's row and then the post's.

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

/** Adds all of a member's likes and comments to the counts of their posts, or subtracts them. */
export async function adjustEngagedPostCounts(
  { db }: ServerContext,
  userId: string,
  change: 1 | -1,
): Promise<void> {
  const totals = sql`(
    select post_id, sum(likes) as likes, sum(comments) as comments from (
      select post_id, 1 as likes, 0 as comments from ${postLikes} where user_id = ${userId}
      union all
      select post_id, 0, 1 from ${comments} where author_id = ${userId}) as engagement
    group by post_id) as total`;
  // Locking in id order prevents a deadlock between two members who engaged with the same posts.
  await db.execute(sql`
    select from ${posts} where id in (select post_id from ${totals}) order by id for no key update`);
  await db.execute(sql`
    update ${posts} set
      like_count = like_count + ${change} * total.likes,
      comment_count = comment_count + ${change} * total.comments,
      engager_count = greatest(
        engager_count + case when author_id = ${userId} then 0 else ${change} end, 0)
    from ${totals} where id = total.post_id and status = 'live'`);
}
