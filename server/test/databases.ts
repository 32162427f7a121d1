import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Debian's PostgreSQL accepts the system user on its socket but asks for a password over TCP.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** The PostgreSQL server at DATABASE_URL; by default the local one, as the system user. */
function getDatabaseServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${query}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named database, as a copy of `templateName`. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `eloba_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`drop database if exists ${name} with (force)`);
    },
  };
}
