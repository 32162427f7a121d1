import { SOUND_FAILURE_CODES, SOUND_STATUSES } from '@eloba/contract/sounds';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSearchIndex, createTimeColumn } from '../../platform/columns';
import { createUserIdColumn, users } from '../people/people.tables';

export const sounds = pgTable(
  'sounds',
  {
    id: createIdColumn(),
    /** Null for licensed music, which outlives the moderator who added it. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    /** Null for an original sound, whose artist is its owner. */
    artist: text(),
    searchText: text().notNull().default(''),
    sourcePostId: uuid().unique('sounds_source_post_id_unique'),
    audioKey: text().notNull(),
    idempotencyKey: text().unique('sounds_idempotency_key_unique'),
    durationSec: integer().notNull().default(0),
    waveform: smallint().array().notNull().default([]),
    useCount: integer().notNull().default(0),
    trendScore: doublePrecision().notNull().default(0),
    status: text({ enum: SOUND_STATUSES }).notNull(),
    failureCode: text({ enum: SOUND_FAILURE_CODES }),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('sounds_trending_index')
      .on(table.trendScore, table.createdAt, table.id)
      .where(sql`status = 'live'`),
    index('sounds_licensed_index')
      .on(table.createdAt, table.id)
      .where(sql`owner_id is null`),
    createSearchIndex('sounds_search_index', table.searchText),
  ],
);

export type SoundRow = typeof sounds.$inferSelect;

function createSoundIdColumn() {
  return uuid()
    .notNull()
    .references(() => sounds.id, { onDelete: 'cascade' });
}

export const savedSounds = pgTable(
  'saved_sounds',
  {
    userId: createUserIdColumn(),
    soundId: createSoundIdColumn(),
    savedAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.soundId, table.userId] }),
    index().on(table.userId, table.savedAt, table.soundId),
  ],
);

/** One row per live post that `useCount` includes, so that counting a post twice has no effect. */
export const soundUses = pgTable(
  'sound_uses',
  {
    postId: uuid().primaryKey(),
    soundId: createSoundIdColumn(),
    authorId: createUserIdColumn(),
    isPublic: boolean().notNull(),
    usedAt: createTimeColumn().notNull(),
  },
  (table) => [index().on(table.soundId, table.usedAt), index().on(table.authorId)],
);
