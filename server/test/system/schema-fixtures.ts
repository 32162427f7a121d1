import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';

export const FIXTURES_DIRECTORY = path.join(import.meta.dirname, 'released-schemas');

/** Describes the populated database dump `<name>.sql.gz` of one released schema. */
export interface SchemaFixture {
  name: string;
  recordedAt: string;
  migrations: { hash: string; createdAt: number }[];
  rowCounts: Record<string, number>;
  /** Lists as the released code returned them to the member who holds `token`. */
  lists: { token: string; path: string; itemCount: number }[];
}

export function listSchemaFixtures(): SchemaFixture[] {
  return readdirSync(FIXTURES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(path.join(FIXTURES_DIRECTORY, fileName), 'utf8')));
}

/** Drizzle decides by `createdAt` whether a migration has run, so it must not change either. */
export function listMigrations(): SchemaFixture['migrations'] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
    ({ hash, folderMillis }) => ({ hash, createdAt: folderMillis }),
  );
}

export async function countRows(pool: pg.Pool): Promise<SchemaFixture['rowCounts']> {
  const tables = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const rowCounts: Record<string, number> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`select count(*)::int from "${tablename}"`);
    rowCounts[tablename] = rows[0].count;
  }
  return rowCounts;
}
