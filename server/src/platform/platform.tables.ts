import { bigserial, customType, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { createTimeColumn } from './columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: createTimeColumn().notNull(),
});

/** The layout is fixed by @socket.io/postgres-adapter, which stores large events here. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
