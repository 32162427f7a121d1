import { idParamsSchema } from '@eloba/contract/common';
import { listingSchema } from '@eloba/contract/listings';
import {
  approveListingSchema,
  caseDecisionSchema,
  decisionReasonSchema,
  rejectListingSchema,
} from '@eloba/contract/moderation';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { setBan } from './bans.service';
import { decideCase, decideListing } from './decisions.service';

const config = { access: 'moderator' } as const;
const listingRouteSchema = { params: idParamsSchema, response: { 200: listingSchema } };

export function registerDecisionRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    '/moderation/listings/:id/approve',
    { config, schema: { ...listingRouteSchema, body: approveListingSchema } },
    (request) => decideListing(context, request.viewer, request.params.id, request.body),
  );

  app.post(
    '/moderation/listings/:id/reject',
    { config, schema: { ...listingRouteSchema, body: rejectListingSchema } },
    (request) => decideListing(context, request.viewer, request.params.id, request.body),
  );

  app.post(
    '/moderation/cases/:id/decision',
    { config, schema: { params: idParamsSchema, body: caseDecisionSchema } },
    async (request, reply) => {
      await decideCase(context, request.viewer, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.put(
    '/moderation/users/:id/ban',
    { config, schema: { params: idParamsSchema, body: decisionReasonSchema } },
    async (request, reply) => {
      await setBan(context, request.viewer, request.params.id, request.body.reason);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/moderation/users/:id/ban',
    { config, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await setBan(context, request.viewer, request.params.id, null);
      return reply.status(204).send();
    },
  );
}
