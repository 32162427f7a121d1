import type { ServerModule } from '../../platform/module';
import { anonymizeAuditEntries } from './audit.service';
import { registerDecisionRoutes } from './decisions.routes';
import { registerQueueRoutes } from './queue.routes';
import { registerReportRoutes } from './reports.routes';
import { listOwnReports } from './reports.service';

export const moderationModule: ServerModule = {
  registerRoutes(app, context) {
    registerReportRoutes(app, context);
    registerQueueRoutes(app, context);
    registerDecisionRoutes(app, context);
  },
  listeners: {
    accountDeleting: (transaction, { userId }) => anonymizeAuditEntries(transaction, userId),
  },
  exportAccountData: async (context, userId) => ({
    reports: await listOwnReports(context, userId),
  }),
};
