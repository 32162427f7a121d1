import type { ServerModule } from '../../platform/module';
import { registerAccountRoutes } from './account.routes';
import { registerDeletionPageRoutes } from './deletion-page.routes';
import { adjustNetworkCounts } from './follows.service';
import { getAvatarAccess, getCvAccess, requireVisibleUser } from './people.access';
import { grantModeratorCommand, revokeModeratorCommand } from './people.commands';
import { exportPeopleData } from './people.export';
import { registerPeopleRoutes } from './people.routes';

export const peopleModule: ServerModule = {
  registerRoutes(app, context) {
    registerAccountRoutes(app, context);
    registerPeopleRoutes(app, context);
    registerDeletionPageRoutes(app, context);
  },
  adminCommands: [grantModeratorCommand, revokeModeratorCommand],
  listeners: {
    userBanned: (transaction, { userId }) => adjustNetworkCounts(transaction, userId, -1),
    userUnbanned: (transaction, { userId }) => adjustNetworkCounts(transaction, userId, 1),
  },
  mediaAccess: { avatar: getAvatarAccess, cv: getCvAccess },
  reportTargets: {
    user: {
      async getSnapshot(context, reporter, id) {
        const user = await requireVisibleUser(context, reporter.id, id);
        return {
          ownerId: id,
          text: [user.displayName, user.bio, user.skills.join(', ')].filter(Boolean).join('\n'),
          mediaKeys: user.avatarKey ? [user.avatarKey] : [],
        };
      },
    },
  },
  exportAccountData: exportPeopleData,
};
