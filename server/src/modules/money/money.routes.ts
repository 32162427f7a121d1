import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import {
  createProviderQuoteSchema,
  providerFeesSchema,
  providerQuoteSchema,
} from '@eloba/contract/providers';
import {
  enterRateSchema,
  rateHistoryQuerySchema,
  ratePointSchema,
  rateSnapshotSchema,
  ratesQuerySchema,
} from '@eloba/contract/rates';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import {
  createProviderQuote,
  deleteProviderQuote,
  listProviderQuotes,
  updateProviderQuote,
} from './providers.service';
import { enterRate, listRateHistory, listRateSnapshots } from './rates.service';

export function registerMoneyRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/rates',
    {
      schema: {
        querystring: ratesQuerySchema,
        response: { 200: createPageSchema(rateSnapshotSchema) },
      },
    },
    async ({ query }) => ({
      items: await listRateSnapshots(context, query.base),
      nextCursor: null,
    }),
  );

  app.get(
    '/rates/history',
    {
      schema: {
        querystring: rateHistoryQuerySchema,
        response: { 200: createPageSchema(ratePointSchema) },
      },
    },
    async ({ query }) => ({ items: await listRateHistory(context, query), nextCursor: null }),
  );

  app.put(
    '/rates',
    { config: { access: 'moderator' }, schema: { body: enterRateSchema } },
    async (request, reply) => {
      await enterRate(context, request.viewer, request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/providers',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(providerQuoteSchema) },
      },
    },
    (request) => listProviderQuotes(context, request.query),
  );

  app.post(
    '/providers',
    {
      config: { access: 'moderator' },
      schema: { body: createProviderQuoteSchema, response: { 201: providerQuoteSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createProviderQuote(context, request.viewer, request.body)),
  );

  app.patch(
    '/providers/:id',
    {
      config: { access: 'moderator' },
      schema: {
        params: idParamsSchema,
        body: providerFeesSchema.partial(),
        response: { 200: providerQuoteSchema },
      },
    },
    (request) => updateProviderQuote(context, request.viewer, request.params.id, request.body),
  );

  app.delete(
    '/providers/:id',
    { config: { access: 'moderator' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteProviderQuote(context, request.viewer, request.params.id);
      return reply.status(204).send();
    },
  );
}
