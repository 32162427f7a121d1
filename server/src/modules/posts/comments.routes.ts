import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import { commentSchema, createCommentSchema } from '@eloba/contract/posts';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { createComment, deleteComment, listComments } from './comments.service';

export function registerCommentRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/posts/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    ({ viewer, params, query }) => listComments(context, viewer.id, params.id, query),
  );

  app.post(
    '/posts/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        body: createCommentSchema,
        response: { 201: commentSchema },
      },
    },
    async ({ viewer, params, body }, reply) =>
      reply.status(201).send(await createComment(context, viewer.id, params.id, body)),
  );

  app.delete('/comments/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteComment(context, request.viewer.id, request.params.id);
    return reply.status(204).send();
  });
}
