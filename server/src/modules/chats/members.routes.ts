import {
  addThreadMembersSchema,
  threadMemberParamsSchema,
  threadMemberSchema,
  threadSchema,
  updateThreadMemberSchema,
} from '@eloba/contract/chats';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '@eloba/contract/common';
import { userSummarySchema } from '@eloba/contract/people';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { listContacts } from './chats.contacts';
import { getThread } from './chats.queries';
import { addMembers, listMembers, removeMember, setMemberRole } from './members.service';

export function registerMemberRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/chat-contacts',
    {
      schema: {
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(userSummarySchema) },
      },
    },
    ({ viewer, query }) => listContacts(context, viewer, query),
  );

  app.get(
    '/threads/:id/members',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(threadMemberSchema) },
      },
    },
    ({ viewer, params, query }) => listMembers(context, viewer, params.id, query),
  );

  app.post(
    '/threads/:id/members',
    {
      schema: {
        params: idParamsSchema,
        body: addThreadMembersSchema,
        response: { 200: threadSchema },
      },
    },
    async ({ viewer, params, body }) => {
      await addMembers(context, viewer, params.id, body.memberIds);
      return getThread(context, viewer, params.id);
    },
  );

  app.patch(
    '/threads/:id/members/:userId',
    { schema: { params: threadMemberParamsSchema, body: updateThreadMemberSchema } },
    async ({ viewer, params, body }, reply) => {
      await setMemberRole(context, viewer, params.id, { id: params.userId, role: body.role });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/threads/:id/members/:userId',
    { schema: { params: threadMemberParamsSchema } },
    async ({ viewer, params }, reply) => {
      await removeMember(context, viewer, params.id, params.userId);
      return reply.status(204).send();
    },
  );
}
