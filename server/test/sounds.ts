import type { Sound } from '@eloba/contract/sounds';
import type { ApiClient } from './api-client';
import { createAudio } from './media-files';
import type { TestServer } from './test-server';
import { uploadProcessedMedia } from './uploads';

interface SoundOptions {
  title?: string;
  /** Makes it licensed music, for which `creator` must be a moderator. */
  artist?: string;
  durationSec?: number;
}

/** Uploads a tone and returns the live sound. Needs ffmpeg. */
export async function publishSound(
  server: Pick<TestServer, 'runQueuedJobs'>,
  creator: ApiClient,
  { title = 'Sarı gəlin', artist, durationSec = 2 }: SoundOptions = {},
): Promise<Sound> {
  const audio = await createAudio({ durationSec, extension: 'wav' });
  const audioKey = await uploadProcessedMedia(server, creator, audio);
  return creator.post(artist ? '/moderation/sounds' : '/sounds', { title, artist, audioKey });
}
