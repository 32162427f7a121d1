import {
  Logger,
  parseCronItems,
  runMigrations,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { startTemporaryFileSweep } from '../temporary-files';
import { enqueueJob, type JobHandler } from './jobs';
import { startSupervisedRunner } from './supervised-runner';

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

function startHandlers(context: ServerContext, handlers: JobHandler[]) {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } }] : [],
  );
  return startSupervisedRunner(context, {
    ...buildRunnerOptions(context, handlers),
    // Without batching, a result that cannot be recorded is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    concurrency: context.config.WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

export async function startWorker(context: ServerContext) {
  const handlers = listJobHandlers(context);
  for (const { name } of handlers.filter((handler) => handler.runsAtStartup)) {
    await enqueueJob(context, { name }, {}, { deduplicationKey: name });
  }

  const shortHandlers = handlers.filter((handler) => !handler.isLongRunning);
  const longHandlers = handlers.filter((handler) => handler.isLongRunning);
  const stopShortJobs = await startHandlers(context, shortHandlers);
  const stopLongJobs = await startHandlers(context, longHandlers);
  const stopSweep = startTemporaryFileSweep(context.logger);
  return {
    async stop() {
      stopSweep();
      await Promise.all([stopShortJobs(), stopLongJobs()]);
    },
  };
}
