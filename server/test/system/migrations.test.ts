import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startApi } from '../../src/api';
import { setUserBanned } from '../../src/modules/people/people.account';
import type { ServerContext } from '../../src/platform/context';
import { prepareDatabase } from '../../src/platform/migrate';
import { createApiClient } from '../api-client';
import { createDeployment } from './deployment';
import {
  countRows,
  FIXTURES_DIRECTORY,
  listMigrations,
  listSchemaFixtures,
} from './schema-fixtures';

const tables = Object.values(import.meta.glob('../../src/**/*.tables.ts', { eager: true }))
  .flatMap(Object.values)
  .filter((value) => is(value, PgTable));

/** Restores a released database without migrating it. */
async function restoreDump(name: string) {
  const deployment = await createDeployment({}, 'template0');
  const dump = await readFile(path.join(FIXTURES_DIRECTORY, `${name}.sql.gz`));
  const client = await deployment.context.pool.connect();
  // The dump clears search_path, so its connection is not reused.
  await client.query(String(gunzipSync(dump))).finally(() => client.release(true));
  return deployment;
}

describe.each(listSchemaFixtures())('released schema $name', (fixture) => {
  async function openFixture() {
    const deployment = await restoreDump(fixture.name);
    deployment.clock.advance(Date.parse(fixture.recordedAt) - Date.now());
    await prepareDatabase(deployment.context);
    return deployment;
  }

  it('has unchanged migrations', () => {
    expect(
      listMigrations().slice(0, fixture.migrations.length),
      'A released migration was edited. Restore it and add a new migration',
    ).toEqual(fixture.migrations);
  });

  it('loses no row in the upgrade', async () => {
    const rowCounts = await countRows((await openFixture()).context.pool);

    for (const [tableName, rowCount] of Object.entries(fixture.rowCounts)) {
      expect(rowCounts[tableName], tableName).toBeGreaterThanOrEqual(rowCount);
    }
  });

  it('gets every table and column that the current code reads', async () => {
    const { context } = await openFixture();

    expect(tables).not.toHaveLength(0);
    for (const table of tables) {
      await expect(context.db.select().from(table)).resolves.toBeInstanceOf(Array);
    }
  });

  it('serves the same lists to members who were signed in', async () => {
    const { context, url } = await openFixture();
    onTestFinished((await startApi(context)).close);

    for (const list of fixture.lists) {
      const { items } = await createApiClient(url, list.token).get(list.path);
      expect(items, list.path).toHaveLength(list.itemCount);
    }
  });
});

it('makes the group members of 0000_initial searchable', async () => {
  const { context } = await restoreDump('0000_initial');
  await prepareDatabase(context);

  const { rows } = await context.pool.query(`
    select distinct memberships.search_text = users.search_text as "isCopied"
    from memberships join users on users.id = user_id`);
  expect(rows).toEqual([{ isCopied: true }]);
});

describe('bans that were stored under 0000_initial', () => {
  async function readCounts({ pool }: ServerContext) {
    const { rows } = await pool.query(`
      select id::text, array[like_count, comment_count, engager_count] as counts from posts
      union all select id::text, array[follower_count, following_count] from users
      union all select key, array[post_count] from tags
      union all select post_id || tag_key, null from post_tags
      order by 1`);
    return rows;
  }

  /** Bans the authors of tagged posts as that release did, without changing a count. */
  async function upgradeWithBans() {
    const { context } = await restoreDump('0000_initial');
    const initialCounts = await readCounts(context);
    const { rows: members } = await context.pool.query(`
      update users set banned = true
      where id in (select author_id from posts join post_tags on post_id = posts.id) returning id`);
    await prepareDatabase(context);
    async function setBans(isBanned: boolean) {
      for (const { id } of members) await setUserBanned(context, id, isBanned);
    }
    return { context, initialCounts, upgradedCounts: await readCounts(context), setBans };
  }

  it('give the same counts as new bans', async () => {
    const { context, upgradedCounts, setBans } = await upgradeWithBans();
    await setBans(false);
    await setBans(true);
    expect(await readCounts(context)).toEqual(upgradedCounts);
  });

  it('restore every count when they are lifted', async () => {
    const { context, initialCounts, upgradedCounts, setBans } = await upgradeWithBans();
    expect(upgradedCounts).not.toEqual(initialCounts);
    await setBans(false);
    expect(await readCounts(context)).toEqual(initialCounts);
  });
});
