import type { City } from '@eloba/contract/cities';
import { foldSearchText } from '@eloba/contract/search';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { readReferenceRows } from '../../platform/reference-data';
import { type GroupRow, groups } from './cities.tables';

export const cityRowSchema = z.object({
  nameEn: z.string(),
  nameAz: z.string(),
  nameRu: z.string(),
  countryCode: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  timeZone: z.string(),
  geonameId: z.coerce.number(),
});

export function toCity(row: GroupRow): City {
  return {
    id: row.id,
    name: row.nameEn,
    names: { az: row.nameAz, en: row.nameEn, ru: row.nameRu },
    countryCode: row.countryCode,
    lat: row.lat,
    lng: row.lng,
    timeZone: row.timeZone,
  };
}

/** Returns the city that the request field `fieldName` refers to, or throws a field error. */
export async function requireCity(
  context: ServerContext,
  cityId: string,
  fieldName = 'cityId',
): Promise<City> {
  const [row] = await context.db.select().from(groups).where(eq(groups.id, cityId));
  if (row) return toCity(row);
  throw new ApiError('invalid_request', `${fieldName} is not a city.`, { [fieldName]: 'invalid' });
}

export function buildCitySearchText(row: Pick<GroupRow, 'nameEn' | 'nameAz' | 'nameRu'>): string {
  return foldSearchText(`${row.nameEn} ${row.nameAz} ${row.nameRu}`);
}

export async function loadCities(context: ServerContext): Promise<void> {
  const rows = await readReferenceRows('cities.csv', cityRowSchema);
  await context.db
    .insert(groups)
    .values(
      rows.map((row) => ({
        ...row,
        searchText: buildCitySearchText(row),
      })),
    )
    .onConflictDoNothing();
}
