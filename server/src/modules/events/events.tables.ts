import { EVENT_KINDS, EVENT_STATUSES, RSVP_STATES } from '@eloba/contract/events';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { groups } from '../groups/cities.tables';
import { createUserIdColumn } from '../people/people.tables';

export const events = pgTable(
  'events',
  {
    id: createIdColumn(),
    clientId: text(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    organizerId: createUserIdColumn(),
    title: text().notNull(),
    kind: text({ enum: EVENT_KINDS }).notNull().default('meetup'),
    description: text().notNull().default(''),
    status: text({ enum: EVENT_STATUSES }).notNull().default('scheduled'),
    startsAt: createTimeColumn().notNull(),
    endsAt: createTimeColumn(),
    tz: text().notNull(),
    venue: text().notNull(),
    capacity: integer(),
    goingCount: integer().notNull().default(0),
    waitlistCount: integer().notNull().default(0),
    /** Null once the reminder is sent, or when the start was set less than a day ahead. */
    remindsAt: createTimeColumn(),
    /** The iCalendar SEQUENCE, by which a calendar replaces its copy of the event. */
    revision: integer().notNull().default(0),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    index().on(table.groupId, table.startsAt, table.id),
    index().on(table.organizerId, table.startsAt, table.id),
    uniqueIndex().on(table.organizerId, table.clientId),
    index('events_reminder_index')
      .on(table.remindsAt)
      .where(sql`reminds_at is not null`),
    check('events_capacity_check', sql`going_count <= capacity`),
  ],
);

export type EventRow = typeof events.$inferSelect;

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: createUserIdColumn(),
    state: text({ enum: RSVP_STATES }).notNull(),
    /** The order of arrival. `createdAt` can tie, and differs between the clocks of processes. */
    sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index().on(table.eventId, table.state, table.sequence),
  ],
);
