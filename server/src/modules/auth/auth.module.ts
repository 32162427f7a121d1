import type { ServerModule } from '../../platform/module';
import { deleteExpiredRateLimits } from '../../platform/rate-limit';
import { deleteExpiredCodes } from './auth.codes';
import { registerAuthRoutes } from './auth.routes';

export const authModule: ServerModule = {
  registerRoutes: registerAuthRoutes,
  jobs: [
    { name: 'auth_delete_expired_codes', schedule: '7 * * * *', run: deleteExpiredCodes },
    { name: 'auth_delete_expired_limits', schedule: '7 * * * *', run: deleteExpiredRateLimits },
  ],
};
