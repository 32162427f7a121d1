import { CALL_MODES, CALL_OUTCOMES } from '@eloba/contract/calls';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { threads } from '../chats/chats.tables';
import { createUserIdColumn, users } from '../people/people.tables';

/** A call and its participants change only while the row of its thread is locked. */
export const calls = pgTable(
  'calls',
  {
    id: createIdColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    callerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    meetingId: uuid().notNull().defaultRandom().unique('calls_meeting_id_unique'),
    mode: text({ enum: CALL_MODES }).notNull(),
    startedAt: createTimeColumn().notNull(),
    answeredAt: createTimeColumn(),
    endedAt: createTimeColumn(),
    outcome: text({ enum: CALL_OUTCOMES }),
  },
  (table) => [
    uniqueIndex('calls_ongoing_index')
      .on(table.threadId)
      .where(sql`ended_at is null`),
    index().on(table.threadId),
    index().on(table.callerId),
  ],
);

export type CallRow = typeof calls.$inferSelect;

/** The members who are in a call or are rung for one. A member with a row here is busy. */
export const callParticipants = pgTable(
  'call_participants',
  {
    userId: createUserIdColumn().primaryKey(),
    meetingId: uuid()
      .notNull()
      .references(() => calls.meetingId, { onDelete: 'cascade' }),
    /** The device that joined. Null while the member is rung. */
    clientId: text(),
    joinOrder: integer().notNull().default(0),
    isMuted: boolean().notNull().default(false),
    isCameraOn: boolean().notNull().default(false),
    /** The end of the ring, or of a lease that is renewed while the device's socket is open. */
    expiresAt: createTimeColumn().notNull(),
  },
  (table) => [index().on(table.meetingId)],
);
