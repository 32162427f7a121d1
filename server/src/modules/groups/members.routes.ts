import { createPageSchema, idParamsSchema } from '@eloba/contract/common';
import {
  groupAdminParamsSchema,
  groupMemberQuerySchema,
  groupMemberSchema,
  groupSchema,
  updateMembershipSchema,
} from '@eloba/contract/groups';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { setGroupRole } from './admins.service';
import { listGroupMembers } from './members.service';
import { joinGroup, leaveGroup, setMembershipHidden } from './memberships.service';

const membershipRouteSchema = { params: idParamsSchema, response: { 200: groupSchema } };
const adminRouteOptions = {
  config: { access: 'moderator' },
  schema: { params: groupAdminParamsSchema },
} as const;

export function registerMemberRoutes(app: HttpApp, context: ServerContext): void {
  app.put('/groups/:id/membership', { schema: membershipRouteSchema }, ({ viewer, params }) =>
    joinGroup(context, viewer, params.id),
  );

  app.patch(
    '/groups/:id/membership',
    { schema: { ...membershipRouteSchema, body: updateMembershipSchema } },
    ({ viewer, params, body }) => setMembershipHidden(context, viewer, params.id, body.isHidden),
  );

  app.delete('/groups/:id/membership', { schema: membershipRouteSchema }, ({ viewer, params }) =>
    leaveGroup(context, viewer, params.id),
  );

  app.get(
    '/groups/:id/members',
    {
      schema: {
        params: idParamsSchema,
        querystring: groupMemberQuerySchema,
        response: { 200: createPageSchema(groupMemberSchema) },
      },
    },
    ({ viewer, params, query }) => listGroupMembers(context, viewer, params.id, query),
  );

  app.put('/groups/:id/admins/:userId', adminRouteOptions, async ({ viewer, params }, reply) => {
    await setGroupRole(context, viewer, params.id, params.userId, 'admin');
    return reply.status(204).send();
  });

  app.delete('/groups/:id/admins/:userId', adminRouteOptions, async ({ viewer, params }, reply) => {
    await setGroupRole(context, viewer, params.id, params.userId, 'member');
    return reply.status(204).send();
  });
}
