import { createThreadSchema, threadSchema, updateThreadSchema } from '@eloba/contract/chats';
import { createPageSchema, idParamsSchema, searchQuerySchema } from '@eloba/contract/common';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { acceptThread } from './chats.direct';
import { getThread, listThreads } from './chats.queries';
import { createThread, setThreadMuted, updateGroupThread } from './chats.service';

export function registerThreadRoutes(app: HttpApp, context: ServerContext): void {
  const schema = { params: idParamsSchema, response: { 200: threadSchema } };

  app.get(
    '/threads',
    {
      schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(threadSchema) } },
    },
    ({ viewer, query }) => listThreads(context, viewer, query),
  );

  app.post(
    '/threads',
    { schema: { body: createThreadSchema, response: { 201: threadSchema } } },
    async ({ viewer, body }, reply) => {
      const threadId = await createThread(context, viewer, body);
      return reply.status(201).send(await getThread(context, viewer, threadId));
    },
  );

  app.get('/threads/:id', { schema }, ({ viewer, params }) =>
    getThread(context, viewer, params.id),
  );

  app.patch(
    '/threads/:id',
    { schema: { ...schema, body: updateThreadSchema } },
    async ({ viewer, params, body }) => {
      await updateGroupThread(context, viewer, params.id, body);
      return getThread(context, viewer, params.id);
    },
  );

  app.post('/threads/:id/accept', { schema }, async ({ viewer, params }) => {
    await acceptThread(context, viewer.id, params.id);
    return getThread(context, viewer, params.id);
  });

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/threads/:id/mute',
    schema,
    async handler({ viewer, params, method }) {
      await setThreadMuted(context, viewer, params.id, method === 'PUT');
      return getThread(context, viewer, params.id);
    },
  });
}
