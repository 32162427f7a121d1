import { idSchema, type Page, type SearchQuery } from '@eloba/contract/common';
import type { UserSummary } from '@eloba/contract/people';
import { and, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { follows, users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { threadMembers, threads } from './chats.tables';

const contactCursorSchema = z.tuple([idSchema]);

/** A contact follows the viewer, or shares an accepted direct thread with them. */
function buildContactFilter(viewerId: string): SQL {
  return sql`${buildVisibleUserFilter(viewerId)} and ${users.id} in (
    select follower_id from ${follows} where followee_id = ${viewerId}
    union
    select peer.user_id from ${threadMembers} own
    join ${threads} thread on thread.id = own.thread_id
    join ${threadMembers} peer on peer.thread_id = thread.id and peer.user_id <> own.user_id
    where own.user_id = ${viewerId} and thread.kind = 'direct' and thread.is_accepted)`;
}

export async function assertContacts(context: ServerContext, viewer: Viewer, userIds: string[]) {
  const contactCount = await context.db.$count(
    users,
    and(inArray(users.id, userIds), buildContactFilter(viewer.id)),
  );
  if (contactCount === new Set(userIds).size) return;
  throw new ApiError(
    'invitation_not_allowed',
    'Each of memberIds must follow the caller or share an accepted direct thread with them.',
  );
}

function buildAfterContactFilter(cursor: string): SQL {
  const [id] = decodeCursor(cursor, contactCursorSchema);
  return sql`(${users.searchText}, ${users.id}) > (
    select search_text, id from ${users} previous where previous.id = ${id})`;
}

/** Lists the people whom the viewer may add to a group, by name. */
export async function listContacts(
  context: ServerContext,
  viewer: Viewer,
  { q, cursor, limit }: SearchQuery,
): Promise<Page<UserSummary>> {
  const rows = await context.db
    .select(userSummaryColumns)
    .from(users)
    .where(
      and(
        buildContactFilter(viewer.id),
        buildSearchFilter(users.searchText, q),
        cursor ? buildAfterContactFilter(cursor) : undefined,
      ),
    )
    .orderBy(users.searchText, users.id)
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    ({ id }) => [id],
    (row) => toUserSummary(context, row),
  );
}
