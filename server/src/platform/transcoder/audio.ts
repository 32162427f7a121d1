import path from 'node:path';
import { MAX_AUDIO_SECONDS } from '@eloba/contract/media';
import { CLEAN_MP4_OPTIONS, type MediaProbe, type MediaStream, runFfmpeg } from './ffmpeg';
import { MEDIA_FILES, MediaRejectedError, type TranscodeResult } from './output';

export const TARGET_LOUDNESS_LUFS = -16;
// Keeps the noise of a near-silent recording from being amplified to full level.
const MAX_GAIN_DB = 30;
const ANALYSIS_SAMPLE_RATE = 4000;
const WAVEFORM_BAR_COUNT = 40;

function assertAudioDuration(durationSec = 0): void {
  if (Math.round(durationSec) > MAX_AUDIO_SECONDS) throw new MediaRejectedError('audio_too_long');
}

/** Returns the peak of each bar, from 0 to 100. */
export function computeWaveform(samples: Int8Array | Int16Array): number[] {
  const peaks = new Array<number>(WAVEFORM_BAR_COUNT).fill(0);
  samples.forEach((sample, index) => {
    const barIndex = Math.floor((index / samples.length) * WAVEFORM_BAR_COUNT);
    peaks[barIndex] = Math.max(peaks[barIndex] ?? 0, Math.abs(sample));
  });
  const highestPeak = Math.max(1, ...peaks);
  return peaks.map((peak) => Math.round((peak / highestPeak) * 100));
}

/** Returns the EBU R 128 integrated loudness in LUFS. */
async function measureLoudness(inputPath: string, streamOptions: string[]): Promise<number> {
  const filter = 'ebur128=metadata=1,ametadata=mode=print:key=lavfi.r128.I:file=-';
  const report = await runFfmpeg(inputPath, [...streamOptions, '-af', filter, '-f', 'null', '-']);
  const lastReading = report.toString().match(/lavfi\.r128\.I=(-?[\d.]+)\s*$/)?.[1];
  return lastReading === undefined ? TARGET_LOUDNESS_LUFS : Number(lastReading);
}

/** Returns the options that encode `stream` as levelled AAC. A constant gain keeps its dynamics. */
export async function buildAudioOptions(
  inputPath: string,
  stream: MediaStream,
  { maxGainDb, maxDurationSec }: { maxGainDb: number; maxDurationSec: number },
): Promise<string[]> {
  // `-t` bounds the work for an input that states no duration, or a false one.
  const streamOptions = ['-map', `0:${stream.index}`, '-t', String(maxDurationSec + 1)];
  const loudness = await measureLoudness(inputPath, streamOptions);
  const gainDb = Math.min(maxGainDb, TARGET_LOUDNESS_LUFS - loudness);
  const filters = [
    'aformat=channel_layouts=mono|stereo',
    `volume=${gainDb.toFixed(2)}dB`,
    'alimiter=limit=0.9:level=false',
  ];
  return [
    streamOptions,
    ['-af', filters.join(',')],
    ['-c:a', 'aac', '-b:a', stream.channels === 1 ? '48k' : '96k', '-ar', '44100'],
  ].flat();
}

/** Decodes a processed file, and returns its real duration and its waveform. */
export async function analyzeAudio(filePath: string) {
  const pcmOptions = ['-ac', '1', '-ar', String(ANALYSIS_SAMPLE_RATE), '-f', 's8', '-'];
  const samples = new Int8Array(await runFfmpeg(filePath, pcmOptions));
  return { durationSec: samples.length / ANALYSIS_SAMPLE_RATE, waveform: computeWaveform(samples) };
}

/** Writes loudness-levelled, fast-start AAC. */
export async function transcodeAudio(
  inputPath: string,
  outputDirectory: string,
  probe: MediaProbe & { audio: MediaStream },
): Promise<TranscodeResult> {
  assertAudioDuration(probe.durationSec);
  const outputPath = path.join(outputDirectory, MEDIA_FILES.audio.name);
  const options = await buildAudioOptions(inputPath, probe.audio, {
    maxGainDb: MAX_GAIN_DB,
    maxDurationSec: MAX_AUDIO_SECONDS,
  });
  await runFfmpeg(inputPath, [...options, ...CLEAN_MP4_OPTIONS, outputPath]);

  const { durationSec, waveform } = await analyzeAudio(outputPath);
  if (durationSec === 0) throw new MediaRejectedError('media_unsupported');
  assertAudioDuration(durationSec);
  return { kind: 'audio', durationSec, hasAudio: true, waveform };
}
