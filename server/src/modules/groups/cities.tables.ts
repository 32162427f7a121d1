import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../platform/columns';

/** A city and its community group are one record. */
export const groups = pgTable('groups', {
  id: createIdColumn(),
  geonameId: integer().unique('groups_geoname_id_unique'),
  clientId: text().unique('groups_client_id_unique'),
  nameEn: text().notNull(),
  nameAz: text().notNull(),
  nameRu: text().notNull(),
  searchText: text().notNull(),
  countryCode: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text().notNull(),
  memberCount: integer().notNull().default(0),
});

export type GroupRow = typeof groups.$inferSelect;
