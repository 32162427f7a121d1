import { setTimeout as sleep } from 'node:timers/promises';
import type { TestServer } from './test-server';

const BACKOFF_STEP_MS = 50;

/** Runs queued jobs until `readResource` returns a status other than `processing`. */
export async function waitUntilProcessed<Resource extends { status: string }>(
  server: Pick<TestServer, 'runQueuedJobs'>,
  readResource: () => Promise<Resource>,
): Promise<Resource> {
  for (let attemptCount = 0; ; attemptCount++) {
    const resource = await readResource();
    if (resource.status !== 'processing') return resource;
    // A background worker may hold the job, in which case running the queue returns at once.
    if (attemptCount > 0) await sleep(BACKOFF_STEP_MS * attemptCount);
    await server.runQueuedJobs();
  }
}
