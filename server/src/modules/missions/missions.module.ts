import type { ServerModule } from '../../platform/module';

export const missionsModule: ServerModule = {};
