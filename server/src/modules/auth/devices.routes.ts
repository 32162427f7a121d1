import { signedInDeviceSchema } from '@eloba/contract/auth';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { revokeSession } from './auth.service';
import { listDevices, revokeOtherSessions } from './devices.service';

export function registerDeviceRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/me/sessions',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(signedInDeviceSchema) },
      },
    },
    (request) => listDevices(context, request.viewer, request.query),
  );

  app.delete('/me/sessions/others', async (request, reply) => {
    await revokeOtherSessions(context, request.viewer);
    return reply.status(204).send();
  });

  app.delete('/me/sessions/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await revokeSession(context, request.viewer.id, request.params.id);
    return reply.status(204).send();
  });
}
