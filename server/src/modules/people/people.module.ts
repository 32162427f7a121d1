import type { ServerModule } from '../../platform/module';
import { registerPeopleRoutes } from './people.routes';

export const peopleModule: ServerModule = {
  registerRoutes: registerPeopleRoutes,
};
