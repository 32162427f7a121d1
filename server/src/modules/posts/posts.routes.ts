import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '@eloba/contract/common';
import {
  createPostSchema,
  postListQuerySchema,
  postSchema,
  tagSchema,
} from '@eloba/contract/posts';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { listFollowingFeed } from './feed.following';
import { listTrendingFeed } from './feed.trending';
import { listPosts } from './posts.lists';
import { setPostLiked, setPostSaved } from './posts.reactions';
import { deletePost } from './posts.removal';
import { createPost, getPost, retryPost } from './posts.service';
import { listTags } from './tags.lists';

const postPageResponse = { 200: createPageSchema(postSchema) };
const postRouteSchema = { params: idParamsSchema, response: { 200: postSchema } };
const likeStateSchema = postSchema.pick({ isLiked: true, likeCount: true });
const saveStateSchema = postSchema.pick({ isSaved: true });

const feedRouteOptions = {
  schema: { querystring: pageQuerySchema, response: postPageResponse },
  // The feed queries select exactly the contract's fields, so the schema has nothing to strip.
  serializerCompiler: () => JSON.stringify,
};

export function registerPostRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/feed/following', feedRouteOptions, (request) =>
    listFollowingFeed(context, request.viewer.id, request.query),
  );

  app.get('/feed/trending', feedRouteOptions, (request) =>
    listTrendingFeed(context, request.viewer.id, request.query),
  );

  app.get(
    '/posts',
    { schema: { querystring: postListQuerySchema, response: postPageResponse } },
    (request) => listPosts(context, request.viewer.id, request.query),
  );

  app.get(
    '/tags',
    { schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(tagSchema) } } },
    (request) => listTags(context, request.viewer.id, request.query),
  );

  app.post(
    '/posts',
    { schema: { body: createPostSchema, response: { 201: postSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createPost(context, request.viewer.id, request.body)),
  );

  app.get('/posts/:id', { schema: postRouteSchema }, (request) =>
    getPost(context, request.viewer.id, request.params.id),
  );

  app.post('/posts/:id/retry', { schema: postRouteSchema }, (request) =>
    retryPost(context, request.viewer.id, request.params.id),
  );

  app.delete('/posts/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await deletePost(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/posts/:id/like',
    schema: { params: idParamsSchema, response: { 200: likeStateSchema } },
    handler: ({ viewer, params, method }) =>
      setPostLiked(context, viewer.id, params.id, method === 'PUT'),
  });

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/posts/:id/save',
    schema: { params: idParamsSchema, response: { 200: saveStateSchema } },
    handler: ({ viewer, params, method }) =>
      setPostSaved(context, viewer.id, params.id, method === 'PUT'),
  });
}
