import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import type { ServerContext } from '../context';
import { startOrphanedJobRecovery } from './orphaned-jobs';

const RESTART_DELAY_MS = 1000;

async function startRunner(context: ServerContext, options: RunnerOptions) {
  let stopRecovery: (() => Promise<void>) | undefined;
  const events = new EventEmitter().once('pool:create', ({ workerPool }) => {
    stopRecovery = startOrphanedJobRecovery(context, workerPool.id);
  });
  const firstPoll = new Promise<{ error?: unknown }>((resolve) => {
    for (const name of ['job:start', 'worker:getJob:empty', 'worker:getJob:error']) {
      events.once(name, resolve);
    }
  });
  const runner = await run({ ...options, events });
  const termination = runner.promise.finally(() => stopRecovery?.());

  async function stop(): Promise<void> {
    // `runner.stop` rejects when the runner is already stopping by itself.
    await Promise.allSettled([runner.stop(), termination]);
  }

  // The first poll caches its lookup of task ids even when it fails, and then no poll succeeds.
  const { error } = await firstPoll;
  if (!error) return { termination, stop };
  await stop();
  throw error;
}

/**
 * A graphile-worker runner shuts down when it cannot record a job's result, as in a database
 * outage. This replaces it until the returned function is called.
 */
export async function startSupervisedRunner(context: ServerContext, options: RunnerOptions) {
  let runner = await startRunner(context, options);
  let isStopping = false;

  async function restartUntilStopped(): Promise<void> {
    await runner.termination;
    while (!isStopping) {
      await sleep(RESTART_DELAY_MS);
      try {
        runner = await startRunner(context, options);
        await (isStopping ? runner.stop() : runner.termination);
      } catch (err) {
        context.logger.warn({ err }, 'Restarting the job runner failed');
      }
    }
  }

  const supervision = restartUntilStopped();
  return async () => {
    isStopping = true;
    await runner.stop();
    await supervision;
  };
}
