import { MINUTE_MS } from '@eloba/contract/durations';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { consumeRateLimit, createBatchedRateLimiter, type RateLimit } from '../rate-limit';
import type { HttpApp } from './app';

const READS_PER_ACCOUNT: RateLimit = { name: 'reads', max: 6000, windowMs: MINUTE_MS };
const WRITES_PER_ACCOUNT: RateLimit = { name: 'writes', max: 600, windowMs: MINUTE_MS };

export function isWriteRequest({ method }: Pick<FastifyRequest, 'method'>): boolean {
  return method !== 'GET' && method !== 'HEAD';
}

/** Limits every signed-in request, by the route's `config.rateLimit` or by the defaults. */
export function registerAccountRateLimits(app: HttpApp, context: ServerContext): void {
  const consumeRead = createBatchedRateLimiter(context, READS_PER_ACCOUNT);
  const consumeWrite = createBatchedRateLimiter(context, WRITES_PER_ACCOUNT);

  app.addHook('onRequest', async (request) => {
    if (!request.viewer) return;
    const { rateLimit } = request.routeOptions.config;
    if (rateLimit) await consumeRateLimit(context, rateLimit, request.viewer.id);
    else if (isWriteRequest(request)) consumeWrite(request.viewer.id);
    else consumeRead(request.viewer.id);
  });
}
