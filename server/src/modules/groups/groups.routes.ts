import { createPageSchema, idParamsSchema } from '@eloba/contract/common';
import {
  cityInputSchema,
  createCitySchema,
  groupCoverSchema,
  groupQuerySchema,
  groupSchema,
} from '@eloba/contract/groups';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { createCity, updateCity } from './cities.admin';
import { getGroup, listGroups, setGroupCover } from './groups.service';

const groupRouteSchema = { params: idParamsSchema, response: { 200: groupSchema } };

export function registerGroupRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/groups',
    { schema: { querystring: groupQuerySchema, response: { 200: createPageSchema(groupSchema) } } },
    ({ viewer, query }) => listGroups(context, viewer, query),
  );

  app.get('/groups/:id', { schema: groupRouteSchema }, ({ viewer, params }) =>
    getGroup(context, viewer, params.id),
  );

  app.post(
    '/groups',
    {
      config: { access: 'moderator' },
      schema: { body: createCitySchema, response: { 201: groupSchema } },
    },
    async ({ viewer, body }, reply) => {
      const cityId = await createCity(context, viewer, body);
      return reply.status(201).send(await getGroup(context, viewer, cityId));
    },
  );

  app.put(
    '/groups/:id',
    { config: { access: 'moderator' }, schema: { ...groupRouteSchema, body: cityInputSchema } },
    async ({ viewer, params, body }) => {
      await updateCity(context, viewer, params.id, body);
      return getGroup(context, viewer, params.id);
    },
  );

  app.put(
    '/groups/:id/cover',
    { schema: { ...groupRouteSchema, body: groupCoverSchema } },
    ({ viewer, params, body }) => setGroupCover(context, viewer, params.id, body.coverKey),
  );
}
