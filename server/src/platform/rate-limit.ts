import { hash } from 'node:crypto';
import type { ErrorCode } from '@eloba/contract/errors';
import { lt, sql } from 'drizzle-orm';
import { addMilliseconds } from './clock';
import type { ServerContext } from './context';
import { ApiError, requireRow } from './errors';
import { rateLimits } from './platform.tables';

const BATCHES_PER_LIMIT = 10;

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

function createRateLimitError({ name, max, windowMs, errorCode }: RateLimit): ApiError {
  const message = `Rate limit ${name} exceeded: ${max} per ${windowMs / 1000} s.`;
  return new ApiError(errorCode ?? 'rate_limited', message);
}

/** Adds hits to the fixed window that all processes share, and returns the window's total. */
async function addHits(context: ServerContext, key: string, hitCount: number, resetsAt: Date) {
  const isExpired = sql`${rateLimits.resetsAt} <= ${context.clock.now()}`;
  const rows = await context.db
    .insert(rateLimits)
    // Hashed, because the row can outlive the account whose id is in `key`.
    .values({ key: hash('sha256', key, 'base64url'), hitCount, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hitCount: sql`${hitCount} + case when ${isExpired} then 0 else ${rateLimits.hitCount} end`,
        resetsAt: sql`case when ${isExpired} then ${resetsAt} else ${rateLimits.resetsAt} end`,
      },
    })
    .returning({ hitCount: rateLimits.hitCount });
  return requireRow(rows, 'Rate limit').hitCount;
}

/** Counts one hit by `subject`, and throws past `limit.max`. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const resetsAt = addMilliseconds(context.clock.now(), limit.windowMs);
  const totalHits = await addHits(context, `${limit.name}:${subject}`, 1, resetsAt);
  if (totalHits > limit.max) throw createRateLimitError(limit);
}

/**
 * A limiter for reads and socket events, where a query per hit would cost too much. It counts in
 * memory and adds every tenth of `limit.max` to the shared window, so each further process can
 * exceed the limit by about that tenth.
 */
export function createBatchedRateLimiter(context: ServerContext, limit: RateLimit) {
  const batchSize = Math.ceil(limit.max / BATCHES_PER_LIMIT);
  const usages = new Map<string, { localHits: number; sharedHits: number }>();
  let resetsAt = 0;

  return function consumeHit(subject: string): void {
    const now = context.clock.now().getTime();
    if (now >= resetsAt) {
      usages.clear();
      resetsAt = now + limit.windowMs;
    }
    const usage = usages.get(subject) ?? { localHits: 0, sharedHits: 0 };
    usages.set(subject, usage);
    if (Math.max(usage.localHits, usage.sharedHits) >= limit.max) throw createRateLimitError(limit);

    usage.localHits++;
    if (usage.localHits % batchSize !== 0) return;
    addHits(context, `${limit.name}:${subject}`, batchSize, new Date(resetsAt)).then(
      (totalHits) => (usage.sharedHits = totalHits),
      (err) => context.logger.warn({ err }, 'Sharing a rate limit failed'),
    );
  };
}

export async function deleteExpiredRateLimits(context: ServerContext): Promise<void> {
  await context.db.delete(rateLimits).where(lt(rateLimits.resetsAt, context.clock.now()));
}
