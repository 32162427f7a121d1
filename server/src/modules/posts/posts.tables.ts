import { POST_FAILURE_CODES, POST_KINDS, POST_STATUSES } from '@eloba/contract/posts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSearchIndex, createTimeColumn } from '../../platform/columns';
import { groups } from '../groups/cities.tables';
import type { VisualMediaFields } from '../media/media.urls';
import { createUserIdColumn } from '../people/people.tables';
import { sounds } from '../sounds/sounds.tables';

const IS_LIVE = sql`status = 'live'`;
const IS_LIVE_AND_PUBLIC = sql`status = 'live' and group_id is null`;

export const posts = pgTable(
  'posts',
  {
    id: createIdColumn(),
    authorId: createUserIdColumn(),
    clientId: text(),
    status: text({ enum: POST_STATUSES }).notNull(),
    failureCode: text({ enum: POST_FAILURE_CODES }),
    kind: text({ enum: POST_KINDS }),
    mediaKeys: text().array().notNull(),
    media: jsonb().$type<VisualMediaFields[]>().notNull().default([]),
    durationSec: integer(),
    hasAudio: boolean().notNull().default(false),
    caption: text().notNull().default(''),
    soundId: uuid().references(() => sounds.id, { onDelete: 'set null' }),
    soundStartSec: doublePrecision().notNull().default(0),
    allowsOriginalSound: boolean().notNull().default(true),
    groupId: uuid().references(() => groups.id),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    /** Distinct members, other than the author, with a like or a comment on the post. */
    engagerCount: integer().notNull().default(0),
    /**
     * The logarithm of (1 + engagerCount) with a half-life of 12 hours, plus a term that is equal
     * for all posts. The order therefore needs no update as time passes.
     */
    trendScore: doublePrecision()
      .notNull()
      .generatedAlwaysAs(
        sql`ln(1 + engager_count) / ln(2) + date_part('epoch', created_at at time zone 'UTC') / (12 * 3600)`,
      ),
    /** Reset when the post goes live, so that a slow upload still enters the feeds at the top. */
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('posts_client_id_index').on(table.authorId, table.clientId),
    index('posts_newest_index')
      .on(table.createdAt, table.id, table.authorId)
      .where(IS_LIVE_AND_PUBLIC),
    index('posts_author_index')
      .on(table.authorId, table.createdAt, table.id, table.groupId)
      .where(IS_LIVE),
    index('posts_group_index')
      .on(table.groupId, table.createdAt, table.id, table.authorId)
      .where(sql`status = 'live' and group_id is not null`),
    index('posts_sound_index')
      .on(table.soundId, table.createdAt, table.id)
      .where(sql`sound_id is not null`),
    index('posts_trending_index').on(table.trendScore, table.id).where(IS_LIVE_AND_PUBLIC),
    index('posts_failed_index')
      .on(table.createdAt)
      .where(sql`status = 'failed'`),
  ],
);

export type PostRow = typeof posts.$inferSelect;

function createPostIdColumn() {
  return uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });
}

function createReactionTable<Name extends string>(name: Name) {
  return pgTable(
    name,
    {
      postId: createPostIdColumn(),
      userId: createUserIdColumn(),
      createdAt: createTimeColumn().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.postId, table.userId] }),
      index().on(table.userId, table.createdAt, table.postId),
    ],
  );
}

export const postLikes = createReactionTable('post_likes');
export const savedPosts = createReactionTable('saved_posts');

export const comments = pgTable(
  'comments',
  {
    id: createIdColumn(),
    postId: createPostIdColumn(),
    authorId: createUserIdColumn(),
    clientId: text(),
    text: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('comments_client_id_index').on(table.authorId, table.postId, table.clientId),
    index().on(table.postId, table.createdAt, table.id),
  ],
);

export type CommentRow = typeof comments.$inferSelect;

/** The tags of the live posts of members who are not banned. `createdAt` is the post's. */
export const postTags = pgTable(
  'post_tags',
  {
    postId: createPostIdColumn(),
    tagKey: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.tagKey] }),
    index().on(table.tagKey, table.createdAt, table.postId),
  ],
);

/** The searchable tags. Only public posts add to them. */
export const tags = pgTable(
  'tags',
  {
    key: text().primaryKey(),
    name: text().notNull(),
    searchText: text().notNull(),
    postCount: integer().notNull(),
  },
  (table) => [
    index().on(table.postCount, table.key),
    createSearchIndex('tags_search_index', table.searchText),
  ],
);

/** The ranking behind a first page of Trending, from which its later pages are read. */
export const trendingSnapshots = pgTable('trending_snapshots', {
  /** A hash of `postIds`, so that members who open the same ranking share one row. */
  digest: text().primaryKey(),
  postIds: uuid().array().notNull(),
  createdAt: createTimeColumn().notNull(),
});
