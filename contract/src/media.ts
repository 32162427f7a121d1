import { z } from 'zod';
import type { ServerEvent } from './socket-events';

export const MAX_UPLOAD_BYTES = 1024 ** 3;
export const MAX_VIDEO_SECONDS = 180;
export const MAX_AUDIO_SECONDS = 900;

export const MEDIA_KINDS = ['image', 'video', 'audio', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_STATUSES = ['uploading', 'processing', 'ready', 'failed', 'deleted'] as const;

export const MEDIA_FAILURE_CODES = [
  'media_unsupported',
  'media_too_large',
  'image_too_many_pixels',
  'video_too_long',
  'audio_too_long',
  'upload_expired',
  'processing_failed',
  'processing_timeout',
] as const;
export type MediaFailureCode = (typeof MEDIA_FAILURE_CODES)[number];

/** Failures of the server rather than of the file: processing the same upload again can succeed. */
export const RETRYABLE_FAILURE_CODES: MediaFailureCode[] = [
  'processing_failed',
  'processing_timeout',
];

export const mediaKeySchema = z.string().regex(/^[0-9a-f]{32}$/);
export const mediaParamsSchema = z.object({ key: mediaKeySchema });

export const mediaStatusSchema = z.object({
  key: z.string(),
  status: z.enum(MEDIA_STATUSES),
  failureCode: z.enum(MEDIA_FAILURE_CODES).nullable(),
});
export type MediaStatus = z.infer<typeof mediaStatusSchema>;

export const mediaUpdatedEvent: ServerEvent<MediaStatus> = { name: 'media:updated' };

/** A processed photo or video. For a video, `thumbnailUrl` is its poster. */
export const visualMediaSchema = z.object({
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.number(),
  height: z.number(),
  /** A base64 ThumbHash. */
  placeholder: z.string(),
});
export type VisualMedia = z.infer<typeof visualMediaSchema>;
