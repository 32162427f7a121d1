import { createHash } from 'node:crypto';
import type { LocalizedNames } from '@eloba/contract/common';
import { getMissionSearchText, type Mission, missionSchema } from '@eloba/contract/missions';
import { getTableColumns, not, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { readReferenceRows } from '../../platform/reference-data';
import { cityRowSchema } from '../groups/cities.service';
import { missions } from './missions.tables';

// Cities that have a mission but no row in cities.csv.
const UNLISTED_CITY_NAMES: Record<string, LocalizedNames> = {
  Podgorica: { az: 'Podqoritsa', en: 'Podgorica', ru: 'Подгорица' },
  Santiago: { az: 'Santyaqo', en: 'Santiago', ru: 'Сантьяго' },
};

const cellSchema = z.string().transform((cell) => cell || null);

const missionRowSchema = missionSchema
  .pick({ countryCode: true, city: true, type: true, coordPrecision: true })
  .extend({
    cityGeonameId: z.coerce.number(),
    address: cellSchema,
    phone: cellSchema,
    emergencyPhone: cellSchema,
    email: cellSchema,
    website: cellSchema,
    hours: cellSchema,
    lat: z.coerce.number(),
    lng: z.coerce.number(),
    sourceDate: cellSchema,
  });

/** Derives a version 8 UUID, so that an entry has one id in every database and in the app's copy. */
function deriveMissionId(sourceKey: string): string {
  const digest = createHash('sha256').update(sourceKey).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

export async function readReferenceMissions(): Promise<Mission[]> {
  const cityRows = await readReferenceRows('cities.csv', cityRowSchema);
  const missionRows = await readReferenceRows('missions.csv', missionRowSchema);
  return missionRows.map(({ cityGeonameId, sourceDate, ...row }) => {
    const cityRow = cityRows.find(({ geonameId }) => geonameId === cityGeonameId);
    return {
      id: deriveMissionId(`${row.countryCode}/${cityGeonameId}/${row.type}`),
      ...row,
      cityNames: UNLISTED_CITY_NAMES[row.city] ?? {
        az: cityRow?.nameAz ?? row.city,
        en: row.city,
        ru: cityRow?.nameRu ?? row.city,
      },
      // Noon UTC falls on the same calendar date in nearly every time zone.
      updatedAt: sourceDate && `${sourceDate}T12:00:00.000Z`,
      checkedAt: null,
    };
  });
}

/** Upserts the rows of missions.csv, except those that a moderator has written to. */
export async function loadMissions(context: ServerContext): Promise<void> {
  const rows = (await readReferenceMissions()).map((mission) => ({
    ...mission,
    searchText: getMissionSearchText(mission),
    updatedAt: mission.updatedAt ? new Date(mission.updatedAt) : null,
    checkedAt: null,
  }));
  const referenceValues = Object.keys(getTableColumns(missions)).map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]);
  await context.db
    .insert(missions)
    .values(rows)
    .onConflictDoUpdate({
      target: missions.id,
      set: Object.fromEntries(referenceValues),
      setWhere: not(missions.isModerated),
    });
}
