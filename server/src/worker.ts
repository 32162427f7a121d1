import { openProductionContext } from './bootstrap';
import { StartupError } from './platform/errors';
import { handleShutdownSignals, lowerProcessPriority, runEntry } from './platform/process';
import { startWorker } from './platform/queue/runner';
import { isFfmpegInstalled } from './platform/transcoder/ffmpeg';

runEntry(async () => {
  if (!isFfmpegInstalled()) throw new StartupError('The worker needs ffmpeg and ffprobe on PATH.');
  lowerProcessPriority();
  const context = await openProductionContext();
  const worker = await startWorker(context);
  handleShutdownSignals(async () => {
    context.logger.info('Worker stopping');
    await worker.stop();
    await context.pool.end();
  });
  context.logger.info('Worker started');
});
