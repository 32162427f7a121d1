import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '@eloba/contract/common';
import { createLicensedSoundSchema, createSoundSchema, soundSchema } from '@eloba/contract/sounds';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { getSound, listLicensedSounds, listSavedSounds, listSounds } from './sounds.queries';
import { createSound, saveSound, unsaveSound, withdrawSound } from './sounds.service';

const pageResponse = { 200: createPageSchema(soundSchema) };

export function registerSoundRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/sounds',
    { schema: { querystring: searchQuerySchema, response: pageResponse } },
    (request) => listSounds(context, request.viewer, request.query),
  );

  app.get(
    '/me/sounds',
    { schema: { querystring: pageQuerySchema, response: pageResponse } },
    (request) => listSavedSounds(context, request.viewer, request.query),
  );

  app.post(
    '/sounds',
    { schema: { body: createSoundSchema, response: { 201: soundSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createSound(context, request.viewer, request.body)),
  );

  app.get(
    '/sounds/:id',
    { schema: { params: idParamsSchema, response: { 200: soundSchema } } },
    (request) => getSound(context, request.viewer, request.params.id),
  );

  app.delete('/sounds/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await withdrawSound(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });

  app.put('/sounds/:id/save', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await saveSound(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/sounds/:id/save', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await unsaveSound(context, request.viewer, request.params.id);
    return reply.status(204).send();
  });

  app.get(
    '/moderation/sounds',
    {
      config: { access: 'moderator' },
      schema: { querystring: searchQuerySchema, response: pageResponse },
    },
    (request) => listLicensedSounds(context, request.viewer, request.query),
  );

  app.post(
    '/moderation/sounds',
    {
      config: { access: 'moderator' },
      schema: { body: createLicensedSoundSchema, response: { 201: soundSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createSound(context, request.viewer, request.body)),
  );
}
