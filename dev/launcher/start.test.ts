import path from 'node:path';
import { findFreePort, occupyPort } from '@eloba/server/test/ports';
import { runNodeProcess } from '@eloba/server/test/server-process';
import { expect, it } from 'vitest';

async function runLauncher(settings: Record<string, string> = {}) {
  return runNodeProcess(['--import=tsx', path.join(import.meta.dirname, 'start.ts'), 'browser'], {
    PORT: String(await findFreePort()),
    APP_PORT: String(await findFreePort()),
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}`,
    ...settings,
  });
}

it('says in one line that the database is down', async () => {
  const { exitCode, stderr } = await runLauncher();

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^(ffmpeg is not on PATH.*\n)?Cannot use PostgreSQL .*DATABASE_URL.*\n$/);
});

it('says in one line that a port is in use', async () => {
  const { port, release } = await occupyPort();

  const { exitCode, stderr } = await runLauncher({ APP_PORT: String(port) }).finally(release);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Port \d+ is in use.*APP_PORT.*\n$/);
});
