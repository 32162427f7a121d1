import { CURRENCIES } from '@eloba/contract/common';
import {
  CLOSED_REASONS,
  CONDITIONS,
  EMPLOYMENT_TYPES,
  LISTING_KINDS,
  type ListingCategory,
  PRICE_PERIODS,
  type ScamSign,
} from '@eloba/contract/listings';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSearchIndex, createTimeColumn } from '../../platform/columns';
import { groups } from '../groups/cities.tables';
import type { VisualMediaFields } from '../media/media.urls';
import { createUserIdColumn } from '../people/people.tables';

const IS_BROWSABLE = sql`review_status = 'live' and closed_reason is null`;

const createAmountColumn = () => numeric({ precision: 15, scale: 2, mode: 'number' });

/**
 * The API's `status` is derived from two columns: `reviewStatus`, which moderation controls, and
 * `closedReason`, which the poster controls. Closing and relisting therefore cannot clear a hold.
 */
export const listings = pgTable(
  'listings',
  {
    id: createIdColumn(),
    posterId: createUserIdColumn(),
    clientId: text(),
    kind: text({ enum: LISTING_KINDS }).notNull(),
    category: text().$type<ListingCategory>().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    searchText: text().notNull(),
    cityId: uuid()
      .notNull()
      .references(() => groups.id),
    price: createAmountColumn(),
    currency: text({ enum: CURRENCIES }).notNull(),
    pricePeriod: text({ enum: PRICE_PERIODS }),
    businessName: text(),
    employmentType: text({ enum: EMPLOYMENT_TYPES }),
    isRemote: boolean(),
    rooms: integer(),
    deposit: createAmountColumn(),
    availableFrom: text(),
    allowsRegistration: boolean(),
    condition: text({ enum: CONDITIONS }),
    photos: jsonb().$type<VisualMediaFields[]>().notNull().default([]),
    scamSigns: jsonb().$type<ScamSign[]>().notNull().default([]),
    revision: integer().notNull().default(1),
    reviewStatus: text({ enum: ['pending', 'live', 'rejected'] }).notNull(),
    rejectReason: text(),
    /** The revision that was live when reports hid the listing. Null without a hold. */
    heldRevision: integer(),
    /** Set while the listing awaits a moderator: it is pending, or live with a scam sign. */
    queuedAt: createTimeColumn(),
    closedReason: text({ enum: CLOSED_REASONS }),
    createdAt: createTimeColumn().notNull(),
    publishedAt: createTimeColumn(),
    expiresAt: createTimeColumn(),
  },
  (table) => [
    uniqueIndex().on(table.posterId, table.clientId),
    index().on(table.posterId, table.createdAt, table.id),
    index('listings_browse_index').on(table.publishedAt, table.id).where(IS_BROWSABLE),
    index('listings_kind_index').on(table.kind, table.publishedAt, table.id).where(IS_BROWSABLE),
    index('listings_city_index')
      .on(table.cityId, table.kind, table.publishedAt, table.id)
      .where(IS_BROWSABLE),
    index('listings_category_index')
      .on(table.category, table.publishedAt, table.id)
      .where(IS_BROWSABLE),
    index('listings_poster_index')
      .on(table.posterId, table.publishedAt, table.id)
      .where(IS_BROWSABLE),
    index('listings_price_index').on(table.kind, table.currency, table.price).where(IS_BROWSABLE),
    createSearchIndex('listings_search_index', table.searchText).where(IS_BROWSABLE),
    index('listings_queue_index')
      .on(table.queuedAt, table.id)
      .where(sql`queued_at is not null and closed_reason is null`),
    index('listings_expiry_index')
      .on(table.expiresAt)
      .where(sql`closed_reason is null`),
  ],
);

export type ListingRow = typeof listings.$inferSelect;

function createListingIdColumn() {
  return uuid()
    .notNull()
    .references(() => listings.id, { onDelete: 'cascade' });
}

/** One row per use of the daily limit. It outlives the listing, so deleted listings count. */
export const listingQuotaEntries = pgTable(
  'listing_quota_entries',
  {
    id: createIdColumn(),
    posterId: createUserIdColumn(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [index().on(table.posterId, table.createdAt)],
);

export const savedListings = pgTable(
  'saved_listings',
  {
    listingId: createListingIdColumn(),
    userId: createUserIdColumn(),
    savedAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listingId, table.userId] }),
    index().on(table.userId, table.savedAt, table.listingId),
  ],
);

export const applications = pgTable(
  'applications',
  {
    id: createIdColumn(),
    listingId: createListingIdColumn(),
    applicantId: createUserIdColumn(),
    clientId: text(),
    /** The title at the time of applying. A later edit stays hidden until it is approved. */
    jobTitle: text().notNull(),
    note: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.listingId, table.applicantId),
    index().on(table.listingId, table.createdAt, table.id),
    index().on(table.applicantId, table.createdAt, table.id),
  ],
);
