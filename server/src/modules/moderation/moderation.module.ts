import type { ServerModule } from '../../platform/module';

export const moderationModule: ServerModule = {};
