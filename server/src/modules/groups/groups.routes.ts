import { createPageSchema, searchQuerySchema } from '@eloba/contract/common';
import { groupSchema } from '@eloba/contract/groups';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { listGroups } from './groups.service';

export function registerGroupRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/groups',
    {
      schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(groupSchema) } },
    },
    (request) => listGroups(context, request.viewer, request.query),
  );
}
