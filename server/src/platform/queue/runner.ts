import { EventEmitter } from 'node:events';
import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { enqueueJob, type JobHandler } from './jobs';
import { startOrphanedJobRecovery } from './orphaned-jobs';

export function listJobHandlers(context: ServerContext): JobHandler[] {
  return context.modules.flatMap((module) => module.jobs ?? []);
}

function createTask(context: ServerContext, handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler.run(context, payload);
    } catch (err) {
      context.logger.error({ err, job: handler.name }, 'Job failed');
      // The queue stores the thrown message, and the original can embed query parameters.
      throw new Error(`Job ${handler.name} failed; see the log.`);
    }
  };
}

export function buildRunnerOptions(
  context: ServerContext,
  handlers = listJobHandlers(context),
): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, createTask(context, handler)]),
    ),
  };
}

export async function migrateQueue(context: ServerContext): Promise<void> {
  await runMigrations(buildRunnerOptions(context));
}

export async function startWorker(context: ServerContext) {
  const handlers = listJobHandlers(context);
  for (const { name } of handlers.filter((handler) => handler.runsAtStartup)) {
    await enqueueJob(context, { name }, {}, { deduplicationKey: name });
  }

  const recovery = startOrphanedJobRecovery(context);
  const startRunner = (runnerHandlers: JobHandler[]) =>
    run({
      ...buildRunnerOptions(context, runnerHandlers),
      concurrency: context.config.WORKER_CONCURRENCY,
      events: new EventEmitter().on('pool:create', ({ workerPool }) =>
        recovery.registerPool(workerPool.id),
      ),
      parsedCronItems: parseCronItems(
        runnerHandlers.flatMap(({ name, schedule }) =>
          schedule
            ? [{ task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } }]
            : [],
        ),
      ),
    });
  const runners = [
    await startRunner(handlers.filter((handler) => !handler.isLongRunning)),
    await startRunner(handlers.filter((handler) => handler.isLongRunning)),
  ];

  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await recovery.stop();
    },
  };
}
