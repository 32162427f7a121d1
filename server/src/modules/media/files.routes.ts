import { MINUTE_MS } from '@eloba/contract/durations';
import { mediaParamsSchema } from '@eloba/contract/media';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { createNetworkRateLimiter } from '../../platform/http/network-rate-limits';
import type { RateLimit } from '../../platform/rate-limit';
import { getBearerToken } from '../auth/auth.guard';
import { assertNotBanned, authenticateToken } from '../auth/auth.service';
import { getReadyMedia, resolveMediaAccess, sendMediaFile } from './media.files';

// A page of the feed takes dozens of files, and a CDN fetches for all of its users.
export const FILES_PER_NETWORK: RateLimit = { name: 'files', max: 60_000, windowMs: MINUTE_MS };

const fileParamsSchema = mediaParamsSchema.extend({ fileName: z.string() });

export function registerFileRoutes(app: HttpApp, context: ServerContext): void {
  const consumeSignedOutRequest = createNetworkRateLimiter(context, FILES_PER_NETWORK);

  app.get(
    '/files/:key/:fileName',
    { config: { access: 'public', skipsNetworkLimit: true }, schema: { params: fileParamsSchema } },
    async (request, reply) => {
      const token = getBearerToken(request);
      if (!token) consumeSignedOutRequest(request);
      const viewer = token ? await authenticateToken(context, token) : null;
      const row = await getReadyMedia(context, request.params.key);
      // A banned member keeps their own files, because the data export links to them.
      if (viewer && viewer.id !== row.ownerId) assertNotBanned(viewer);
      const access = await resolveMediaAccess(context, row, viewer);
      return sendMediaFile(context, reply, { row, fileName: request.params.fileName, access });
    },
  );
}
