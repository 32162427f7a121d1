import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '@eloba/contract/common';
import { personSchema, profileSchema } from '@eloba/contract/people';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { blockUser, unblockUser } from './blocks.service';
import { followUser, unfollowUser } from './follows.service';
import { getProfile, listFollows, searchPeople } from './people.profiles';

const RELATION_ROUTES = [
  { method: 'PUT', url: '/users/:id/follow', changeRelation: followUser },
  { method: 'DELETE', url: '/users/:id/follow', changeRelation: unfollowUser },
  { method: 'PUT', url: '/users/:id/block', changeRelation: blockUser },
  { method: 'DELETE', url: '/users/:id/block', changeRelation: unblockUser },
];

export function registerPeopleRoutes(app: HttpApp, context: ServerContext): void {
  const response = { 200: createPageSchema(personSchema) };

  app.get('/users', { schema: { querystring: searchQuerySchema, response } }, (request) =>
    searchPeople(context, request.viewer, request.query),
  );

  app.get(
    '/users/:id',
    { schema: { params: idParamsSchema, response: { 200: profileSchema } } },
    (request) => getProfile(context, request.viewer, request.params.id),
  );

  for (const list of ['followers', 'following'] as const) {
    app.get(
      `/users/:id/${list}`,
      { schema: { params: idParamsSchema, querystring: pageQuerySchema, response } },
      ({ viewer, params, query }) =>
        listFollows(context, viewer, { ...query, userId: params.id, list }),
    );
  }

  for (const { method, url, changeRelation } of RELATION_ROUTES) {
    app.route({
      method,
      url,
      schema: { params: idParamsSchema },
      async handler(request, reply) {
        await changeRelation(context, request.viewer, request.params.id);
        return reply.status(204).send();
      },
    });
  }
}
