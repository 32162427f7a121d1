import type { ServerModule } from '../../platform/module';
import { loadCities } from './cities.service';
import { registerGroupRoutes } from './groups.routes';

export const groupsModule: ServerModule = {
  registerRoutes: registerGroupRoutes,
  loadReferenceData: loadCities,
};
