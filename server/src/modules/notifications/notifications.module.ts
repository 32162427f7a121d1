import type { ServerModule } from '../../platform/module';

export const notificationsModule: ServerModule = {};
