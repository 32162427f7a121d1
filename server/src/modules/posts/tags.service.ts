import type { Page, SearchQuery } from '@eloba/contract/common';
import { extractTags } from '@eloba/contract/hashtags';
import type { Tag } from '@eloba/contract/posts';
import { foldSearchText } from '@eloba/contract/search';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import { users } from '../people/people.tables';
import { selectTrendingPosts } from './feed.trending';
import { type PostRow, posts, postTags, tags } from './posts.tables';
import { buildVisiblePostFilter } from './posts.visibility';

const tagColumns = { id: tags.key, name: tags.name, postCount: tags.postCount };
const tagCursorSchema = z.tuple([z.int32(), z.string().regex(/^\w+$/)]);

async function adjustTagCounts(transaction: ServerContext, post: PostRow, change: 1 | -1) {
  // Sorted, so that concurrent transactions lock the rows in the same order.
  const entries = [...extractTags(post.caption)].sort();
  if (entries.length === 0 || post.groupId) return;
  await transaction.db
    .insert(tags)
    .values(
      entries.map(([key, name]) => ({
        key,
        name,
        searchText: foldSearchText(name),
        postCount: change,
      })),
    )
    .onConflictDoUpdate({
      target: tags.key,
      set: { postCount: sql`${tags.postCount} + ${change}` },
    });
  const keys = entries.map(([key]) => key);
  await transaction.db
    .delete(tags)
    .where(and(inArray(tags.key, keys), sql`${tags.postCount} <= 0`));
}

export async function addPostTags(transaction: ServerContext, post: PostRow): Promise<void> {
  const tagKeys = [...extractTags(post.caption).keys()];
  if (tagKeys.length === 0) return;
  await transaction.db
    .insert(postTags)
    .values(tagKeys.map((tagKey) => ({ tagKey, postId: post.id, createdAt: post.createdAt })));
  await adjustTagCounts(transaction, post, 1);
}

export async function removePostTags(transaction: ServerContext, post: PostRow): Promise<void> {
  await transaction.db.delete(postTags).where(eq(postTags.postId, post.id));
  await adjustTagCounts(transaction, post, -1);
}

/** Ranks tags by the summed, time-decayed engagement of their trending posts. It has one page. */
async function listTrendingTags(
  context: ServerContext,
  viewerId: string,
  limit: number,
): Promise<Page<Tag>> {
  const ranking = context.db.$with('ranking').as(selectTrendingPosts(context));
  // The lower bound prevents a floating-point underflow for very old posts.
  const weight = sql`power(2, greatest(${posts.trendScore} - (select max(trend_score) from ranking), -500))`;
  const items = await context.db
    .with(ranking)
    .select(tagColumns)
    .from(ranking)
    .innerJoin(posts, eq(posts.id, ranking.id))
    .innerJoin(users, eq(users.id, posts.authorId))
    .innerJoin(postTags, eq(postTags.postId, posts.id))
    .innerJoin(tags, eq(tags.key, postTags.tagKey))
    .where(buildVisiblePostFilter(viewerId))
    .groupBy(tags.key)
    .orderBy(desc(sql`sum(${weight})`), tags.key)
    .limit(limit);
  return { items, nextCursor: null };
}

export async function listTags(
  context: ServerContext,
  viewerId: string,
  query: SearchQuery,
): Promise<Page<Tag>> {
  if (!query.q) return listTrendingTags(context, viewerId, query.limit);

  const cursor = query.cursor ? decodeCursor(query.cursor, tagCursorSchema) : undefined;
  const firstVisiblePostId = context.db
    .select({ id: posts.id })
    .from(postTags)
    .innerJoin(posts, eq(posts.id, postTags.postId))
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(
      and(eq(postTags.tagKey, tags.key), isNull(posts.groupId), buildVisiblePostFilter(viewerId)),
    )
    .limit(1);
  const rows = await context.db
    .select(tagColumns)
    .from(tags)
    .where(
      and(
        buildSearchFilter(tags.searchText, query.q),
        cursor && sql`(${tags.postCount}, ${tags.key}) < (${cursor[0]}, ${cursor[1]})`,
        sql`${firstVisiblePostId} is not null`,
      ),
    )
    .orderBy(desc(tags.postCount), desc(tags.key))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (tag) => [tag.postCount, tag.id],
    (tag) => tag,
  );
}
