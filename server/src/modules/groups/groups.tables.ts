import { GROUP_ROLES } from '@eloba/contract/groups';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createSearchIndex, createTimeColumn } from '../../platform/columns';
import { createUserIdColumn, FULL_NAME_KEY, LAST_NAME_KEY } from '../people/people.tables';
import { groups } from './cities.tables';

export const memberships = pgTable(
  'memberships',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    userId: createUserIdColumn(),
    role: text({ enum: GROUP_ROLES }).notNull().default('member'),
    isHidden: boolean().notNull().default(false),
    /** A copy of `users.searchText`, so that a search reads the matches of one group only. */
    searchText: text().notNull().default(''),
    joinedAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.groupId),
    index().on(table.groupId, table.joinedAt, table.userId),
    index('memberships_admins_index')
      .on(table.groupId, table.joinedAt, table.userId)
      .where(sql`role = 'admin'`),
    index('memberships_full_name_index').on(table.groupId, FULL_NAME_KEY, table.userId),
    index('memberships_last_name_index').on(table.groupId, LAST_NAME_KEY, table.userId),
    createSearchIndex('memberships_search_index', table.searchText),
  ],
);
