import { idSchema, type Page, type PageQuery } from '@eloba/contract/common';
import type { HelpRequest, NearbyHelpQuery } from '@eloba/contract/help';
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildDistanceExpression } from '../../platform/geography';
import {
  buildCursorFilter,
  buildPage,
  cursorTimeSchema,
  decodeCursor,
} from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { requireCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { buildOpenFilter, selectHelpRequests, toHelpRequest } from './help.queries';
import { helpRequests } from './help.tables';

const NEARBY_RADIUS_KM = 150;

const urgencyCursorSchema = z.tuple([z.int32(), cursorTimeSchema, idSchema]);

function buildUrgencyCursorFilter(cursor: string | undefined) {
  if (!cursor) return undefined;
  const [rank, time, id] = decodeCursor(cursor, urgencyCursorSchema);
  return sql`(${helpRequests.urgencyRank}, ${helpRequests.createdAt}, ${helpRequests.id})
    < (${rank}, ${time}::timestamptz, ${id}::uuid)`;
}

/**
 * Lists the open requests in and around a city, most urgent first, then newest first. Only city
 * centres decide what is nearby, so neither the filter nor the order depends on a member's position.
 */
export async function listNearbyHelpRequests(
  context: ServerContext,
  viewer: Viewer,
  query: NearbyHelpQuery,
): Promise<Page<HelpRequest>> {
  const cityId = query.cityId ?? viewer.homeCityId;
  if (!cityId) return { items: [], nextCursor: null };
  const origin = await requireCity(context, cityId);
  const { urgencyRank, createdAt, id } = helpRequests;

  // One page per city from its index, so that the cost does not grow with the number of requests.
  const cityPage = context.db
    .select({ urgencyRank, createdAt, id })
    .from(helpRequests)
    .innerJoin(users, eq(users.id, helpRequests.authorId))
    .where(
      and(
        eq(helpRequests.cityId, groups.id),
        buildOpenFilter(context),
        buildVisibleUserFilter(viewer.id),
        buildUrgencyCursorFilter(query.cursor),
      ),
    )
    .orderBy(desc(urgencyRank), desc(createdAt), desc(id))
    .limit(query.limit + 1)
    .as('city_page');
  const pageIds = context.db
    .select({ id: cityPage.id })
    .from(groups)
    .crossJoinLateral(cityPage)
    .where(lte(buildDistanceExpression(groups, origin), NEARBY_RADIUS_KM))
    .orderBy(desc(cityPage.urgencyRank), desc(cityPage.createdAt), desc(cityPage.id))
    .limit(query.limit + 1);

  const rows = await selectHelpRequests(context, viewer.id, inArray(id, pageIds)).orderBy(
    desc(urgencyRank),
    desc(createdAt),
    desc(id),
  );
  return buildPage(
    rows,
    query.limit,
    ({ request }) => [request.urgencyRank, request.createdAt, request.id],
    (row) => toHelpRequest(context, viewer.id, row),
  );
}

/** Lists the viewer's own requests in every status, newest first. */
export async function listOwnHelpRequests(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<HelpRequest>> {
  const { authorId, createdAt, id } = helpRequests;
  const condition = and(eq(authorId, viewer.id), buildCursorFilter(query.cursor, createdAt, id));
  const rows = await selectHelpRequests(context, viewer.id, condition)
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    ({ request }) => [request.createdAt, request.id],
    (row) => toHelpRequest(context, viewer.id, row),
  );
}
