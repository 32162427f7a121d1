import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@eloba/contract/common';
import type { Post } from '@eloba/contract/posts';
import { desc, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database';
import { requireRow } from '../../platform/errors';
import { buildPage, decodeCursor, timeCursorSchema } from '../../platform/pagination';
import { memberships } from '../groups/groups.tables';
import { follows, users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { type PostTuple, toPost } from './posts.format';
import { selectPosts } from './posts.queries';
import { posts } from './posts.tables';

const SCANNED_POSTS_PER_ROW = 50;
const FIRST_PAGE_CURSOR = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

// Binds each parameter once. OFFSET 0 hides the values from the planner, which then reuses one plan.
const requestRow = sql`(
  select ${sql.placeholder('viewerId')}::uuid, ${sql.placeholder('cursorTime')}::timestamptz,
    ${sql.placeholder('cursorId')}::uuid
  offset 0) as request(viewer_id, cursor_time, cursor_id)`;
const viewerId = sql`request.viewer_id`;

const isLiveBeforeCursor = sql`status = 'live'
  and (created_at, id) < (request.cursor_time, request.cursor_id)`;
const isAuthorVisible = sql`(
  select ${buildVisibleUserFilter(viewerId)} from ${users} where ${users.id} = author_id)`;
const followeeIds = sql`select followee_id from ${follows} where follower_id = ${viewerId}`;
// IS TRUE makes this one hash lookup per post, and keeps the planner from turning it into a join.
const isAuthorFollowed = sql`(author_id in (${followeeIds})) is true`;

function limitToNewest(rowCount: number): SQL {
  return sql.raw(`order by created_at desc, id desc limit ${rowCount}`);
}

function selectNewestPosts(condition: SQL, rowCount: number): SQL {
  return sql`(
    select id, created_at, author_id from ${posts}
    where ${isLiveBeforeCursor} and ${condition} ${limitToNewest(rowCount)})`;
}

/**
 * Merges the newest posts of the viewer, their followees and their groups. Followees' posts come
 * from a bounded scan of the newest public posts when that fills the page. Otherwise they come from
 * the `rowCount` followees who posted last, at the cost of one index probe per followee.
 */
function selectPageIds(rowCount: number): SQL {
  const newestPublicPosts = selectNewestPosts(
    sql`group_id is null`,
    rowCount * SCANNED_POSTS_PER_ROW,
  );
  const isByFollowee = sql`group_id is null and author_id = followee_id`;
  const isScanSufficient = sql`(select count(*) = ${sql.raw(String(rowCount))} from scanned)`;
  return sql`
    with scanned as (
      select * from (
        select * from ${newestPublicPosts} as post
        where ${isAuthorFollowed}
        order by created_at desc, id desc offset 0) as post
      where ${isAuthorVisible} ${limitToNewest(rowCount)}),
    active_followee as (
      select followee_id from (
        select * from (${followeeIds}) as followee, lateral ${selectNewestPosts(isByFollowee, 1)} as post
        order by created_at desc, id desc offset 0) as post
      where ${isAuthorVisible} ${limitToNewest(rowCount)})
    select id from (
      select * from scanned where ${isScanSufficient}
      union all
      select post.* from active_followee, lateral ${selectNewestPosts(isByFollowee, rowCount)} as post
      where not ${isScanSufficient}
      union all
      ${selectNewestPosts(sql`author_id = ${viewerId}`, rowCount)}
      union all
      select post.* from ${memberships}, lateral ${selectNewestPosts(
        sql`group_id = ${memberships.groupId} and author_id <> ${viewerId} and ${isAuthorVisible}`,
        rowCount,
      )} as post
      where ${memberships.userId} = ${viewerId}) as candidate
    ${limitToNewest(rowCount)}`;
}

// The row count is a literal, because PostgreSQL cannot plan well for a LIMIT that is a parameter.
function defineFeedQuery(pageSize: number) {
  return definePreparedQuery((db) => {
    const pageQuery = selectPosts(db, viewerId)
      .where(sql`${posts.id} = any(array(${selectPageIds(pageSize + 1)}))`)
      .orderBy(desc(posts.createdAt), desc(posts.id));
    return db
      .select({ tuples: sql<PostTuple[]>`to_json(array${pageQuery})` })
      .from(requestRow)
      .prepare(`following_feed_${pageSize}`);
  });
}

const getDefaultPageQuery = defineFeedQuery(DEFAULT_PAGE_SIZE);
const getLargePageQuery = defineFeedQuery(MAX_PAGE_SIZE);

export async function listFollowingFeed(
  context: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const [cursorTime, cursorId] = cursor
    ? decodeCursor(cursor, timeCursorSchema)
    : FIRST_PAGE_CURSOR;
  const getQuery = limit <= DEFAULT_PAGE_SIZE ? getDefaultPageQuery : getLargePageQuery;
  const rows = await getQuery(context.db).execute({ viewerId: userId, cursorTime, cursorId });
  return buildPage(
    requireRow(rows, 'Page').tuples,
    limit,
    ([id, createdAt]) => [createdAt, id],
    (tuple) => toPost(context, tuple),
  );
}
