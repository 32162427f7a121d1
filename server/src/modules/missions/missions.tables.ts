import type { LocalizedNames } from '@eloba/contract/common';
import { COORD_PRECISIONS, MISSION_TYPES } from '@eloba/contract/missions';
import { boolean, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';

export const missions = pgTable(
  'missions',
  {
    id: createIdColumn(),
    clientId: text().unique('missions_client_id_unique'),
    countryCode: text().notNull(),
    cityNames: jsonb().$type<LocalizedNames>().notNull(),
    searchText: text().notNull(),
    type: text({ enum: MISSION_TYPES }).notNull(),
    address: text(),
    phone: text(),
    emergencyPhone: text(),
    email: text(),
    website: text(),
    hours: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    coordPrecision: text({ enum: COORD_PRECISIONS }).notNull().default('city-centre'),
    updatedAt: createTimeColumn(),
    checkedAt: createTimeColumn(),
    /** Set by any moderator write. Loading missions.csv skips these rows. */
    isModerated: boolean().notNull().default(false),
    /** The row stays as a tombstone, so that loading missions.csv does not insert it again. */
    isDeleted: boolean().notNull().default(false),
  },
  (table) => [index().on(table.countryCode, table.id)],
);

export type MissionRow = typeof missions.$inferSelect;
