import { idSchema, type Page, type SearchQuery } from '@eloba/contract/common';
import type { Group } from '@eloba/contract/groups';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildDistanceExpression } from '../../platform/geography';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { requireCity, toCity } from './cities.service';
import { groups } from './cities.tables';

const BAKU = { lat: 40.37767, lng: 49.89201 };
const distanceCursorSchema = z.tuple([z.number(), idSchema]);

/** Lists cities by distance from the viewer's home city, or from Baku before onboarding. */
export async function listGroups(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<Page<Group>> {
  const origin = viewer.homeCityId ? await requireCity(context, viewer.homeCityId) : BAKU;
  const distance = buildDistanceExpression(groups, origin);
  const cursor = query.cursor ? decodeCursor(query.cursor, distanceCursorSchema) : undefined;
  const rows = await context.db
    .select({ group: groups, distance })
    .from(groups)
    .where(
      and(
        buildSearchFilter(groups.searchText, query.q),
        cursor && sql`(${distance}, ${groups.id}) > (${cursor[0]}, ${cursor[1]}::uuid)`,
      ),
    )
    .orderBy(distance, groups.id)
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.distance, row.group.id],
    ({ group }) => ({ ...toCity(group), memberCount: group.memberCount }),
  );
}
