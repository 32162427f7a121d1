import type { ErrorCode } from '@eloba/contract/errors';
import { lt, sql } from 'drizzle-orm';
import { addMilliseconds } from './clock';
import type { ServerContext } from './context';
import { ApiError, requireRow } from './errors';
import { rateLimits } from './platform.tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

export function createRateLimitError({ name, max, windowMs, errorCode }: RateLimit): ApiError {
  const message = `Rate limit ${name} exceeded: ${max} per ${windowMs / 1000} s.`;
  return new ApiError(errorCode ?? 'rate_limited', message);
}

/** Counts one hit by `subject` in a fixed window that all processes share; throws past `max`. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const isExpired = sql`${rateLimits.resetsAt} <= ${now}`;
  const rows = await context.db
    .insert(rateLimits)
    .values({
      key: `${limit.name}:${subject}`,
      hitCount: 1,
      resetsAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning({ hitCount: rateLimits.hitCount });
  if (requireRow(rows, 'Rate limit').hitCount > limit.max) throw createRateLimitError(limit);
}

export async function deleteExpiredRateLimits(context: ServerContext): Promise<void> {
  await context.db.delete(rateLimits).where(lt(rateLimits.resetsAt, context.clock.now()));
}
