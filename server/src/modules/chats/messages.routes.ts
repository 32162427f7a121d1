import { createPageSchema, idParamsSchema } from '@eloba/contract/common';
import {
  messageQuerySchema,
  messageSchema,
  threadChangesQuerySchema,
  threadChangesSchema,
} from '@eloba/contract/messages';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { getThreadChanges } from './messages.changes';
import { deleteMessage } from './messages.deletion';
import { listMessages } from './messages.queries';

export function registerMessageRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/threads/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: messageQuerySchema,
        response: { 200: createPageSchema(messageSchema) },
      },
    },
    ({ viewer, params, query }) => listMessages(context, viewer, params.id, query),
  );

  app.get(
    '/threads/:id/changes',
    {
      schema: {
        params: idParamsSchema,
        querystring: threadChangesQuerySchema,
        response: { 200: threadChangesSchema },
      },
    },
    ({ viewer, params, query }) => getThreadChanges(context, viewer, params.id, query),
  );

  app.delete(
    '/messages/:id',
    { schema: { params: idParamsSchema } },
    async ({ viewer, params }, reply) => {
      await deleteMessage(context, viewer, params.id);
      return reply.status(204).send();
    },
  );
}
