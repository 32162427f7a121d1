import type { ServerModule } from '../../platform/module';

export const helpModule: ServerModule = {};
