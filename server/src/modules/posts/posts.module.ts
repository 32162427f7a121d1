import type { ServerModule } from '../../platform/module';

export const postsModule: ServerModule = {};
