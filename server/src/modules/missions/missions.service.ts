import { idSchema, type Page, type SearchQuery } from '@eloba/contract/common';
import { countryCodeSchema } from '@eloba/contract/countries';
import type { Mission } from '@eloba/contract/missions';
import { and, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import { type MissionRow, missions } from './missions.tables';

const countryCursorSchema = z.tuple([countryCodeSchema, idSchema]);

export function toMission(row: MissionRow): Mission {
  return {
    ...row,
    city: row.cityNames.en,
    updatedAt: row.updatedAt?.toISOString() ?? null,
    checkedAt: row.checkedAt?.toISOString() ?? null,
  };
}

export async function listMissions(
  context: ServerContext,
  query: SearchQuery,
): Promise<Page<Mission>> {
  const cursor = query.cursor ? decodeCursor(query.cursor, countryCursorSchema) : undefined;
  const rows = await context.db
    .select()
    .from(missions)
    .where(
      and(
        not(missions.isDeleted),
        buildSearchFilter(missions.searchText, query.q),
        cursor &&
          sql`(${missions.countryCode}, ${missions.id}) > (${cursor[0]}, ${cursor[1]}::uuid)`,
      ),
    )
    .orderBy(missions.countryCode, missions.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (row) => [row.countryCode, row.id], toMission);
}
