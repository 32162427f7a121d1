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

export function buildRunnerOptions(context: ServerContext): RunnerOptions {
  const handlers = listJobHandlers(context);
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

export async function startWorker(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const handlers = listJobHandlers(context);
  for (const { name } of handlers.filter((handler) => handler.runsAtStartup)) {
    await enqueueJob(context, { name }, {}, { deduplicationKey: name });
  }
  return run({
    ...buildRunnerOptions(context),
    concurrency: context.config.WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
      ),
    ),
  });
}
