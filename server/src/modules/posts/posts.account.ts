import { and, eq, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { removePost } from './posts.removal';
import { toPost } from './posts.format';
import { selectPosts } from './posts.queries';
import { comments, postLikes, posts, savedPosts } from './posts.tables';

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

  await db.execute(sql`
    with deleted_like as (delete from ${postLikes} where user_id = ${userId} returning post_id),
    deleted_comment as (delete from ${comments} where author_id = ${userId} returning post_id),
    deleted as (
      select post_id, sum(likes) as likes, sum(comments) as comments from (
        select post_id, 1 as likes, 0 as comments from deleted_like
        union all
        select post_id, 0, 1 from deleted_comment) as engagement
      group by post_id)
    update ${posts} set
      like_count = like_count - deleted.likes,
      comment_count = comment_count - deleted.comments,
      engager_count = greatest(engager_count - 1, 0)
    from deleted where id = deleted.post_id`);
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
