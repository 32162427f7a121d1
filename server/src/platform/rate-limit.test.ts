import { setImmediate } from 'node:timers/promises';
import { HOUR_MS } from '@eloba/contract/durations';
import { expect, it, vi } from 'vitest';
import { useTestServer } from '../../test/use-test-server';
import { consumeRateLimit, createBatchedRateLimiter } from './rate-limit';

const LIMIT = { name: 'test', max: 5, windowMs: HOUR_MS };
const server = useTestServer();

async function countAcceptedHits(subject, hitCount) {
  const hits = Array.from({ length: hitCount }, () =>
    consumeRateLimit(server.context, LIMIT, subject),
  );
  return (await Promise.allSettled(hits)).filter(({ status }) => status === 'fulfilled').length;
}

async function waitForIdlePool() {
  await setImmediate();
  const { pool } = server.context;
  return vi.waitUntil(() => pool.waitingCount === 0 && pool.idleCount === pool.totalCount, 30_000);
}

it('accepts exactly the limit under parallel hits', async () => {
  expect(await countAcceptedHits('parallel', 8)).toBe(5);
});

it('starts again in the next window', async () => {
  await countAcceptedHits('window', 8);
  server.clock.advance(HOUR_MS);
  expect(await countAcceptedHits('window', 8)).toBe(5);
});

it('shares a batched limit between processes', async () => {
  const consumeInFirstProcess = createBatchedRateLimiter(server.context, LIMIT);
  const consumeInSecondProcess = createBatchedRateLimiter(server.context, LIMIT);
  for (let hit = 1; hit < LIMIT.max; hit++) consumeInFirstProcess('batched');
  await waitForIdlePool();
  consumeInSecondProcess('batched');
  await waitForIdlePool();
  expect(() => consumeInSecondProcess('batched')).toThrow('Rate limit test exceeded');
});
