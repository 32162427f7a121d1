import { mediaParamsSchema } from '@eloba/contract/media';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { getBearerToken } from '../auth/auth.guard';
import { assertNotBanned, authenticateToken } from '../auth/auth.service';
import { getReadyMedia, resolveMediaAccess, sendMediaFile } from './media.files';

const fileParamsSchema = mediaParamsSchema.extend({ fileName: z.string() });

export function registerFileRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/files/:key/:fileName',
    { config: { access: 'public' }, schema: { params: fileParamsSchema } },
    async (request, reply) => {
      const token = getBearerToken(request);
      const viewer = token ? await authenticateToken(context, token) : null;
      const row = await getReadyMedia(context, request.params.key);
      // A banned member keeps their own files, because the data export links to them.
      if (viewer && viewer.id !== row.ownerId) assertNotBanned(viewer);
      const access = await resolveMediaAccess(context, row, viewer);
      return sendMediaFile(context, reply, { row, fileName: request.params.fileName, access });
    },
  );
}
