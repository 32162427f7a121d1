import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';

const DEFAULT_MAX_ATTEMPTS = 10;

/** Names a background job. `payloadType` exists only in the type system. */
export interface Job<Payload> {
  name: string;
  maxAttempts?: number;
  /** Lower values run first. */
  priority?: number;
  payloadType?: Payload;
}

export interface JobHandler {
  name: string;
  /** A cron expression in UTC. Each tick runs on one worker only. */
  schedule?: string;
  /** Also runs a scheduled job when a worker starts. */
  runsAtStartup?: boolean;
  /** Runs in separate slots, so that it never delays an urgent job. */
  isLongRunning?: boolean;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run: (context, payload) => run(context, payload as Payload) };
}

/** Queues a job; inside a transaction, it runs after the commit. A job can run more than once. */
export async function enqueueJob<Payload>(
  context: ServerContext,
  job: Job<Payload>,
  payload: Payload,
  options: { deduplicationKey?: string } = {},
): Promise<void> {
  await context.db.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      priority => ${job.priority ?? 0},
      job_key => ${options.deduplicationKey ?? null}
    )`);
}
