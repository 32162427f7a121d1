import type { Language } from '@eloba/contract/common';
import { NOTIFICATION_CATEGORIES } from '@eloba/contract/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { sessions } from '../auth/auth.tables';
import { groups } from '../groups/cities.tables';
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
  (table) => [index().on(table.actorId), index().on(table.targetId), index().on(table.createdAt)],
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
    index('inbox_entries_unread_index')
      .on(table.userId)
      .where(sql`not is_read`),
  ],
);

/** One token per signed-in device. Ending the session deletes it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull().unique('push_tokens_token_unique'),
    userId: createUserIdColumn(),
    cityId: uuid().references(() => groups.id),
  },
  (table) => [index().on(table.userId), index().on(table.cityId)],
);
