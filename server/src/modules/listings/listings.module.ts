import type { ServerModule } from '../../platform/module';
import { registerListingRoutes } from './listings.routes';

export const listingsModule: ServerModule = {
  registerRoutes: registerListingRoutes,
};
