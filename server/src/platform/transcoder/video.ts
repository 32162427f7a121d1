import path from 'node:path';
import { MAX_VIDEO_SECONDS } from '@eloba/contract/media';
import sharp from 'sharp';
import { analyzeAudio, buildAudioOptions } from './audio';
import {
  CLEAN_MP4_OPTIONS,
  type MediaProbe,
  type MediaStream,
  probeMedia,
  runFfmpeg,
} from './ffmpeg';
import { writeThumbnail } from './image';
import { MEDIA_FILES, MediaRejectedError, type TranscodeResult } from './output';

const MAX_INPUT_PIXELS = 8192 * 4320;
const MAX_LONG_EDGE = 1280;
const MAX_SHORT_EDGE = 720;
const MAX_FRAME_RATE = 30;
const MAX_REMUX_BIT_RATE = 2_800_000;
// A quiet scene is meant to be quiet, so its audio is amplified less than a recording's.
const AUDIO_LIMITS = { maxGainDb: 15, maxDurationSec: MAX_VIDEO_SECONDS };
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const TONE_MAP_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

function parseRatio(ratio: string): number {
  const [numerator, denominator] = ratio.split(/[:/]/);
  return Number(numerator) / Number(denominator);
}

function getRotation(stream: MediaStream): number {
  return stream.side_data_list.find((sideData) => sideData.rotation)?.rotation ?? 0;
}

function isHdr(stream: MediaStream): boolean {
  return HDR_TRANSFERS.includes(stream.color_transfer ?? '');
}

/** The upright size with square pixels, within 720p, in the even numbers that H.264 needs. */
function getOutputSize(stream: MediaStream): { width: number; height: number } {
  const displayWidth = stream.width * (parseRatio(stream.sample_aspect_ratio) || 1);
  const scale = Math.min(
    1,
    MAX_LONG_EDGE / Math.max(displayWidth, stream.height),
    MAX_SHORT_EDGE / Math.min(displayWidth, stream.height),
  );
  const scaleEdge = (edge: number) => Math.max(2, Math.round((edge * scale) / 2) * 2);
  const [width, height] = [scaleEdge(displayWidth), scaleEdge(stream.height)];
  const isSideways = Math.abs(getRotation(stream)) % 180 === 90;
  return isSideways ? { width: height, height: width } : { width, height };
}

function buildVideoOptions(stream: MediaStream, bitRate = Infinity): string[] {
  const { width, height } = getOutputSize(stream);
  const canRemux =
    stream.codec_name === 'h264' &&
    stream.pix_fmt === 'yuv420p' &&
    stream.width === width &&
    stream.height === height &&
    getRotation(stream) === 0 &&
    !isHdr(stream) &&
    Math.round(parseRatio(stream.avg_frame_rate)) <= MAX_FRAME_RATE &&
    bitRate <= MAX_REMUX_BIT_RATE;
  // NAL unit type 6 (SEI) can carry device and location data.
  if (canRemux) return ['-c:v', 'copy', '-bsf:v', 'filter_units=remove_types=6'];

  const filters = [
    `scale=${width}:${height}`,
    'setsar=1',
    ...(isHdr(stream) ? TONE_MAP_FILTERS : []),
  ];
  return [
    ['-vf', filters.join(',')],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'],
    ['-maxrate', '2500k', '-bufsize', '5000k'],
    ['-fpsmax', String(MAX_FRAME_RATE), '-pix_fmt', 'yuv420p'],
  ].flat();
}

function assertVideoDuration(durationSec = 0): void {
  // Rounding admits the audio padding of a clip that was cut at exactly the limit.
  if (Math.round(durationSec) > MAX_VIDEO_SECONDS) throw new MediaRejectedError('video_too_long');
}

/** Copies the audio track to a file that an original sound can play, and returns its waveform. */
async function writeSoundtrack(videoPath: string, outputDirectory: string): Promise<number[]> {
  const audioPath = path.join(outputDirectory, MEDIA_FILES.audio.name);
  const [{ waveform }] = await Promise.all([
    analyzeAudio(videoPath),
    runFfmpeg(videoPath, ['-vn', '-c:a', 'copy', ...CLEAN_MP4_OPTIONS, audioPath]),
  ]);
  return waveform;
}

/** Copies a transcoded video without its audio track. */
export async function removeAudioTrack(
  inputPath: string,
  outputDirectory: string,
): Promise<TranscodeResult> {
  const outputPath = path.join(outputDirectory, MEDIA_FILES.video.name);
  await runFfmpeg(inputPath, ['-an', '-c:v', 'copy', ...CLEAN_MP4_OPTIONS, outputPath]);
  return { kind: 'video', hasAudio: false, waveform: [] };
}

export async function transcodeVideo(
  inputPath: string,
  outputDirectory: string,
  { video, audio, durationSec, bitRate }: MediaProbe & { video: MediaStream },
): Promise<TranscodeResult> {
  assertVideoDuration(durationSec);
  if (video.width * video.height > MAX_INPUT_PIXELS) {
    throw new MediaRejectedError('image_too_many_pixels');
  }

  const outputPath = path.join(outputDirectory, MEDIA_FILES.video.name);
  const options = [
    ['-map', `0:${video.index}`, ...buildVideoOptions(video, bitRate)],
    audio ? await buildAudioOptions(inputPath, audio, AUDIO_LIMITS) : [],
    ['-t', String(MAX_VIDEO_SECONDS + 1)],
    CLEAN_MP4_OPTIONS,
  ];
  await runFfmpeg(inputPath, [...options.flat(), outputPath]);

  const [output, firstFrame] = await Promise.all([
    probeMedia(outputPath),
    runFfmpeg(outputPath, ['-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-']),
  ]);
  assertVideoDuration(output.durationSec);
  if (firstFrame.length === 0) throw new MediaRejectedError('media_unsupported');
  return {
    kind: 'video',
    ...getOutputSize(video),
    durationSec: output.durationSec,
    hasAudio: output.audio !== undefined,
    waveform: output.audio && (await writeSoundtrack(outputPath, outputDirectory)),
    placeholder: await writeThumbnail(sharp(firstFrame), outputDirectory),
  };
}
