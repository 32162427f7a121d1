import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { startApi } from '../src/api';
import { serverModules } from '../src/modules';
import { createContext, type ServerServices } from '../src/platform/context';
import { createHttpApp, type HttpApp } from '../src/platform/http/app';
import { buildRunnerOptions, listJobHandlers, startWorker } from '../src/platform/queue/runner';
import { createApiClient } from './api-client';
import { createTestDatabase } from './databases';
import { createMember, findCity, type MemberOptions } from './members';
import { findFreePort } from './ports';
import { createTestConfig, createTestServices } from './test-services';

export { waitForEvent } from './api-client';
export { createAddress } from './members';

export interface TestServerOptions {
  settings?: Record<string, string>;
  services?: Partial<ServerServices>;
  /** Runs queued jobs in the background. Otherwise a test calls `runQueuedJobs`. */
  hasWorker?: boolean;
  configureApp?(app: HttpApp): void;
}

/** Starts the real API on a loopback port, with a database and media directory of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'eloba-test-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = createTestConfig({
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: url,
    MEDIA_DIR: mediaDirectory,
    ...options.settings,
  });
  const { services, clock, sentMessages, sentPushes } = createTestServices();
  const context = createContext(config, { ...services, ...options.services }, serverModules);
  const app = createHttpApp(context);
  options.configureApp?.(app);
  const api = await startApi(context, app);
  const worker = options.hasWorker ? await startWorker(context) : undefined;

  return {
    url,
    api,
    context,
    clock,
    sentMessages,
    sentPushes,
    anonymous: createApiClient(url),
    createClient: (token: string) => createApiClient(url, token),
    createMember: (memberOptions: MemberOptions = {}) => createMember(context, url, memberOptions),
    findCity: (englishName: string) => findCity(context, englishName),
    getLatestCode: () => sentMessages.at(-1)?.text.match(/\d{6}/)?.[0],
    runQueuedJobs: () => runOnce(buildRunnerOptions(context)),
    async runScheduledJob(name: string) {
      const handler = listJobHandlers(context).find((candidate) => candidate.name === name);
      if (!handler) throw new Error(`No job is named ${name}.`);
      await handler.run(context, {});
    },
    async close() {
      const closing = api.close();
      app.server.closeAllConnections();
      await closing;
      await worker?.stop();
      await context.pool.end();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
