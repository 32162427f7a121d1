import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { type Deployment, waitUntil } from './deployment';
import { createChatWorkload, createRsvpWorkload, createUploadWorkload } from './workloads';

// Keeps each member under the write rate limit.
const WRITE_INTERVAL_MS = 100;

/** Keeps clients chatting, changing RSVPs and uploading until `stopAndVerify` is called. */
export async function startTraffic(deployment: Deployment) {
  const workloads = await Promise.all(
    [createChatWorkload, createRsvpWorkload, createUploadWorkload].map((createWorkload) =>
      createWorkload(deployment),
    ),
  );
  const clients = workloads.map((workload) => ({ workload, writeCount: 0 }));
  let isStopped = false;
  const completion = Promise.all(
    clients.map(async (client) => {
      while (!isStopped) {
        await client.workload.sendWrite();
        client.writeCount++;
        await sleep(WRITE_INTERVAL_MS);
      }
    }),
  );

  /** Waits for two more writes by each client, since the first may have been sent already. */
  async function waitForWrites() {
    for (const client of clients) client.writeCount = 0;
    const progress = waitUntil(() => {
      for (const { writeCount } of clients) expect(writeCount).toBeGreaterThanOrEqual(2);
    });
    await Promise.race([progress, completion]);
  }

  await waitForWrites();
  return {
    waitForWrites,
    async stopAndVerify() {
      await waitForWrites();
      isStopped = true;
      await completion;
      for (const workload of workloads) await workload.verifyWrites();
    },
  };
}
