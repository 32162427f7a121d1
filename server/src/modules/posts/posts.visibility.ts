import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import type { MediaAccessRule } from '../../platform/module';
import { memberships } from '../groups/groups.tables';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { type PostRow, posts } from './posts.tables';

export type ViewerId = string | SQL;

/** The viewer's role in the post's group: null for a non-member or a public post. */
export function buildGroupRoleExpression(viewerId: ViewerId): SQL {
  return sql`case when ${posts.groupId} is not null then (
    select ${memberships.role} from ${memberships}
    where ${memberships.groupId} = ${posts.groupId} and ${memberships.userId} = ${viewerId}) end`;
}

/** True for the author and for the admins of the post's group. */
export function buildCanDeleteFilter(viewerId: ViewerId): SQL {
  return sql`(${posts.authorId} = ${viewerId} or ${buildGroupRoleExpression(viewerId)} = 'admin') is true`;
}

/**
 * The one rule for who may see a post, its comments and its media. The author must be joined as
 * `users`. A null `viewerId` is a signed-out visitor.
 */
export function buildVisiblePostFilter(viewerId: ViewerId | null): SQL {
  if (viewerId === null) {
    return sql`(${posts.status} = 'live' and ${posts.groupId} is null and not ${users.banned})`;
  }
  return sql`(${posts.status} = 'live' and ${buildVisibleUserFilter(viewerId)} and (
    ${posts.groupId} is null
    or ${posts.authorId} = ${viewerId}
    or ${buildGroupRoleExpression(viewerId)} is not null))`;
}

export function selectVisiblePost(context: ServerContext, viewerId: string | null, id: string) {
  return context.db
    .select({ post: posts, authorName: users.displayName })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.id, id), buildVisiblePostFilter(viewerId)));
}

/** Returns the live post, or throws `not_found` when the viewer may not see it. */
export async function requireVisiblePost(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<PostRow> {
  return requireRow(await selectVisiblePost(context, viewerId, id), 'Post').post;
}

/** Like `requireVisiblePost`, and serialises the transactions that change the post's counts. */
export async function lockVisiblePost(
  transaction: ServerContext,
  viewerId: string,
  id: string,
): Promise<PostRow> {
  const query = selectVisiblePost(transaction, viewerId, id);
  return requireRow(await query.for('no key update', { of: posts }), 'Post').post;
}

export const getPostMediaAccess: MediaAccessRule = async (context, viewer, postId) => {
  const [row] = await selectVisiblePost(context, viewer?.id ?? null, postId);
  if (!row) return 'denied';
  return row.post.groupId ? 'private' : 'public';
};
