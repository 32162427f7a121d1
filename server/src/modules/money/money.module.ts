import type { ServerModule } from '../../platform/module';

export const moneyModule: ServerModule = {};
