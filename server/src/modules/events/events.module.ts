import type { ServerModule } from '../../platform/module';

export const eventsModule: ServerModule = {};
