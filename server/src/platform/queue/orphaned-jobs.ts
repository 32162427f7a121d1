import type { ServerContext } from '../context';
import { createSessionLocks } from '../session-locks';

const CHECK_INTERVAL_MS = 3000;

async function listUnlockedPoolIds({ pool }: ServerContext): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>(`
    with pools as materialized (
      select distinct locked_by as id from graphile_worker.jobs where locked_by is not null
    )
    select id from pools where pg_try_advisory_xact_lock(hashtextextended(id, 0))`);
  return rows.map(({ id }) => id);
}

/**
 * graphile-worker keeps a crashed worker's jobs locked for four hours. Each running pool therefore
 * holds an advisory lock on its id, and the jobs of any pool without that lock are released.
 * Returns the function that stops the checks and gives up the lock.
 */
export function startOrphanedJobRecovery(context: ServerContext, poolId: string) {
  const locks = createSessionLocks(context);
  let previouslyUnlockedIds: string[] = [];

  async function releaseOrphanedJobs(): Promise<void> {
    try {
      // A dropped connection loses its lock, so a pool gets one check's time to take it again.
      await locks.tryLock(poolId);
      const unlockedIds = await listUnlockedPoolIds(context);
      const deadIds = unlockedIds.filter((id) => previouslyUnlockedIds.includes(id));
      previouslyUnlockedIds = unlockedIds;
      if (deadIds.length === 0) return;
      await context.pool.query('select graphile_worker.force_unlock_workers($1)', [deadIds]);
    } catch (err) {
      previouslyUnlockedIds = [];
      context.logger.warn({ err }, 'Releasing orphaned jobs failed');
    }
  }

  void releaseOrphanedJobs();
  const timer = setInterval(releaseOrphanedJobs, CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return locks.close();
  };
}
