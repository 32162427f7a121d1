import { createLicensedSoundSchema } from '@eloba/contract/sounds';
import { localFileSchema } from './photo.schema';

/** `artist` is present only for licensed music. */
export const soundFormSchema = createLicensedSoundSchema
  .pick({ title: true, artist: true })
  .partial({ artist: true })
  .extend({
    file: localFileSchema.nullable().refine(Boolean, 'sound_audio_required').pipe(localFileSchema),
  });
