import type { Page, SearchQuery } from '@eloba/contract/common';
import type { Tag } from '@eloba/contract/posts';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import { users } from '../people/people.tables';
import { selectTrendingPosts } from './feed.trending';
import { posts, postTags, tags } from './posts.tables';
import { buildVisiblePostFilter } from './posts.visibility';

const tagColumns = { id: tags.key, name: tags.name, postCount: tags.postCount };
const tagCursorSchema = z.tuple([z.int32(), z.string().regex(/^\w+$/)]);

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
