import type { ServerModule } from '../../platform/module';
import { loadCities } from './cities.service';
import { registerGroupRoutes } from './groups.routes';
import { registerMemberRoutes } from './members.routes';
import { leaveAllGroups, listMemberships } from './memberships.service';

export const groupsModule: ServerModule = {
  registerRoutes(app, context) {
    registerGroupRoutes(app, context);
    registerMemberRoutes(app, context);
  },
  loadReferenceData: loadCities,
  listeners: {
    accountDeleting: (transaction, { userId }) => leaveAllGroups(transaction, userId),
  },
  mediaAccess: { group: async () => 'public' },
  exportAccountData: async (context, userId) => ({
    memberships: await listMemberships(context, userId),
  }),
};
