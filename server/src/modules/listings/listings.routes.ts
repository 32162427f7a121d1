import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import {
  createListingSchema,
  listingQuerySchema,
  listingSchema,
  updateListingSchema,
} from '@eloba/contract/listings';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { browseListings, listOwnListings, listSavedListings } from './listings.browse';
import { getListing } from './listings.queries';
import {
  createListing,
  deleteListing,
  relistListing,
  saveListing,
  unsaveListing,
  updateListing,
} from './listings.service';

const pageResponse = { 200: createPageSchema(listingSchema) };
const listSchema = { querystring: pageQuerySchema, response: pageResponse };
const itemSchema = { params: idParamsSchema, response: { 200: listingSchema } };
const commandSchema = { params: idParamsSchema };

export function registerListingRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/listings',
    { schema: { querystring: listingQuerySchema, response: pageResponse } },
    (request) => browseListings(context, request.viewer, request.query),
  );

  app.get('/me/listings', { schema: listSchema }, (request) =>
    listOwnListings(context, request.viewer, request.query),
  );

  app.get('/me/saved-listings', { schema: listSchema }, (request) =>
    listSavedListings(context, request.viewer, request.query),
  );

  app.post(
    '/listings',
    { schema: { body: createListingSchema, response: { 201: listingSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createListing(context, request.viewer, request.body)),
  );

  app.get('/listings/:id', { schema: itemSchema }, (request) =>
    getListing(context, request.viewer, request.params.id),
  );

  app.patch('/listings/:id', { schema: { ...itemSchema, body: updateListingSchema } }, (request) =>
    updateListing(context, request.viewer, request.params.id, request.body),
  );

  app.post('/listings/:id/relist', { schema: itemSchema }, (request) =>
    relistListing(context, request.viewer, request.params.id),
  );

  app.delete('/listings/:id', { schema: commandSchema }, async (request, reply) => {
    await deleteListing(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });

  app.put('/listings/:id/save', { schema: commandSchema }, async (request, reply) => {
    await saveListing(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/listings/:id/save', { schema: commandSchema }, async (request, reply) => {
    await unsaveListing(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });
}
