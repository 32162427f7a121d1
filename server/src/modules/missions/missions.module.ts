import type { ServerModule } from '../../platform/module';
import { loadMissions } from './missions.reference';
import { registerMissionRoutes } from './missions.routes';

export const missionsModule: ServerModule = {
  registerRoutes: registerMissionRoutes,
  loadReferenceData: loadMissions,
};
