import type { ServerModule } from '../../platform/module';

export const soundsModule: ServerModule = {};
