import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import { DAY_MS } from '@eloba/contract/durations';
import {
  createHelpRequestSchema,
  helpOfferSchema,
  helpRequestSchema,
  nearbyHelpQuerySchema,
  updateHelpRequestSchema,
} from '@eloba/contract/help';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import type { RateLimit } from '../../platform/rate-limit';
import {
  deleteHelpRequest,
  renewHelpRequest,
  resolveHelpRequest,
  updateHelpRequest,
} from './help.editing';
import { listNearbyHelpRequests, listOwnHelpRequests } from './help.lists';
import { createHelpOffer, listHelpOffers } from './help.offers';
import { createHelpRequest, viewHelpRequest } from './help.service';

// An offer reveals contact details, so the limit keeps one account from collecting them in bulk.
const OFFERS_PER_ACCOUNT: RateLimit = { name: 'help_offers', max: 30, windowMs: DAY_MS };

const pageResponse = { 200: createPageSchema(helpRequestSchema) };
const itemSchema = { params: idParamsSchema, response: { 200: helpRequestSchema } };

export function registerHelpRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/help-requests',
    { schema: { querystring: nearbyHelpQuerySchema, response: pageResponse } },
    (request) => listNearbyHelpRequests(context, request.viewer, request.query),
  );

  app.get(
    '/me/help-requests',
    { schema: { querystring: pageQuerySchema, response: pageResponse } },
    (request) => listOwnHelpRequests(context, request.viewer, request.query),
  );

  app.post(
    '/help-requests',
    { schema: { body: createHelpRequestSchema, response: { 201: helpRequestSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createHelpRequest(context, request.viewer, request.body)),
  );

  app.get('/help-requests/:id', { schema: itemSchema }, (request) =>
    viewHelpRequest(context, request.viewer, request.params.id),
  );

  app.patch(
    '/help-requests/:id',
    { schema: { ...itemSchema, body: updateHelpRequestSchema } },
    (request) => updateHelpRequest(context, request.viewer, request.params.id, request.body),
  );

  app.post('/help-requests/:id/renew', { schema: itemSchema }, (request) =>
    renewHelpRequest(context, request.viewer, request.params.id),
  );

  app.post('/help-requests/:id/resolve', { schema: itemSchema }, (request) =>
    resolveHelpRequest(context, request.viewer, request.params.id),
  );

  app.delete(
    '/help-requests/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteHelpRequest(context, request.viewer, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/help-requests/:id/offers',
    {
      config: { rateLimit: OFFERS_PER_ACCOUNT },
      schema: { params: idParamsSchema, response: { 201: helpOfferSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createHelpOffer(context, request.viewer, request.params.id)),
  );

  app.get(
    '/help-requests/:id/offers',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(helpOfferSchema) },
      },
    },
    (request) => listHelpOffers(context, request.viewer, request.params.id, request.query),
  );
}
