import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { isWriteRequest } from '../../platform/http/account-rate-limits';
import type { HttpApp } from '../../platform/http/app';
import type { Viewer } from '../../platform/viewer';
import { assertNotBanned, authenticateToken } from './auth.service';

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

/** Enforces each route's `config.access` before the body is read. */
export function registerAccessGuard(app: HttpApp, context: ServerContext): void {
  app.decorateRequest('viewer');
  app.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const viewer = await authenticateToken(context, getBearerToken(request));
    if (access !== 'session') assertNotBanned(viewer);
    if (access === 'member' && isWriteRequest(request) && !viewer.isOnboarded) {
      throw new ApiError(
        'onboarding_required',
        'Set displayName, homeCityId and countryCode with PATCH /me first.',
      );
    }
    if (access === 'moderator' && viewer.role !== 'moderator') {
      throw new ApiError('forbidden', 'The route requires the moderator role.');
    }

    request.viewer = viewer;
  });
}

export async function authenticateMember(context: ServerContext, token: unknown): Promise<Viewer> {
  const viewer = await authenticateToken(context, token);
  assertNotBanned(viewer);
  return viewer;
}
