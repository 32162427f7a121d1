import { THREAD_KINDS, THREAD_ROLES } from '@eloba/contract/chats';
import { type CallLine, MESSAGE_TYPES, type VoiceNote } from '@eloba/contract/messages';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../platform/columns';
import { media } from '../media/media.tables';
import type { VisualMediaFields } from '../media/media.urls';
import { createUserIdColumn, users } from '../people/people.tables';

/** Every change of a thread's messages or members updates its row, which orders those changes. */
export const threads = pgTable(
  'threads',
  {
    id: createIdColumn(),
    kind: text({ enum: THREAD_KINDS }).notNull(),
    /** The two member ids of a direct thread, sorted. */
    directKey: text().unique('threads_direct_key_unique'),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text(),
    /** False while a direct thread is its creator's request to a stranger. */
    isAccepted: boolean().notNull().default(true),
    name: text().notNull().default(''),
    searchText: text().notNull().default(''),
    photoKey: text().references(() => media.key, { onDelete: 'set null' }),
    memberCount: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    lastDeletionSeq: integer().notNull().default(0),
    lastMessageAt: createTimeColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.creatorId, table.clientId), index().on(table.photoKey)],
);

export type ThreadRow = typeof threads.$inferSelect;

function createThreadIdColumn() {
  return uuid()
    .notNull()
    .references(() => threads.id, { onDelete: 'cascade' });
}

export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: createThreadIdColumn(),
    userId: createUserIdColumn(),
    role: text({ enum: THREAD_ROLES }).notNull().default('member'),
    readSeq: integer().notNull(),
    isMuted: boolean().notNull(),
    joinedAt: createTimeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);

export interface MessageDetails {
  image?: VisualMediaFields;
  voice?: Omit<VoiceNote, 'url'>;
  call?: CallLine;
}

/** A deleted message keeps an emptied row, so that `seq` has no gaps. */
export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    threadId: createThreadIdColumn(),
    seq: integer().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    type: text({ enum: MESSAGE_TYPES }).notNull(),
    body: text().notNull(),
    details: jsonb().$type<MessageDetails>(),
    replyToSeq: integer(),
    /** The thread's `lastDeletionSeq` at the deletion, by which devices catch up on it. */
    deletionSeq: integer(),
    sentAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.seq),
    uniqueIndex().on(table.senderId, table.threadId, table.clientId),
    index()
      .on(table.threadId, table.deletionSeq)
      .where(sql`deletion_seq is not null`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

/** One row per member and API process. The process renews `seenAt` while it holds their socket. */
export const presences = pgTable(
  'presences',
  {
    userId: createUserIdColumn(),
    processId: uuid().notNull(),
    isOnline: boolean().notNull(),
    seenAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.processId] }),
    index()
      .on(table.processId)
      .where(sql`is_online`),
  ],
);
