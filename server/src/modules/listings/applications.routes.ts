import {
  applicationSchema,
  createApplicationSchema,
  receivedApplicationSchema,
  sentApplicationSchema,
} from '@eloba/contract/applications';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import {
  createApplication,
  listReceivedApplications,
  listSentApplications,
} from './applications.service';

export function registerApplicationRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    '/listings/:id/applications',
    {
      schema: {
        params: idParamsSchema,
        body: createApplicationSchema,
        response: { 201: applicationSchema },
      },
    },
    async ({ viewer, params, body }, reply) =>
      reply.status(201).send(await createApplication(context, viewer, params.id, body)),
  );

  app.get(
    '/listings/:id/applications',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(receivedApplicationSchema) },
      },
    },
    ({ viewer, params, query }) => listReceivedApplications(context, viewer, params.id, query),
  );

  app.get(
    '/me/applications',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(sentApplicationSchema) },
      },
    },
    ({ viewer, query }) => listSentApplications(context, viewer, query),
  );
}
