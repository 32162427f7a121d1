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
    role: text({ enum: ['member', 'admin'] })
      .notNull()
      .default('member'),
    isHidden: boolean().notNull().default(false),
    joinedAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.groupId),
  ],
);
