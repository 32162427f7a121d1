import { createPageSchema, pageQuerySchema } from '@eloba/contract/common';
import {
  markReadSchema,
  notificationSchema,
  pushTokenSchema,
  unreadCountSchema,
} from '@eloba/contract/notifications';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './inbox.service';
import { registerPushToken } from './push-tokens.service';

export function registerNotificationRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/notifications',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) => listNotifications(context, request.viewer, request.query),
  );

  app.get(
    '/notifications/unread',
    { schema: { response: { 200: unreadCountSchema } } },
    (request) => countUnreadNotifications(context, request.viewer),
  );

  app.post('/notifications/read', { schema: { body: markReadSchema } }, async (request, reply) => {
    await markNotificationsRead(context, request.viewer, request.body);
    return reply.status(204).send();
  });

  app.put('/me/push-token', { schema: { body: pushTokenSchema } }, async (request, reply) => {
    await registerPushToken(context, request.viewer, request.body.token);
    return reply.status(204).send();
  });
}
