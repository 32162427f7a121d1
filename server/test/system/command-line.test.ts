import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { findFreePort, occupyPort } from '../ports';
import { runNodeProcess } from '../server-process';
import { createDeployment } from './deployment';

describe('a failed start prints one line', () => {
  it.each([
    ['worker', { PATH: '/nonexistent' }, 'The worker needs ffmpeg and ffprobe on PATH.'],
    ['main', { SECRET_KEY: '' }, 'Invalid settings: SECRET_KEY is required.'],
    ['main', { TRUSTED_PROXIES: 'nginx' }, 'Invalid settings: TRUSTED_PROXIES.0 is invalid.'],
  ])('for %s with %o', async (entry, overrides, message) => {
    const { settings } = await createDeployment();

    const result = await runNodeProcess([`dist/${entry}.js`], { ...settings, ...overrides });

    expect(result).toMatchObject({ exitCode: 1, stderr: `${message}\n` });
  });

  it('when the database is down', async () => {
    const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/eloba`;
    const { settings } = await createDeployment({ DATABASE_URL });

    const { stderr } = await runNodeProcess(['dist/main.js'], settings);

    expect(stderr).toMatch(/^Cannot connect to PostgreSQL at DATABASE_URL: .*\n$/);
  });

  it.each(['PORT', 'METRICS_PORT'])('when %s is in use', async (name) => {
    const { port, release } = await occupyPort();
    const { settings } = await createDeployment({ [name]: String(port) });

    const { stderr } = await runNodeProcess(['dist/main.js'], settings).finally(release);

    expect(stderr).toBe(`Port ${port} is in use. Free it or set ${name} to another one.\n`);
  });
});

describe('admin commands', () => {
  async function createAdminShell() {
    const deployment = await createDeployment();
    // npm sets INIT_CWD to the directory where it was started.
    const settings = { ...deployment.settings, INIT_CWD: deployment.settings.TMPDIR };
    return {
      ...deployment,
      runCommand: (...values: string[]) => runNodeProcess(['dist/admin.js', ...values], settings),
      selectRows: async (query: string) => (await deployment.context.pool.query(query)).rows,
    };
  }

  it('appoints a moderator who has never signed in', async () => {
    const { runCommand, selectRows } = await createAdminShell();

    expect(await runCommand('grant-moderator', 'Aysel@Example.com')).toMatchObject({ exitCode: 0 });

    expect(await selectRows('select auth_subject, role from users')).toEqual([
      { auth_subject: 'aysel@example.com', role: 'moderator' },
    ]);
  });

  it('revokes a moderator', async () => {
    const { runCommand, selectRows, createMember } = await createAdminShell();
    const { address } = await createMember({ role: 'moderator' });

    await runCommand('revoke-moderator', address);

    expect(await selectRows('select role from users')).toEqual([{ role: 'member' }]);
  });

  it('imports rates from a relative path', async () => {
    const { runCommand, selectRows, settings } = await createAdminShell();
    await writeFile(path.join(settings.TMPDIR, 'rates.csv'), 'date,USD,EUR\n2024-01-05,1.7,1.86');

    expect((await runCommand('import-rates', 'rates.csv')).stdout).toBe('Imported 2 rates.\n');

    expect(await selectRows('select from rates')).toHaveLength(2);
  });

  it('lists the commands for an unknown one', async () => {
    const { exitCode, stderr } = await runNodeProcess(['dist/admin.js', 'unknown'], {});

    expect(exitCode).toBe(1);
    expect(stderr).toContain('grant-moderator ADDRESS');
  });
});
