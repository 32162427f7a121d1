import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { ServerContext } from './context';
import { createDatabase } from './database';
import { StartupError } from './errors';
import { migrateQueue } from './queue/runner';

const MIGRATION_LOCK_ID = 1;

/** Applies migrations and loads reference data. Processes that start together take turns. */
export async function prepareDatabase(context: ServerContext): Promise<void> {
  const client = await context.pool.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await client.query('create extension if not exists pg_trgm');
    const db = createDatabase(client);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateQueue(context);
    for (const module of context.modules) {
      await module.loadReferenceData?.({ ...context, db });
    }
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
