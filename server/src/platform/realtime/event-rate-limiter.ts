import type { Clock } from '../clock';
import { createRateLimitError, type RateLimit } from '../rate-limit';

/** Counts socket events per account in memory, because a query per event would cost too much. */
export function createEventRateLimiter(clock: Clock, limit: RateLimit) {
  const hitCounts = new Map<string, number>();
  let resetsAt = 0;

  return function consumeHit(userId: string): void {
    const now = clock.now().getTime();
    if (now >= resetsAt) {
      hitCounts.clear();
      resetsAt = now + limit.windowMs;
    }
    const hitCount = (hitCounts.get(userId) ?? 0) + 1;
    hitCounts.set(userId, hitCount);
    if (hitCount > limit.max) throw createRateLimitError(limit);
  };
}
