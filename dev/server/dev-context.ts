import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { openServerContext } from '@eloba/server/bootstrap';
import { systemClock } from '@eloba/server/platform/clock';
import { loadConfig } from '@eloba/server/platform/config';
import { StartupError } from '@eloba/server/platform/errors';
import { createLogger } from '@eloba/server/platform/logger';
import { getDatabaseUrl, runAdminQuery } from '@eloba/server/test/databases';
import { TEST_SETTINGS } from '@eloba/server/test/test-services';
import { REPOSITORY_ROOT } from '../paths';
import { createCodeInbox } from './code-inbox';

/** The database that DATABASE_URL names, or `eloba_dev` when it names only a server. */
function getDatabaseName(): string {
  const name = process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).pathname.slice(1);
  return name && name !== 'postgres' ? name : 'eloba_dev';
}

async function ensureDatabase(name: string): Promise<void> {
  try {
    const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await runAdminQuery(`create database "${name}"`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
}

export async function openDevContext(settings: Record<string, string>) {
  const databaseName = getDatabaseName();
  await ensureDatabase(databaseName);
  const config = loadConfig({
    ...TEST_SETTINGS,
    SECRET_KEY: randomBytes(32).toString('hex'),
    MEDIA_DIR: path.join(REPOSITORY_ROOT, '.data/media'),
    LOG_LEVEL: 'warn',
    ...process.env,
    ...settings,
    DATABASE_URL: getDatabaseUrl(databaseName),
  });
  const inbox = createCodeInbox();
  const logger = createLogger(config.LOG_LEVEL);
  const services = { clock: systemClock, logger, mail: inbox, sms: inbox, push: null };
  return { context: await openServerContext(config, services), inbox };
}
