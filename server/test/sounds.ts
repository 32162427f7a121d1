import { stat } from 'node:fs/promises';
import type { Sound } from '@eloba/contract/sounds';
import { settleMedia } from '../src/modules/media/media.processing';
import { getOwnMedia, reserveUpload } from '../src/modules/media/media.service';
import { MEDIA_FILES, type TranscodeResult } from '../src/platform/transcoder/output';
import type { ServerContext } from '../src/platform/context';
import type { TestMember } from './members';

interface SoundOptions {
  title?: string;
  /** Makes it licensed music, for which `creator` must be a moderator. */
  artist?: string;
}

/** Stores the file at `filePath` as audio that is already processed, and returns its key. */
export async function storeProcessedAudio(
  context: ServerContext,
  ownerId: string,
  filePath: string,
  result: TranscodeResult,
) {
  const { name: fileName } = MEDIA_FILES.audio;
  const { size } = await stat(filePath);
  const key = await reserveUpload(context, ownerId, size);
  await context.storage.writeFile(key, fileName, filePath);
  const row = await getOwnMedia(context, ownerId, key);
  await settleMedia(context, row, { ...result, status: 'ready', fileSizes: { [fileName]: size } });
  return key;
}

/** Returns a live two-second sound. It needs no ffmpeg, and its file is not playable. */
export async function publishSound(
  { context }: { context: ServerContext },
  creator: TestMember,
  { title = 'Sarı gəlin', artist }: SoundOptions = {},
): Promise<Sound> {
  const audioKey = await storeProcessedAudio(context, creator.id, import.meta.filename, {
    kind: 'audio',
    durationSec: 2,
  });
  return creator.post(artist ? '/moderation/sounds' : '/sounds', { title, artist, audioKey });
}
