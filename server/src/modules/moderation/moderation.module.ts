import type { ServerModule } from '../../platform/module';
import { registerReportRoutes } from './reports.routes';

export const moderationModule: ServerModule = {
  registerRoutes: registerReportRoutes,
};
