import { MINUTE_MS } from '@eloba/contract/durations';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/platform/logger';
import { startWorker } from '../../src/platform/queue/runner';
import { createApiClient } from '../api-client';
import { skipsFfmpegTests } from '../media-files';
import { stopProcess, waitForLog } from '../server-process';
import { createDeployment, waitForLivePost, waitUntil } from './deployment';
import { startDatabaseOutage, startPausedTranscode, terminateConnections } from './faults';
import { startTraffic } from './traffic';

it.skipIf(skipsFfmpegTests)(
  'keeps writes across terminated connections (needs ffmpeg)',
  async () => {
    const deployment = await createDeployment({ SOCKET_ADAPTER: 'postgres' });
    const [api] = await deployment.startApiAndWorker();
    const traffic = await startTraffic(deployment);

    for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
      await terminateConnections(deployment);
      await traffic.waitForWrites();
    }

    await traffic.stopAndVerify();
    // A connection that leaked from a pool would block the shutdown.
    await stopProcess(api);
    expect(api.exitCode).toBe(0);
  },
);

it('is healthy but not ready during an outage', async () => {
  const deployment = await createDeployment();
  await deployment.startProcess('main');
  const client = createApiClient(deployment.url);

  const endOutage = await startDatabaseOutage(deployment);
  expect((await client.request('GET', '/health')).status).toBe(200);
  await waitUntil(async () => expect((await client.request('GET', '/ready')).status).toBe(503));
  await endOutage();

  await waitUntil(() => client.get('/ready'));
});

it.skipIf(skipsFfmpegTests)('repeats a job that ends in an outage (needs ffmpeg)', async () => {
  const deployment = await createDeployment();
  const { worker, author, postId, resumeTranscode } = await startPausedTranscode(deployment);
  const traffic = await startTraffic(deployment);

  const endOutage = await startDatabaseOutage(deployment);
  await Promise.all([waitForLog(worker, 'Job failed'), resumeTranscode()]);
  await waitForLog(worker, 'Restarting the job runner failed');
  await endOutage();

  await traffic.stopAndVerify();
  await waitForLivePost(author, postId);
});

it('resumes scheduled jobs after an outage that spans a cron tick', async () => {
  const deployment = await createDeployment();
  // The worker runs in this process, where the clock can stay 100 ms before each tick.
  vi.setSystemTime('2020-01-01T00:00:59.900Z');
  const ticker = setInterval(() => vi.setSystemTime(Date.now() + MINUTE_MS), 200);
  const run = vi.fn(async () => {});
  const write = vi.fn();
  const worker = await startWorker({
    ...deployment.context,
    logger: createLogger('warn', { write }),
    modules: [
      {
        jobs: [
          { name: 'every_minute', schedule: '* * * * *', run },
          { name: 'long_running', isLongRunning: true, run },
        ],
      },
    ],
  });
  onTestFinished(async () => {
    await worker.stop();
    clearInterval(ticker);
    vi.useRealTimers();
  });

  const endOutage = await startDatabaseOutage(deployment);
  // Either cron fails to queue a tick, or the runner has stopped over a tick that was running.
  await waitUntil(() => expect(String(write.mock.calls)).toMatch(/Cron hit an error|Restarting/));
  run.mockClear();
  await endOutage();

  // The first run may be a tick from before the outage.
  await waitUntil(() => expect(run.mock.calls.length).toBeGreaterThanOrEqual(3));
});
