import type { ServerModule } from '../../platform/module';

export const callsModule: ServerModule = {};
