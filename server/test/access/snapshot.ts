import type pg from 'pg';

// The server writes these in the background, which could collide with inserting their rows again.
const BACKGROUND_TABLES = ['presences', 'rate_limits'];

export async function listTables(pool: pg.Pool) {
  const { rows } = await pool.query<{ name: string; columns: string }>(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name`);
  return rows;
}

/** Copies the database's rows, and returns a function that restores them. */
export async function createSnapshot(pool: pg.Pool): Promise<() => Promise<void>> {
  const tables = (await listTables(pool)).filter(({ name }) => !BACKGROUND_TABLES.includes(name));
  const copies = tables.map(({ name }) => `create table snapshot.${name} as table ${name}`);
  await pool.query(`create schema snapshot; ${copies.join(';')}`);

  // Foreign keys are checked at the end of a statement, so the order of its tables is free.
  const deletions = tables.map(({ name }) => `${name} as (delete from public.${name})`);
  const insertions = tables.map(
    ({ name, columns }) =>
      `${name} as (insert into public.${name} (${columns}) select ${columns} from snapshot.${name})`,
  );
  return async () => {
    await pool.query(`
      set local synchronous_commit = off;
      delete from rate_limits;
      with ${deletions.join()} select;
      with ${insertions.join()} select`);
  };
}
