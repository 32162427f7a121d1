import { idSchema, type Page, type SearchQuery } from '@eloba/contract/common';
import type { UserSummary } from '@eloba/contract/people';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { nameKeySchema } from '../people/people.search';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { follows, FULL_NAME_KEY, users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { threadMembers, threads } from './chats.tables';

const contactCursorSchema = z.tuple([nameKeySchema, idSchema]);

// With this many followers, reading members in name order fills a page sooner than a sort does.
export const MIN_FOLLOWERS_FOR_NAME_SCAN = 2000;

/** A contact follows the viewer, or shares an accepted direct thread with them. */
function selectContactIds(viewerId: string): SQL {
  return sql`(
    select follower_id as id from ${follows} where followee_id = ${viewerId}
    union all
    select peer.user_id from ${threadMembers} own
    join ${threads} thread on thread.id = own.thread_id
    join ${threadMembers} peer on peer.thread_id = thread.id and peer.user_id <> own.user_id
    where own.user_id = ${viewerId} and thread.kind = 'direct' and thread.is_accepted)`;
}

/** Tests each `users` row with index lookups, without reading all of the viewer's contacts. */
function buildContactLookup(viewerId: string): SQL {
  return sql`(
    select true from ${selectContactIds(viewerId)} contact where contact.id = ${users.id} limit 1)`;
}

export async function assertContacts(context: ServerContext, viewer: Viewer, userIds: string[]) {
  const contactCount = await context.db.$count(
    users,
    and(
      inArray(users.id, userIds),
      buildVisibleUserFilter(viewer.id),
      buildContactLookup(viewer.id),
    ),
  );
  if (contactCount === new Set(userIds).size) return;
  throw new ApiError(
    'invitation_not_allowed',
    'Each of memberIds must follow the caller or share an accepted direct thread with them.',
  );
}

async function buildContactListFilter(context: ServerContext, viewerId: string): Promise<SQL> {
  const rows = await context.db
    .select({ followerCount: users.followerCount })
    .from(users)
    .where(eq(users.id, viewerId));
  return requireRow(rows, 'User').followerCount >= MIN_FOLLOWERS_FOR_NAME_SCAN
    ? buildContactLookup(viewerId)
    : sql`${users.id} in ${selectContactIds(viewerId)}`;
}

function buildAfterContactFilter(cursor: string): SQL {
  const [nameKey, id] = decodeCursor(cursor, contactCursorSchema);
  return sql`(${FULL_NAME_KEY}, ${users.id}) > (${nameKey}, ${id}::uuid)`;
}

/** Lists the people whom the viewer may add to a group, by name. */
export async function listContacts(
  context: ServerContext,
  viewer: Viewer,
  { q, cursor, limit }: SearchQuery,
): Promise<Page<UserSummary>> {
  const rows = await context.db
    .select({ ...userSummaryColumns, nameKey: FULL_NAME_KEY })
    .from(users)
    .where(
      and(
        buildVisibleUserFilter(viewer.id),
        await buildContactListFilter(context, viewer.id),
        buildSearchFilter(users.searchText, q),
        cursor ? buildAfterContactFilter(cursor) : undefined,
      ),
    )
    .orderBy(FULL_NAME_KEY, users.id)
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    ({ nameKey, id }) => [nameKey, id],
    (row) => toUserSummary(context, row),
  );
}
