import { AUDIT_ACTIONS, AUDIT_TARGET_TYPES } from '@eloba/contract/moderation';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { users } from '../people/people.tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    targetType: text({ enum: AUDIT_TARGET_TYPES }).notNull(),
    /** Null for a rate, and for an account that is now deleted. */
    targetId: uuid(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    excerpt: text().notNull().default(''),
    reason: text().notNull().default(''),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.moderatorId),
    index().on(table.ownerId),
  ],
);
