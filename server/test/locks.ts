import { vi } from 'vitest';
import type { ServerContext } from '../src/platform/context';

/** Resolves once a query in the context's database is waiting for a lock. */
export async function waitForBlockedQuery({ pool }: ServerContext): Promise<void> {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await pool.query(query)).rowCount === 1, 20_000);
}
