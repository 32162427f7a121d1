import { HELP_CATEGORIES, HELP_STATUSES, HELP_URGENCIES } from '@eloba/contract/help';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { groups } from '../groups/cities.tables';
import { createUserIdColumn } from '../people/people.tables';

export const helpRequests = pgTable(
  'help_requests',
  {
    id: createIdColumn(),
    authorId: createUserIdColumn(),
    clientId: text(),
    category: text({ enum: HELP_CATEGORIES }).notNull(),
    urgency: text({ enum: HELP_URGENCIES }).notNull(),
    urgencyRank: integer()
      .notNull()
      .generatedAlwaysAs(sql`case urgency when 'critical' then 2 when 'high' then 1 else 0 end`),
    cityId: uuid()
      .notNull()
      .references(() => groups.id),
    lat: doublePrecision(),
    lng: doublePrecision(),
    text: text().notNull(),
    contactPref: text(),
    /** A `deleted` row has no content, and stays only while it counts towards the daily limit. */
    status: text({ enum: [...HELP_STATUSES, 'deleted'] })
      .notNull()
      .default('open'),
    isAlertQueued: boolean().notNull().default(false),
    isExpiryWarningSent: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
    expiresAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.clientId),
    index().on(table.authorId, table.createdAt, table.id),
    index('help_requests_nearby_index')
      .on(table.cityId, table.urgencyRank, table.createdAt, table.id)
      .where(sql`status = 'open'`),
    index().on(table.status, table.expiresAt),
  ],
);

export type HelpRequestRow = typeof helpRequests.$inferSelect;

function createRequestIdColumn() {
  return uuid()
    .notNull()
    .references(() => helpRequests.id, { onDelete: 'cascade' });
}

export const helpOffers = pgTable(
  'help_offers',
  {
    id: createIdColumn(),
    requestId: createRequestIdColumn(),
    helperId: createUserIdColumn(),
    threadId: uuid().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.helperId, table.requestId),
    index().on(table.requestId, table.createdAt, table.id),
  ],
);

export const helpViews = pgTable(
  'help_views',
  { requestId: createRequestIdColumn(), viewerId: createUserIdColumn() },
  (table) => [
    primaryKey({ columns: [table.requestId, table.viewerId] }),
    index().on(table.viewerId),
  ],
);
