import { createPageSchema, idParamsSchema } from '@eloba/contract/common';
import { listingQuerySchema, listingSchema } from '@eloba/contract/listings';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { browseListings } from './listings.browse';
import { getListing } from './listings.queries';

export function registerListingRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/listings',
    {
      schema: {
        querystring: listingQuerySchema,
        response: { 200: createPageSchema(listingSchema) },
      },
    },
    (request) => browseListings(context, request.viewer, request.query),
  );

  app.get(
    '/listings/:id',
    { schema: { params: idParamsSchema, response: { 200: listingSchema } } },
    (request) => getListing(context, request.viewer, request.params.id),
  );
}
