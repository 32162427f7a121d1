import { z } from 'zod';
import { clientIdSchema, idSchema, localizedNamesSchema, pageQuerySchema } from './common';
import { MAX_AUDIO_SECONDS, MEDIA_FAILURE_CODES, mediaKeySchema, visualMediaSchema } from './media';
import { userSummarySchema } from './people';
import type { ServerEvent } from './socket-events';
import { soundSummarySchema } from './sounds';
import { createTextSchema } from './text';

export const MAX_POST_PHOTOS = 35;
export const MAX_CAPTION_LENGTH = 2200;
export const MAX_COMMENT_LENGTH = 500;

export const POST_KINDS = ['video', 'photos'] as const;
export const POST_STATUSES = ['processing', 'live', 'failed', 'removed'] as const;
export const POST_FAILURE_CODES = [...MEDIA_FAILURE_CODES, 'post_media_invalid'] as const;

export const FEED_NAMES = ['following', 'trending'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  status: z.enum(POST_STATUSES),
  failureCode: z.enum(POST_FAILURE_CODES).nullable(),
  /** The files' content decides the kind, so it is null until the post is live. */
  kind: z.enum(POST_KINDS).nullable(),
  mediaKeys: z.array(z.string()),
  media: z.array(visualMediaSchema),
  durationSec: z.number().nullable(),
  /** True for a video whose own audio track plays, because no added sound replaces it. */
  hasAudio: z.boolean(),
  caption: z.string(),
  soundId: z.string().nullable(),
  sound: soundSummarySchema.nullable(),
  soundStartSec: z.number(),
  groupId: z.string().nullable(),
  groupNames: localizedNamesSchema.nullable(),
  likeCount: z.number(),
  commentCount: z.number(),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  isAuthorFollowed: z.boolean(),
  canDelete: z.boolean(),
  shareUrl: z.string(),
  createdAt: z.string(),
});
export type Post = z.infer<typeof postSchema>;

export const createPostSchema = z.object({
  mediaKeys: z.array(mediaKeySchema).min(1).max(MAX_POST_PHOTOS),
  caption: createTextSchema({ max: MAX_CAPTION_LENGTH }).optional(),
  soundId: idSchema.nullish(),
  soundStartSec: z.number().min(0).max(MAX_AUDIO_SECONDS).optional(),
  /** Limits the audience to this group's members. */
  groupId: idSchema.nullish(),
  /** False keeps a public video's audio from becoming an original sound. */
  allowsOriginalSound: z.boolean().optional(),
  clientId: clientIdSchema.optional(),
});
export type CreatePostInput = z.infer<typeof createPostSchema>;

export type PostUpdate = Pick<Post, 'id' | 'status' | 'failureCode'>;

/** Sent to the author whenever the status changes. */
export const postUpdatedEvent: ServerEvent<PostUpdate> = { name: 'post:updated' };

export const postListQuerySchema = pageQuerySchema.extend({
  authorId: idSchema.optional(),
  groupId: idSchema.optional(),
  soundId: idSchema.optional(),
  tag: createTextSchema({ min: 1, max: 100 }).optional(),
  saved: z.stringbool().optional(),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;
export type PostFilter = Omit<PostListQuery, 'cursor' | 'limit'>;

export const tagSchema = z.object({ id: z.string(), name: z.string(), postCount: z.number() });
export type Tag = z.infer<typeof tagSchema>;

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  text: z.string(),
  createdAt: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;

export const createCommentSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_COMMENT_LENGTH }),
  clientId: clientIdSchema.optional(),
});
export type CreateCommentInput = z.infer<typeof createCommentSchema>;
