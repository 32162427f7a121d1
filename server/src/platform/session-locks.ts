import type { ServerContext } from './context';
import { createPool } from './database';

/** Advisory locks on a connection of their own. PostgreSQL releases them when the process dies. */
export function createSessionLocks({ config, logger }: ServerContext) {
  const pool = createPool(config.DATABASE_URL, 1, logger);
  return {
    /** Returns false when another process holds the lock. */
    async tryLock(key: string): Promise<boolean> {
      const query = 'select where pg_try_advisory_lock(hashtextextended($1, 0))';
      return (await pool.query(query, [key])).rowCount === 1;
    },
    async unlock(key: string): Promise<void> {
      await pool.query('select pg_advisory_unlock(hashtextextended($1, 0))', [key]);
    },
    close: () => pool.end(),
  };
}

export type SessionLocks = ReturnType<typeof createSessionLocks>;
