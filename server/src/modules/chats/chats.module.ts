import type { ServerModule } from '../../platform/module';

export const chatsModule: ServerModule = {};
