import type { Page } from '@eloba/contract/common';
import { getTagKey } from '@eloba/contract/hashtags';
import type { Post, PostListQuery } from '@eloba/contract/posts';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { findGroupRole } from '../groups/groups.access';
import { users } from '../people/people.tables';
import { toPost } from './posts.format';
import { selectPosts } from './posts.queries';
import { posts, postTags, savedPosts } from './posts.tables';
import { buildVisiblePostFilter } from './posts.visibility';

// A subquery hides a parameter's value from the planner, which therefore reuses one plan.
const VIEWER_ID_PARAMETER = sql`(select ${sql.placeholder('viewerId')}::uuid)`;

// The lateral join looks the ids up in order, so the query stops at the limit.
const getVisiblePostsQuery = definePreparedQuery((db) => {
  const post = selectPosts(db, VIEWER_ID_PARAMETER)
    .where(sql`${posts.id} = requested.id`)
    .limit(1)
    .as('post');
  return db
    .select({ tuple: post.tuple })
    .from(
      sql`unnest((select ${sql.placeholder('ids')}::uuid[])) with ordinality requested(id, position)`,
    )
    .crossJoinLateral(post)
    .orderBy(sql`position`)
    .limit(sql.placeholder('limit'))
    .prepare('visible_posts');
});

/** Returns the first `limit` of `ids` that the viewer may see, in the same order. */
export async function listPostsByIds(
  context: ServerContext,
  viewerId: string,
  ids: string[],
  limit = ids.length,
): Promise<Post[]> {
  const rows = await getVisiblePostsQuery(context.db).execute({ viewerId, ids, limit });
  return rows.map(({ tuple }) => toPost(context, tuple));
}

/** Picks the columns of the index that drives the list. Saved posts are ordered by save time. */
function getSortColumns({ saved, tag }: PostListQuery) {
  if (saved) return { time: savedPosts.createdAt, id: savedPosts.postId };
  if (tag) return { time: postTags.createdAt, id: postTags.postId };
  return { time: posts.createdAt, id: posts.id };
}

/** Lists the visible posts that match every filter. Without a filter, it lists public posts. */
export async function listPosts(
  context: ServerContext,
  viewerId: string,
  query: PostListQuery,
): Promise<Page<Post>> {
  const { authorId, groupId, soundId, tag, saved, cursor, limit } = query;
  // Spares a non-member a scan of all the group's posts.
  if (groupId && !(await findGroupRole(context, viewerId, groupId))) {
    return { items: [], nextCursor: null };
  }

  const sortColumns = getSortColumns(query);
  const idQuery = context.db
    .select(sortColumns)
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .$dynamic();
  if (saved) {
    idQuery.innerJoin(
      savedPosts,
      and(eq(savedPosts.postId, posts.id), eq(savedPosts.userId, viewerId)),
    );
  }
  if (tag) {
    idQuery.innerJoin(
      postTags,
      and(eq(postTags.postId, posts.id), eq(postTags.tagKey, getTagKey(tag))),
    );
  }
  const rows = await idQuery
    .where(
      and(
        buildVisiblePostFilter(viewerId),
        authorId ? eq(posts.authorId, authorId) : undefined,
        groupId ? eq(posts.groupId, groupId) : undefined,
        soundId ? eq(posts.soundId, soundId) : undefined,
        authorId || groupId || soundId || tag || saved ? undefined : isNull(posts.groupId),
        buildCursorFilter(cursor, sortColumns.time, sortColumns.id),
      ),
    )
    .orderBy(desc(sortColumns.time), desc(sortColumns.id))
    .limit(limit + 1);

  const { items: ids, nextCursor } = buildPage(
    rows,
    limit,
    (row) => [row.time, row.id],
    (row) => row.id,
  );
  return { items: await listPostsByIds(context, viewerId, ids), nextCursor };
}
