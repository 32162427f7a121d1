import { REPORT_CATEGORIES, REPORT_STATES, REPORT_TARGET_TYPES } from '@eloba/contract/reports';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { users } from '../people/people.tables';

/** The reports about one target that a single decision closes. A later report opens a new case. */
export const reportCases = pgTable(
  'report_cases',
  {
    id: createIdColumn(),
    targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    // The snapshots are the owner's content, so they are deleted with the account.
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: REPORT_STATES }).notNull().default('open'),
    reportCount: integer().notNull().default(1),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('report_cases_open_target_index')
      .on(table.targetType, table.targetId)
      .where(sql`state = 'open'`),
    index('report_cases_queue_index')
      .on(table.createdAt, table.id)
      .where(sql`state = 'open'`),
    index().on(table.ownerId),
  ],
);

export type ReportCaseRow = typeof reportCases.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    caseId: uuid()
      .notNull()
      .references(() => reportCases.id, { onDelete: 'cascade' }),
    // A report still needs a decision after its author deletes their account.
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text(),
    category: text({ enum: REPORT_CATEGORIES }).notNull(),
    reason: text().notNull(),
    snapshotText: text().notNull(),
    snapshotMediaKeys: text().array().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.reporterId, table.caseId),
    index().on(table.caseId, table.createdAt, table.id),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
