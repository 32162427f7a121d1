import { MEDIA_FAILURE_CODES, MEDIA_KINDS, MEDIA_STATUSES } from '@eloba/contract/media';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../../platform/columns';
import type { MediaParentType } from '../../platform/module';
import { users } from '../people/people.tables';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    // The row outlives the account until a job has deleted its files.
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    parentType: text().$type<MediaParentType>(),
    parentId: uuid(),
    status: text({ enum: MEDIA_STATUSES }).notNull(),
    statusChangedAt: createTimeColumn().notNull(),
    failureCode: text({ enum: MEDIA_FAILURE_CODES }),
    uploadBytes: bigint({ mode: 'number' }).notNull(),
    /** Counts against the owner's quota: the upload's size, then that of its processed files. */
    storedBytes: bigint({ mode: 'number' }).notNull(),
    fileSizes: jsonb().$type<Record<string, number>>().notNull().default({}),
    kind: text({ enum: MEDIA_KINDS }),
    width: integer(),
    height: integer(),
    placeholder: text(),
    durationSec: doublePrecision(),
    hasAudio: boolean().notNull().default(false),
    waveform: smallint().array(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.parentId),
    index('media_unsettled_index')
      .on(table.statusChangedAt)
      .where(sql`status <> 'ready' or parent_id is null`),
  ],
);

export type MediaRow = typeof media.$inferSelect;
