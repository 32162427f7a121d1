import type { Page, PageQuery, SearchQuery } from '@eloba/contract/common';
import type { Person, Profile } from '@eloba/contract/people';
import { and, type AnyColumn, desc, eq, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { toCity } from '../groups/cities.service';
import { type GroupRow, groups } from '../groups/cities.tables';
import { canViewCv, requireVisibleUser } from './people.access';
import { getMatchSortKey, selectNameMatches } from './people.search';
import { toApplicantProfile, toUserSummary } from './people.summary';
import { follows, type UserRow, users } from './people.tables';
import { buildVisibleUserFilter } from './people.visibility';

function buildFollowExists(followerId: string | AnyColumn, followeeId: string | AnyColumn) {
  return sql<boolean>`exists (
    select from ${follows} as follow
    where follow.follower_id = ${followerId} and follow.followee_id = ${followeeId})`;
}

function buildPersonColumns(viewer: Viewer) {
  return { user: users, city: groups, isFollowing: buildFollowExists(viewer.id, users.id) };
}

const isShownCity = and(eq(groups.id, users.homeCityId), users.showsCity);

function toPerson(
  context: ServerContext,
  { user, city, isFollowing }: { user: UserRow; city: GroupRow | null; isFollowing: boolean },
): Person {
  return { ...toUserSummary(context, user), homeCity: city && toCity(city), isFollowing };
}

export async function getProfile(
  context: ServerContext,
  viewer: Viewer,
  userId: string,
): Promise<Profile> {
  const rows = await context.db
    .select({
      ...buildPersonColumns(viewer),
      followsViewer: buildFollowExists(users.id, viewer.id),
    })
    .from(users)
    .leftJoin(groups, isShownCity)
    .where(and(eq(users.id, userId), users.isOnboarded, buildVisibleUserFilter(viewer.id)));
  const row = requireRow(rows, 'User');
  const details = toApplicantProfile(context, row.user);
  const hidesCv = details.cvUrl !== null && !(await canViewCv(context, viewer, userId));
  return {
    ...details,
    ...toPerson(context, row),
    ...(hidesCv && { cvUrl: null, cvKind: null }),
    followsViewer: row.followsViewer,
    followerCount: row.user.followerCount,
    followingCount: row.user.followingCount,
  };
}

function buildOtherMemberFilter(viewer: Viewer) {
  return and(users.isOnboarded, ne(users.id, viewer.id), buildVisibleUserFilter(viewer.id));
}

/** Lists the other members who live in the viewer's city and show it, newest first. */
async function listCityResidents(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Person>> {
  const rows = await context.db
    .select(buildPersonColumns(viewer))
    .from(users)
    .leftJoin(groups, isShownCity)
    .where(
      and(
        sql`${users.homeCityId} = ${viewer.homeCityId} and ${users.showsCity}`,
        buildOtherMemberFilter(viewer),
        buildCursorFilter(query.cursor, users.createdAt, users.id),
      ),
    )
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    ({ user }) => [user.createdAt, user.id],
    (row) => toPerson(context, row),
  );
}

/** Searches other members by name, best match first. Without `q`, lists the viewer's city. */
export async function searchPeople(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<Page<Person>> {
  if (!query.q) return listCityResidents(context, viewer, query);
  const matches = selectNameMatches(context, query.q, query, {
    table: users,
    userId: users.id,
    condition: buildOtherMemberFilter(viewer),
  });
  const rows = await context.db
    .select({ ...buildPersonColumns(viewer), match: matches.columns })
    .from(matches.subquery)
    .innerJoin(users, eq(users.id, matches.columns.id))
    .leftJoin(groups, isShownCity)
    .orderBy(...Object.values(matches.columns));
  return buildPage(rows, query.limit, getMatchSortKey, (row) => toPerson(context, row));
}

const FOLLOW_LIST_COLUMNS = {
  followers: { ownerId: follows.followeeId, personId: follows.followerId },
  following: { ownerId: follows.followerId, personId: follows.followeeId },
};

export async function listFollows(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery & { userId: string; list: keyof typeof FOLLOW_LIST_COLUMNS },
): Promise<Page<Person>> {
  await requireVisibleUser(context, viewer.id, query.userId);
  const { ownerId, personId } = FOLLOW_LIST_COLUMNS[query.list];
  const rows = await context.db
    .select({ ...buildPersonColumns(viewer), followedAt: follows.createdAt })
    .from(follows)
    .innerJoin(users, and(eq(users.id, personId), buildVisibleUserFilter(viewer.id)))
    .leftJoin(groups, isShownCity)
    .where(
      and(eq(ownerId, query.userId), buildCursorFilter(query.cursor, follows.createdAt, personId)),
    )
    .orderBy(desc(follows.createdAt), desc(personId))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.followedAt, row.user.id],
    (row) => toPerson(context, row),
  );
}
