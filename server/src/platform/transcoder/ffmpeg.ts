import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@eloba/contract/durations';
import { z } from 'zod';
import { MediaRejectedError } from './output';

const PROCESS_TIMEOUT_MS = 14 * MINUTE_MS;
const MAX_OUTPUT_BYTES = 64 * 1024 ** 2;
// ffmpeg exits with 255 when it is interrupted by a signal.
const INTERRUPTED_EXIT_CODE = 255;

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  channels: z.number().optional(),
  pix_fmt: z.string().optional(),
  color_transfer: z.string().optional(),
  sample_aspect_ratio: z.string().default('1:1'),
  avg_frame_rate: z.string().default('0/0'),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type MediaStream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    duration: z.coerce.number().optional(),
    bit_rate: z.coerce.number().optional(),
  }),
});

export interface MediaProbe {
  video?: MediaStream;
  audio?: MediaStream;
  /** Missing when the container does not state it, as in a browser's WebM recording. */
  durationSec?: number;
  bitRate?: number;
}

export const CLEAN_MP4_OPTIONS = [
  ['-map_metadata', '-1'],
  ['-map_chapters', '-1'],
  ['-movflags', '+faststart'],
].flat();

export function isFfmpegInstalled(): boolean {
  return ['ffmpeg', 'ffprobe'].every((program) => spawnSync(program, ['-version']).status === 0);
}

async function runProgram(program: string, inputPath: string, options: string[]): Promise<Buffer> {
  const inputOptions = [
    ['-v', 'error'],
    // Without both lists, an uploaded playlist could read neighbouring files.
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', 'mov,matroska,avi,mp3,ogg,wav,flac,aac,amr,aiff,caf'],
    ['-i', inputPath],
  ].flat();

  try {
    const { stdout } = await promisify(execFile)(program, [...inputOptions, ...options], {
      encoding: 'buffer',
      timeout: PROCESS_TIMEOUT_MS,
      killSignal: 'SIGKILL',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: Buffer };
    const isInputError =
      typeof code === 'number' &&
      code !== INTERRUPTED_EXIT_CODE &&
      !stderr?.includes('No space left');
    throw isInputError ? new MediaRejectedError('media_unsupported') : error;
  }
}

/** Runs ffmpeg on one untrusted input and returns its standard output. */
export function runFfmpeg(inputPath: string, outputOptions: string[]): Promise<Buffer> {
  return runProgram('ffmpeg', inputPath, ['-nostdin', '-y', ...outputOptions]);
}

export async function probeMedia(inputPath: string): Promise<MediaProbe> {
  const json = await runProgram('ffprobe', inputPath, [
    '-show_streams',
    '-show_format',
    '-of',
    'json',
  ]);
  const { streams, format } = probeSchema.parse(JSON.parse(json.toString()));
  // Cover art is listed as video, and spatial audio as a stream without a known codec.
  const playable = streams.filter(
    (stream) => stream.codec_name && !stream.disposition.attached_pic,
  );
  return {
    video: playable.find((stream) => stream.codec_type === 'video'),
    audio: playable.find((stream) => stream.codec_type === 'audio'),
    durationSec: format.duration,
    bitRate: format.bit_rate,
  };
}
