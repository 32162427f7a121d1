import type { ServerModule } from '../../platform/module';
import { deleteExpiredRateLimits } from '../../platform/rate-limit';
import { retainAddressBan, unbanAddressCommand } from './auth.bans';
import { deleteExpiredCodes } from './auth.codes';
import { registerAuthRoutes } from './auth.routes';
import { registerDeviceRoutes } from './devices.routes';
import { exportDevices } from './devices.service';

export const authModule: ServerModule = {
  registerRoutes(app, context) {
    registerAuthRoutes(app, context);
    registerDeviceRoutes(app, context);
  },
  adminCommands: [unbanAddressCommand],
  listeners: {
    accountDeleting: (transaction, { userId }) => retainAddressBan(transaction, userId),
  },
  exportAccountData: exportDevices,
  jobs: [
    { name: 'auth_delete_expired_codes', schedule: '7 * * * *', run: deleteExpiredCodes },
    { name: 'auth_delete_expired_limits', schedule: '7 * * * *', run: deleteExpiredRateLimits },
  ],
};
