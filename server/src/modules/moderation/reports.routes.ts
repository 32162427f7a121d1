import { HOUR_MS } from '@eloba/contract/durations';
import { createReportSchema, reportSchema } from '@eloba/contract/reports';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import type { RateLimit } from '../../platform/rate-limit';
import { createReport } from './reports.service';

const REPORTS_PER_ACCOUNT: RateLimit = { name: 'reports', max: 60, windowMs: HOUR_MS };

export function registerReportRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    '/reports',
    {
      config: { rateLimit: REPORTS_PER_ACCOUNT },
      schema: { body: createReportSchema, response: { 201: reportSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createReport(context, request.viewer, request.body)),
  );
}
