import type { ChildProcess } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { serverModules } from '../../src/modules';
import { createContext } from '../../src/platform/context';
import { type ApiClient, createApiClient } from '../api-client';
import { createTestDatabase } from '../databases';
import { createMember, type MemberOptions, type TestMember } from '../members';
import { findFreePort } from '../ports';
import { startServerProcess, stopProcess } from '../server-process';
import { createTestConfig, createTestServices, TEST_SETTINGS } from '../test-services';
import { uploadMedia } from '../uploads';

type Settings = Record<string, string>;

/** Retries `assertion` until it passes. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 90_000, interval: 100 });
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'eloba-system-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

/** A database and directories for processes of the production build. It ends with the test. */
export async function createDeployment(
  extraSettings: Settings = {},
  templateName = process.env.TEST_TEMPLATE_DATABASE,
) {
  const database = await createTestDatabase(templateName);
  const directory = await createTemporaryDirectory();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    ...TEST_SETTINGS,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    PORT: String(port),
    PUBLIC_URL: url,
    MEDIA_DIR: path.join(directory, 'media'),
    TMPDIR: path.join(directory, 'temporary'),
    ...extraSettings,
  };
  await mkdir(settings.TMPDIR);
  const { services, clock } = createTestServices();
  const context = createContext(createTestConfig(settings), services, serverModules);

  const processes: ChildProcess[] = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((child) => stopProcess(child, 'SIGKILL')));
    await context.pool.end();
    await database.drop();
  });

  async function startProcess(entry: 'main' | 'worker', overrides: Settings = {}, cwd?: string) {
    const child = await startServerProcess(entry, { ...settings, ...overrides }, cwd);
    processes.push(child);
    return child;
  }

  return {
    url,
    settings,
    database,
    context,
    clock,
    startProcess,
    startApiAndWorker: () => Promise.all([startProcess('main'), startProcess('worker')]),
    /** Starts one more API process on a port of its own, and returns its URL. */
    async startExtraApi() {
      const extraPort = await findFreePort();
      await startProcess('main', { PORT: String(extraPort) });
      return `http://127.0.0.1:${extraPort}`;
    },
    createMember: (options: MemberOptions = {}) => createMember(context, url, options),
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Returns `member` with a client that calls the API process at `url`. */
export function routeMember(member: TestMember, url: string): TestMember {
  return { ...member, ...createApiClient(url, member.token) };
}

/** Uploads `file` and returns the id of its post, which a worker then takes live. */
export async function submitPost(author: ApiClient, file: Uint8Array): Promise<string> {
  return (await author.post('/posts', { mediaKeys: [await uploadMedia(author, file)] })).id;
}

export function waitForLivePost(client: ApiClient, postId: string) {
  return waitUntil(async () => {
    const post = await client.get(`/posts/${postId}`);
    if (post.status !== 'live') throw new Error(`Post ${postId} is ${post.status}, not live.`);
    return post;
  });
}
