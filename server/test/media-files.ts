import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { runInWorkDirectory } from '../src/platform/temporary-files';
import { isFfmpegInstalled } from '../src/platform/transcoder/ffmpeg';

/** Tests that need ffmpeg are skipped without it, except in CI, where they must run. */
export const skipsFfmpegTests = !process.env.CI && !isFfmpegInstalled();

export function createPhoto({ width = 400, height = 300, color = '#166534' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Runs ffmpeg with space-separated `options` and returns the file that it writes. */
export function renderWithFfmpeg(options: string, extension: string): Promise<Buffer> {
  return runInWorkDirectory(async (directory) => {
    const outputPath = path.join(directory, `output.${extension}`);
    const args = ['-v', 'error', ...options.trim().split(/\s+/), outputPath];
    await promisify(execFile)('ffmpeg', args);
    return readFile(outputPath);
  });
}

export function createVideo({
  durationSec = 2,
  hasAudio = true,
  size = '180x320',
  frameRate = 10,
  options = '',
} = {}) {
  const audioInput = hasAudio ? '-f lavfi -i sine=frequency=440' : '';
  const videoInput = `-f lavfi -i testsrc2=size=${size}:rate=${frameRate}`;
  return renderWithFfmpeg(
    `${videoInput} ${audioInput} -t ${durationSec} -preset ultrafast -pix_fmt yuv420p ${options}`,
    'mp4',
  );
}

export function createAudio({
  durationSec = 2,
  frequency = 440,
  extension = 'mp3',
  options = '',
} = {}) {
  return renderWithFfmpeg(
    `-f lavfi -i sine=frequency=${frequency} -t ${durationSec} ${options}`,
    extension,
  );
}
