import {
  codeDeliverySchema,
  createSessionSchema,
  requestCodeSchema,
  sessionSchema,
  signInMethodsSchema,
} from '@eloba/contract/auth';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { sendCode } from './auth.codes';
import { createSession, revokeSession } from './auth.service';

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/auth/methods',
    { config: { access: 'public' }, schema: { response: { 200: signInMethodsSchema } } },
    () => ({ mail: true, phone: context.sms !== null }),
  );

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { body: requestCodeSchema, response: { 200: codeDeliverySchema } },
    },
    (request) => sendCode(context, 'signIn', request.body, request.ip),
  );

  app.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: { body: createSessionSchema, response: { 200: sessionSchema } },
    },
    (request) => createSession(context, request.body),
  );

  app.delete('/auth/session', { config: { access: 'session' } }, async ({ viewer }, reply) => {
    await revokeSession(context, viewer.id, viewer.sessionId);
    return reply.status(204).send();
  });
}
