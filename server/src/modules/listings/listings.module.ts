import type { ServerModule } from '../../platform/module';

export const listingsModule: ServerModule = {};
