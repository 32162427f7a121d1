import { createPageSchema, pageQuerySchema } from '@eloba/contract/common';
import { HOUR_MS } from '@eloba/contract/durations';
import {
  accountSchema,
  banStatusSchema,
  updateAccountSchema,
  userSummarySchema,
} from '@eloba/contract/people';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import type { RateLimit } from '../../platform/rate-limit';
import { recordDeviceActivity } from '../auth/devices.service';
import { listBlockedUsers } from './blocks.service';
import { getAccount, getBanStatus, updateAccount } from './people.account';
import { deleteAccount } from './people.deletion';
import { buildAccountExport } from './people.export';

const EXPORTS_PER_ACCOUNT: RateLimit = { name: 'exports', max: 10, windowMs: HOUR_MS };

export function registerAccountRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/me',
    { config: { access: 'account' }, schema: { response: { 200: accountSchema } } },
    async ({ viewer }) => {
      // The app calls this route at launch and after each reconnection.
      await recordDeviceActivity(context, viewer.sessionId);
      return getAccount(context, viewer.id);
    },
  );

  app.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: { body: updateAccountSchema, response: { 200: accountSchema } },
    },
    (request) => updateAccount(context, request.viewer.id, request.body),
  );

  app.delete('/me', { config: { access: 'session' } }, async (request, reply) => {
    await deleteAccount(context, request.viewer.id);
    return reply.status(204).send();
  });

  app.get(
    '/me/ban',
    { config: { access: 'session' }, schema: { response: { 200: banStatusSchema } } },
    (request) => getBanStatus(context, request.viewer.id),
  );

  app.get(
    '/me/export',
    { config: { access: 'session', rateLimit: EXPORTS_PER_ACCOUNT } },
    (request) => buildAccountExport(context, request.viewer.id),
  );

  app.get(
    '/me/blocks',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(userSummarySchema) },
      },
    },
    (request) => listBlockedUsers(context, request.viewer, request.query),
  );
}
