import type { ServerModule } from '../../platform/module';
import { clearAuditExcerpts } from './audit.service';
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
    accountDeleting: (transaction, { userId }) => clearAuditExcerpts(transaction, userId),
  },
  exportAccountData: async (context, userId) => ({
    reports: await listOwnReports(context, userId),
  }),
};
