import { hash } from 'node:crypto';
import type { Page, PageQuery } from '@eloba/contract/common';
import { DAY_MS, HOUR_MS } from '@eloba/contract/durations';
import type { Post } from '@eloba/contract/posts';
import { desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { listPostsByIds } from './posts.lists';
import { posts, trendingSnapshots } from './posts.tables';

const RANKING_SIZE = 500;
export const SNAPSHOT_LIFETIME_MS = DAY_MS / 2;

const rankCursorSchema = z.tuple([z.hash('sha256'), z.int().min(0).max(RANKING_SIZE)]);

interface Ranking {
  digest: string;
  postIds: string[];
}

export function selectTrendingPosts(context: ServerContext) {
  return context.db
    .select({ id: posts.id, trendScore: posts.trendScore })
    .from(posts)
    .where(sql`${posts.status} = 'live' and ${posts.groupId} is null`)
    .orderBy(desc(posts.trendScore), desc(posts.id))
    .limit(RANKING_SIZE);
}

async function getCurrentRanking(context: ServerContext): Promise<Ranking> {
  const postIds = (await selectTrendingPosts(context)).map(({ id }) => id);
  // With the hour in its digest, an unchanged ranking is stored again before its row expires.
  const hour = Math.floor(context.clock.now().getTime() / HOUR_MS);
  return { digest: hash('sha256', [hour, ...postIds].join()), postIds };
}

async function getStoredRanking(context: ServerContext, digest: string): Promise<Ranking> {
  const [ranking] = await context.db
    .select()
    .from(trendingSnapshots)
    .where(eq(trendingSnapshots.digest, digest));
  if (!ranking) throw new ApiError('invalid_cursor', 'The ranking behind cursor has expired.');
  return ranking;
}

/** Later pages follow the first page's ranking, so that new likes neither repeat nor skip a post. */
export async function listTrendingFeed(
  context: ServerContext,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const [storedDigest, startIndex] = cursor ? decodeCursor(cursor, rankCursorSchema) : [null, 0];
  const { digest, postIds } = storedDigest
    ? await getStoredRanking(context, storedDigest)
    : await getCurrentRanking(context);

  const unreadIds = postIds.slice(startIndex);
  const visiblePosts = await listPostsByIds(context, viewerId, unreadIds, limit + 1);
  const page = buildPage(
    visiblePosts,
    limit,
    (post) => [digest, postIds.indexOf(post.id) + 1],
    (post) => post,
  );

  if (page.nextCursor && !storedDigest) {
    await context.db
      .insert(trendingSnapshots)
      .values({ digest, postIds, createdAt: context.clock.now() })
      .onConflictDoNothing();
  }
  return page;
}

export async function deleteExpiredSnapshots(context: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -SNAPSHOT_LIFETIME_MS);
  await context.db.delete(trendingSnapshots).where(lt(trendingSnapshots.createdAt, cutoff));
}
