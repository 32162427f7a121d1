import { createPageSchema, idParamsSchema, searchQuerySchema } from '@eloba/contract/common';
import { createMissionSchema, missionSchema, updateMissionSchema } from '@eloba/contract/missions';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { createMission, deleteMission, updateMission } from './missions.editing';
import { listMissions } from './missions.service';

export function registerMissionRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/missions',
    {
      config: { access: 'public' },
      schema: {
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(missionSchema) },
      },
    },
    (request) => listMissions(context, request.query),
  );

  app.post(
    '/missions',
    {
      config: { access: 'moderator' },
      schema: { body: createMissionSchema, response: { 201: missionSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createMission(context, request.viewer, request.body)),
  );

  app.patch(
    '/missions/:id',
    {
      config: { access: 'moderator' },
      schema: {
        params: idParamsSchema,
        body: updateMissionSchema,
        response: { 200: missionSchema },
      },
    },
    (request) => updateMission(context, request.viewer, request.params.id, request.body),
  );

  app.delete(
    '/missions/:id',
    { config: { access: 'moderator' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteMission(context, request.viewer, request.params.id);
      return reply.status(204).send();
    },
  );
}
