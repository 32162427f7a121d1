import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findOrCreateAccount } from '@eloba/server/modules/people/people.account';
import { createSound } from '@eloba/server/modules/sounds/sounds.service';
import type { ServerContext } from '@eloba/server/platform/context';
import { runInWorkDirectory } from '@eloba/server/platform/temporary-files';
import { computeWaveform } from '@eloba/server/platform/transcoder/audio';
import { isFfmpegInstalled } from '@eloba/server/platform/transcoder/ffmpeg';
import { MEDIA_FILES } from '@eloba/server/platform/transcoder/output';
import { transcodeFile } from '@eloba/server/platform/transcoder/transcode-file';
import { storeProcessedAudio } from '@eloba/server/test/sounds';
import { TEST_ACCOUNTS } from '../server/test-accounts';
import { encodeWav, SAMPLE_RATE, synthesizeTune, type Tune } from './synthesizer';

const TUNES: (Tune & { title: string; artist: string })[] = [
  {
    title: 'Xəzər küləyi',
    artist: 'Buta Trio',
    tonicHz: 293.66,
    scale: [0, 2, 3, 5, 7, 8, 10, 12],
    stepSec: 0.24,
    melody: '0-24-4 543-2- 1-23-1 210--- 4-67-6 546-4- 3-4231 0----- 2-45-4 3-21-2 432121 0-----',
    bass: '036003600360',
  },
  {
    title: 'Novruz səhəri',
    artist: 'Səməni Ansamblı',
    tonicHz: 329.63,
    scale: [0, 2, 4, 5, 7, 9, 10, 12],
    stepSec: 0.17,
    melody: '024444 5-43-2 133332 3-21-0 024777 6-54-5 432321 0-40-- 7-7654 5-5432 343212 0-----',
    bass: '033403400340',
  },
  {
    title: 'İçərişəhər axşamı',
    artist: 'Buta Trio',
    tonicHz: 246.94,
    scale: [0, 1, 4, 5, 7, 8, 10, 12],
    stepSec: 0.3,
    melody: '4--543 2-34-- 3--432 1-10-- 4-56-7 654--- 543231 0-----',
    bass: '00300330',
  },
];

/** Stores `samples` as processed audio. Without ffmpeg it stays WAV, which a browser detects. */
function storeAudio(context: ServerContext, ownerId: string, samples: Int16Array) {
  return runInWorkDirectory(async (directory) => {
    const wavPath = path.join(directory, 'tune.wav');
    const audioPath = path.join(directory, MEDIA_FILES.audio.name);
    await writeFile(wavPath, encodeWav(samples));

    if (isFfmpegInstalled()) {
      const result = await transcodeFile(wavPath, directory);
      return storeProcessedAudio(context, ownerId, audioPath, result);
    }
    await rename(wavPath, audioPath);
    return storeProcessedAudio(context, ownerId, audioPath, {
      kind: 'audio',
      durationSec: samples.length / SAMPLE_RATE,
      waveform: computeWaveform(samples),
    });
  });
}

/** Adds the tunes as licensed music. One that a moderator has withdrawn stays withdrawn. */
export async function loadSampleSounds(context: ServerContext): Promise<void> {
  const { id } = await findOrCreateAccount(context, TEST_ACCOUNTS.moderator.address);
  for (const { title, artist, ...tune } of TUNES) {
    const { rowCount } = await context.pool.query('select from sounds where title = $1', [title]);
    if (rowCount) continue;
    const audioKey = await storeAudio(context, id, synthesizeTune(tune));
    await createSound(context, { id, role: 'moderator' }, { title, artist, audioKey });
  }
}
