import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { SETTING_NAMES } from '../../src/platform/config';
import { createApiClient } from '../api-client';
import { createPhoto, createVideo, skipsFfmpegTests } from '../media-files';
import { SERVER_DIRECTORY } from '../server-process';
import {
  createDeployment,
  createTemporaryDirectory,
  submitPost,
  waitForLivePost,
} from './deployment';
import { startMailServer } from './mock-servers';

const INSTALL_TIMEOUT_MS = 300_000;
const REPOSITORY_ROOT = path.dirname(SERVER_DIRECTORY);
const guide = await readFile(path.join(REPOSITORY_ROOT, 'docs/operating.md'), 'utf8');
const runProgram = promisify(execFile);
const hasPgDump = await runProgram('pg_dump', ['--version']).then(Boolean, () => false);
const skipsBackupTest = skipsFfmpegTests || (!process.env.CI && !hasPgDump);

/** Runs the guide's shell block that begins with the comment `title`. */
async function runGuideScript(title: string, variables: Record<string, string>): Promise<void> {
  const script = guide.split(/```(?:sh)?\n/).find((block) => block.startsWith(`# ${title}\n`));
  if (!script) throw new Error(`docs/operating.md has no shell block titled "${title}".`);
  await runProgram('sh', ['-euc', script], {
    cwd: REPOSITORY_ROOT,
    // `npm test` exports its own prefix, which an operator's shell does not have.
    env: { ...process.env, npm_config_local_prefix: undefined, ...variables },
  });
}

it('documents every setting', () => {
  expect(SETTING_NAMES.filter((name) => !guide.includes(`| \`${name}\``))).toEqual([]);
});

it.skipIf(skipsBackupTest)('restores posts and media (needs pg_dump and ffmpeg)', async () => {
  const original = await createDeployment();
  await original.startApiAndWorker();
  const author = await original.createMember();
  const post = await waitForLivePost(author, await submitPost(author, await createPhoto()));
  const filePath = new URL(post.media[0].url).pathname;
  const { bytes } = await author.request('GET', filePath);
  const BACKUP_DIR = await createTemporaryDirectory();
  await runGuideScript('Back up', { ...original.settings, BACKUP_DIR });

  const restored = await createDeployment({ PUBLIC_URL: original.url }, 'template0');
  await runGuideScript('Restore', { ...restored.settings, BACKUP_DIR });
  await restored.startProcess('main');

  const reader = createApiClient(restored.url, author.token);
  expect((await reader.get('/feed/following')).items).toEqual([post]);
  expect(await reader.request('GET', filePath)).toMatchObject({ status: 200, bytes });
});

it.runIf(process.env.CI)(
  'installs a release that signs a member in over SMTP and takes a post live (needs CI)',
  async () => {
    const RELEASE_DIR = await createTemporaryDirectory();
    await runGuideScript('Install a release', { RELEASE_DIR });
    expect(existsSync(path.join(RELEASE_DIR, 'node_modules/esbuild'))).toBe(false);
    const { url, mails } = await startMailServer();
    const deployment = await createDeployment({ SMTP_URL: url }, 'template0');
    await Promise.all([
      deployment.startProcess('main', {}, path.join(RELEASE_DIR, 'server')),
      deployment.startProcess('worker', {}, path.join(RELEASE_DIR, 'server')),
    ]);

    const anonymous = createApiClient(deployment.url);
    const address = 'aysel@example.com';
    await anonymous.post('/auth/code', { address });
    const code = mails.find(({ to }) => to === address)?.text.match(/\d{6}/)?.[0];
    const { token } = await anonymous.post('/auth/session', { address, code });
    const member = createApiClient(deployment.url, token);
    const [city] = (await member.get('/groups?q=Berlin')).items;
    const profile = { displayName: 'Aysel', countryCode: 'DE', language: 'az' };
    await member.patch('/me', { ...profile, homeCityId: city.id });
    const post = await waitForLivePost(member, await submitPost(member, await createVideo()));

    const { headers } = await member.request('GET', post.media[0].url);
    expect(headers.get('content-type')).toBe('video/mp4');
  },
  INSTALL_TIMEOUT_MS,
);
