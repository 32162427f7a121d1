import { accountSchema, updateAccountSchema } from '@eloba/contract/people';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { getAccount, updateAccount } from './people.account';

export function registerPeopleRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/me',
    { config: { access: 'account' }, schema: { response: { 200: accountSchema } } },
    (request) => getAccount(context, request.viewer.id),
  );

  app.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: { body: updateAccountSchema, response: { 200: accountSchema } },
    },
    (request) => updateAccount(context, request.viewer.id, request.body),
  );
}
