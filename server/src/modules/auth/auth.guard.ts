import { MINUTE_MS } from '@eloba/contract/durations';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { HttpApp } from '../../platform/http/app';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import type { Viewer } from '../../platform/viewer';
import { assertNotBanned, authenticateToken } from './auth.service';

export const WRITES_PER_ACCOUNT: RateLimit = { name: 'writes', max: 600, windowMs: MINUTE_MS };

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

/** Enforces each route's `config.access` before the body is read. */
export function registerAccessGuard(app: HttpApp, context: ServerContext): void {
  app.decorateRequest('viewer');
  app.addHook('onRequest', async (request) => {
    const { access = 'member', rateLimit } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const viewer = await authenticateToken(context, getBearerToken(request));
    const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
    if (access !== 'session') assertNotBanned(viewer);
    if (access === 'member' && isWrite && !viewer.isOnboarded) {
      throw new ApiError(
        'onboarding_required',
        'Set displayName, homeCityId and countryCode with PATCH /me first.',
      );
    }
    if (access === 'moderator' && viewer.role !== 'moderator') {
      throw new ApiError('forbidden', 'The route requires the moderator role.');
    }

    const limit = rateLimit ?? (isWrite ? WRITES_PER_ACCOUNT : undefined);
    if (limit) await consumeRateLimit(context, limit, viewer.id);
    request.viewer = viewer;
  });
}

export async function authenticateMember(context: ServerContext, token: unknown): Promise<Viewer> {
  const viewer = await authenticateToken(context, token);
  assertNotBanned(viewer);
  return viewer;
}
