import { GROUP_ROLES } from '@eloba/contract/groups';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../../platform/columns';
import { createUserIdColumn } from '../people/people.tables';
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
    joinedAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.groupId),
    index().on(table.groupId, table.joinedAt, table.userId),
    index('memberships_admins_index')
      .on(table.groupId, table.joinedAt, table.userId)
      .where(sql`role = 'admin'`),
  ],
);
