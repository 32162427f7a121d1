import type { Language } from '@eloba/contract/common';
import { NOTIFICATION_CATEGORIES } from '@eloba/contract/notifications';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { createUserIdColumn, users } from '../people/people.tables';

export type NotificationTexts = Record<Language, { title: string; body: string }>;

/** The content, stored once in every language however many members receive it. */
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    category: text({ enum: NOTIFICATION_CATEGORIES }).notNull(),
    kind: text().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    targetId: uuid(),
    path: text().notNull(),
    texts: jsonb().$type<NotificationTexts>().notNull(),
    deduplicationKey: text().unique('notifications_deduplication_key_unique'),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [index().on(table.actorId), index().on(table.targetId)],
);

export const inboxEntries = pgTable(
  'inbox_entries',
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    userId: createUserIdColumn(),
    isRead: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.userId] }),
    index().on(table.userId, table.createdAt, table.notificationId),
  ],
);
