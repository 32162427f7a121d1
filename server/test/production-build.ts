import { skipsFfmpegTests } from './media-files';
import { buildServer } from './server-process';

/** Builds once per run, so that parallel test files never read a half-written bundle. */
export default function setUpProductionBuild(): void {
  buildServer();
  if (skipsFfmpegTests) {
    console.warn('ffmpeg is not on PATH: skipping tests of video, audio and the worker process.');
  }
}
