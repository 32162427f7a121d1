import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startApi } from '../../src/api';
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

describe.each(listSchemaFixtures())('released schema $name', (fixture) => {
  async function openFixture() {
    const deployment = await createDeployment({}, 'template0');
    const dump = await readFile(path.join(FIXTURES_DIRECTORY, `${fixture.name}.sql.gz`));
    const client = await deployment.context.pool.connect();
    // The dump clears search_path, so its connection is not reused.
    await client.query(String(gunzipSync(dump))).finally(() => client.release(true));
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
