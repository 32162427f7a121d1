import { LANGUAGES } from '@eloba/contract/common';
import { NOTIFICATION_CATEGORIES } from '@eloba/contract/notifications';
import { ROLES } from '@eloba/contract/people';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSearchIndex, createTimeColumn } from '../../platform/columns';
import { groups } from '../groups/cities.tables';

export const NAME_KEY_LENGTH = 64;

// The C collation keeps the keys with a common prefix together, whatever the database's locale.
function buildNameKey(expression: string) {
  return sql<string>`${sql.raw(`(left(${expression}, ${NAME_KEY_LENGTH}) collate "C")`)}`;
}

/** Indexed sort keys of a `users` or `memberships` row, short enough for a cursor. */
export const FULL_NAME_KEY = buildNameKey('search_text');
export const LAST_NAME_KEY = buildNameKey("split_part(search_text, ' ', -1)");

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    authSubject: text().notNull().unique('users_auth_subject_unique'),
    displayName: text().notNull().default(''),
    searchText: text().notNull().default(''),
    avatarKey: text(),
    bio: text().notNull().default(''),
    homeCityId: uuid().references(() => groups.id),
    countryCode: text(),
    role: text({ enum: ROLES }).notNull().default('member'),
    skills: text().array().notNull().default([]),
    cvUrl: text(),
    cvKey: text(),
    isCvPublic: boolean().notNull().default(false),
    language: text({ enum: LANGUAGES }).notNull().default('az'),
    showsPresence: boolean().notNull().default(true),
    showsCity: boolean().notNull().default(true),
    mutedCategories: text({ enum: NOTIFICATION_CATEGORIES }).array().notNull().default([]),
    followerCount: integer().notNull().default(0),
    followingCount: integer().notNull().default(0),
    banned: boolean().notNull().default(false),
    banReason: text(),
    isOnboarded: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`display_name <> '' and home_city_id is not null and country_code is not null`,
      ),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    index().on(table.homeCityId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index('users_full_name_index').on(FULL_NAME_KEY, table.id),
    index('users_last_name_index').on(LAST_NAME_KEY, table.id),
    index('users_moderators_index')
      .on(table.id)
      .where(sql`role = 'moderator'`),
    index('users_banned_index')
      .on(table.createdAt, table.id)
      .where(sql`banned`),
    index('users_banned_id_index')
      .on(table.id)
      .where(sql`banned`),
    createSearchIndex('users_search_index', table.searchText),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** A required reference to a user. The row is deleted with the account. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const follows = pgTable(
  'follows',
  {
    followerId: createUserIdColumn(),
    followeeId: createUserIdColumn(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.createdAt, table.followerId),
    index().on(table.followerId, table.createdAt, table.followeeId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: createUserIdColumn(),
    blockedId: createUserIdColumn(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
    index().on(table.blockerId, table.createdAt, table.blockedId),
  ],
);
