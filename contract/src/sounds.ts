import { z } from 'zod';
import { clientIdSchema } from './common';
import { MEDIA_FAILURE_CODES, mediaKeySchema } from './media';
import { createTextSchema } from './text';

export const MAX_SOUND_TEXT_LENGTH = 80;

export const SOUND_STATUSES = ['processing', 'live', 'failed', 'removed'] as const;
export const SOUND_FAILURE_CODES = [...MEDIA_FAILURE_CODES, 'media_wrong_kind'] as const;

/** The part of a sound that a post embeds. */
export const soundSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  /** For an original sound, the current name of the member who made it. */
  artist: z.string(),
  /** False for licensed music. */
  isOriginal: z.boolean(),
  /** The video whose audio this is. */
  sourcePostId: z.string().nullable(),
  audioUrl: z.string(),
  durationSec: z.number(),
});
export type SoundSummary = z.infer<typeof soundSummarySchema>;

export const soundSchema = soundSummarySchema.extend({
  ownerId: z.string().nullable(),
  audioKey: z.string(),
  useCount: z.number(),
  isSaved: z.boolean(),
  /** Peak levels from 0 to 100. */
  waveform: z.array(z.number()),
  status: z.enum(SOUND_STATUSES),
  failureCode: z.enum(SOUND_FAILURE_CODES).nullable(),
});
export type Sound = z.infer<typeof soundSchema>;

const soundTextSchema = createTextSchema({ min: 1, max: MAX_SOUND_TEXT_LENGTH });

export const createSoundSchema = z.object({
  title: soundTextSchema,
  audioKey: mediaKeySchema,
  clientId: clientIdSchema.optional(),
});
export type CreateSoundInput = z.infer<typeof createSoundSchema>;

export const createLicensedSoundSchema = createSoundSchema.extend({ artist: soundTextSchema });
export type CreateLicensedSoundInput = z.infer<typeof createLicensedSoundSchema>;
