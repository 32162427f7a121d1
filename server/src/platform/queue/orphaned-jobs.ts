import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { createSessionLocks } from '../session-locks';

const CHECK_INTERVAL_MS = 5000;

/**
 * graphile-worker keeps a crashed worker's jobs locked for four hours. Each running pool therefore
 * holds an advisory lock on its id, and the jobs of any pool without that lock are released.
 */
export function startOrphanedJobRecovery(context: ServerContext) {
  const locks = createSessionLocks(context);
  const ownPoolIds = new Set<string>();

  async function releaseOrphanedJobs(): Promise<void> {
    try {
      // Repeated on every check, because a dropped connection loses its locks.
      for (const poolId of ownPoolIds) await locks.tryLock(poolId);
      await context.db.execute(sql`
        select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
        from graphile_worker.jobs
        where case when locked_at < now() - interval '2 seconds'
          then pg_try_advisory_xact_lock(hashtextextended(locked_by, 0)) end`);
    } catch (err) {
      context.logger.warn({ err }, 'Releasing orphaned jobs failed');
    }
  }

  const timer = setInterval(releaseOrphanedJobs, CHECK_INTERVAL_MS);
  return {
    registerPool(poolId: string): void {
      ownPoolIds.add(poolId);
      void releaseOrphanedJobs();
    },
    stop(): Promise<void> {
      clearInterval(timer);
      return locks.close();
    },
  };
}
