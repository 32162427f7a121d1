import { createPageSchema, idParamsSchema, pageQuerySchema } from '@eloba/contract/common';
import { mediaKeySchema } from '@eloba/contract/media';
import {
  auditEntrySchema,
  bannedUserSchema,
  caseReportSchema,
  queueCountsSchema,
  queuedListingSchema,
  reportCaseSchema,
} from '@eloba/contract/moderation';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { sendMediaFile } from '../media/media.files';
import { listAuditEntries } from './audit.service';
import { listBannedUsers } from './bans.service';
import { getListingQueue, getQueueCounts, listCaseReports, listOpenCases } from './queue.service';
import { getReportedMedia } from './reports.media';

const config = { access: 'moderator' } as const;
const fileParamsSchema = idParamsSchema.extend({ key: mediaKeySchema, fileName: z.string() });

function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return { querystring: pageQuerySchema, response: { 200: createPageSchema(itemSchema) } };
}

export function registerQueueRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/moderation/counts',
    { config, schema: { response: { 200: queueCountsSchema } } },
    (request) => getQueueCounts(context, request.viewer),
  );

  app.get(
    '/moderation/listings',
    { config, schema: createListSchema(queuedListingSchema) },
    (request) => getListingQueue(context, request.viewer, request.query),
  );

  app.get('/moderation/cases', { config, schema: createListSchema(reportCaseSchema) }, (request) =>
    listOpenCases(context, request.viewer, request.query),
  );

  app.get(
    '/moderation/cases/:id/reports',
    { config, schema: { ...createListSchema(caseReportSchema), params: idParamsSchema } },
    (request) => listCaseReports(context, request.viewer, request.params.id, request.query),
  );

  app.get(
    '/moderation/reports/:id/files/:key/:fileName',
    { config, schema: { params: fileParamsSchema } },
    async (request, reply) => {
      const { id, key, fileName } = request.params;
      const row = await getReportedMedia(context, request.viewer, id, key);
      return sendMediaFile(context, reply, { row, fileName, access: 'private' });
    },
  );

  app.get('/moderation/bans', { config, schema: createListSchema(bannedUserSchema) }, (request) =>
    listBannedUsers(context, request.query),
  );

  app.get(
    '/moderation/audit-log',
    { config, schema: createListSchema(auditEntrySchema) },
    (request) => listAuditEntries(context, request.viewer, request.query),
  );
}
