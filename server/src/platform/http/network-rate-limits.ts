import { MINUTE_MS } from '@eloba/contract/durations';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { getNetworkKey } from '../network-key';
import { createBatchedRateLimiter, type RateLimit } from '../rate-limit';
import type { HttpApp } from './app';

// Thousands of phones can share one address behind a carrier's NAT.
export const REQUESTS_PER_NETWORK: RateLimit = {
  name: 'public_requests',
  max: 6000,
  windowMs: MINUTE_MS,
};

/** Counts per network and route, so that a popular link cannot block sign-in. */
export function createNetworkRateLimiter(context: ServerContext, limit: RateLimit) {
  const consumeHit = createBatchedRateLimiter(context, limit);
  return (request: FastifyRequest): void =>
    consumeHit(`${request.routeOptions.url}:${getNetworkKey(context, request.ip)}`);
}

/** Limits the `public` routes that are registered after it. Other routes get no hook. */
export function registerNetworkRateLimits(app: HttpApp, context: ServerContext): void {
  const consumeRequest = createNetworkRateLimiter(context, REQUESTS_PER_NETWORK);
  const limitRequest = async (request: FastifyRequest) => consumeRequest(request);

  app.addHook('onRoute', (route) => {
    if (route.config?.access !== 'public' || route.config.skipsNetworkLimit) return;
    route.onRequest = [limitRequest, route.onRequest ?? []].flat();
  });
}
