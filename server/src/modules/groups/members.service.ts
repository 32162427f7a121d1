import type { Page, PageQuery } from '@eloba/contract/common';
import type { GroupMember, GroupMemberQuery, GroupRole } from '@eloba/contract/groups';
import { and, desc, eq, not, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { getMatchSortKey, selectNameMatches } from '../people/people.search';
import { toUserSummary, userSummaryColumns, type UserSummaryRow } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserIdFilter } from '../people/people.visibility';
import { assertGroupMember } from './groups.access';
import { memberships } from './groups.tables';

const memberColumns = {
  user: userSummaryColumns,
  role: memberships.role,
  joinedAt: memberships.joinedAt,
};

function toGroupMember(
  context: ServerContext,
  { user, role, joinedAt }: { user: UserSummaryRow; role: GroupRole; joinedAt: Date },
): GroupMember {
  return { ...toUserSummary(context, user), role, joinedAt: joinedAt.toISOString() };
}

/** True for the `memberships` rows that the viewer's list shows. */
function buildListedFilter(viewer: Viewer, role: GroupRole | undefined): SQL | undefined {
  const hasRole = role && eq(memberships.role, role);
  // Hiding, or blocking a moderator, must not make an admin's role irrevocable.
  if (viewer.role === 'moderator' && role === 'admin') return hasRole;
  return and(
    hasRole,
    or(not(memberships.isHidden), eq(memberships.userId, viewer.id)),
    buildVisibleUserIdFilter(viewer.id, memberships.userId),
  );
}

async function listNewestMembers(
  context: ServerContext,
  query: PageQuery,
  condition: SQL | undefined,
) {
  const { joinedAt, userId } = memberships;
  const rows = await context.db
    .select(memberColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(and(condition, buildCursorFilter(query.cursor, joinedAt, userId)))
    .orderBy(desc(joinedAt), desc(userId))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.joinedAt, row.user.id],
    (row) => toGroupMember(context, row),
  );
}

async function searchMembers(
  context: ServerContext,
  groupId: string,
  query: PageQuery & { q: string },
  condition: SQL | undefined,
) {
  const source = { table: memberships, userId: memberships.userId, condition };
  const matches = selectNameMatches(context, query.q, query, source);
  const rows = await context.db
    .select({ ...memberColumns, match: matches.columns })
    .from(matches.subquery)
    .innerJoin(users, eq(users.id, matches.columns.id))
    .innerJoin(memberships, and(eq(memberships.groupId, groupId), eq(memberships.userId, users.id)))
    .orderBy(...Object.values(matches.columns));
  return buildPage(rows, query.limit, getMatchSortKey, (row) => toGroupMember(context, row));
}

/** Moderators can read the list too, to appoint admins from it. */
export async function listGroupMembers(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
  query: GroupMemberQuery,
): Promise<Page<GroupMember>> {
  if (viewer.role !== 'moderator') await assertGroupMember(context, viewer, groupId);
  const condition = and(eq(memberships.groupId, groupId), buildListedFilter(viewer, query.role));
  return query.q
    ? searchMembers(context, groupId, { ...query, q: query.q }, condition)
    : listNewestMembers(context, query, condition);
}
