// Records the newest schema as released: a dump with rows in every table, and its description.
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { MIGRATIONS_DIRECTORY } from '@eloba/server/paths';
import { StartupError } from '@eloba/server/platform/errors';
import { runEntry } from '@eloba/server/platform/process';
import { createAnsweredCall } from '@eloba/server/test/calls';
import type { TestMember } from '@eloba/server/test/members';
import {
  countRows,
  FIXTURES_DIRECTORY,
  listMigrations,
  type SchemaFixture,
} from '@eloba/server/test/system/schema-fixtures';
import setUpTemplateDatabase from '@eloba/server/test/template-database';
import { createAddress, startTestServer, type TestServer } from '@eloba/server/test/test-server';
import { loadSamples } from '../samples/load-samples';
import { seedCommunity } from '../seed/seed-community';
import { createSeedContext } from '../seed/seed-context';

const LIST_PATHS = [
  '/feed/following',
  '/sounds',
  '/threads',
  '/groups?joined=true',
  '/events',
  '/listings',
  '/help-requests',
  '/notifications',
];

async function fillUnseededTables(server: TestServer): Promise<void> {
  await server.anonymous.post('/auth/code', { address: createAddress() });
  const { caller } = await createAnsweredCall(server);
  await caller.put('/me/push-token', { token: 'push-token' });
  await caller.put(`/users/${(await server.createMember()).id}/block`);
  const { items } = await caller.get('/feed/trending?limit=1');
  await caller.put(`/posts/${items[0].id}/save`);
  const moderator = await server.createMember({ role: 'moderator' });
  const bannedMember = await server.createMember();
  await moderator.put(`/moderation/users/${bannedMember.id}/ban`, { reason: 'Fraud.' });
  await bannedMember.delete('/me');
  await server.context.pool.query(`insert into socket_io_attachments (payload) values ('event')`);
}

async function readLists(member: TestMember): Promise<SchemaFixture['lists']> {
  const lists = [];
  for (const listPath of LIST_PATHS) {
    const { items } = await member.get(listPath);
    lists.push({ token: member.token, path: listPath, itemCount: items.length });
  }
  return lists;
}

/** Returns SQL that needs no psql: rows are INSERTs, and psql's own commands are removed. */
function dumpDatabase(databaseUrl: string): string {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', databaseUrl];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8', maxBuffer: Infinity });
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

async function recordSchema(server: TestServer): Promise<void> {
  await loadSamples(server.context);
  const seed = await createSeedContext(server);
  await seedCommunity(seed);
  await fillUnseededTables(server);

  const rowCounts = await countRows(server.context.pool);
  const emptyTables = Object.keys(rowCounts).filter((tableName) => rowCounts[tableName] === 0);
  if (emptyTables.length > 0) {
    throw new StartupError(`fillUnseededTables must add rows to: ${emptyTables.join(', ')}.`);
  }

  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((file) => file.endsWith('.sql'));
  const name = path.basename(fileNames.sort().at(-1) ?? '', '.sql');
  const fixture: SchemaFixture = {
    name,
    recordedAt: server.clock.now().toISOString(),
    migrations: listMigrations(),
    rowCounts,
    lists: await readLists(seed.members.gunel),
  };
  const basePath = path.join(FIXTURES_DIRECTORY, name);
  await mkdir(FIXTURES_DIRECTORY, { recursive: true });
  await writeFile(`${basePath}.sql.gz`, gzipSync(dumpDatabase(server.context.config.DATABASE_URL)));
  await writeFile(`${basePath}.json`, `${JSON.stringify(fixture, null, 2)}\n`);
  console.log(`Recorded schema ${name}.`);
}

runEntry(async () => {
  const dropTemplateDatabase = await setUpTemplateDatabase();
  const server = await startTestServer().finally(dropTemplateDatabase);
  await recordSchema(server).finally(server.close);
});
