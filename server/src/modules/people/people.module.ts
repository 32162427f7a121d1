import type { ServerModule } from '../../platform/module';
import { registerAccountRoutes } from './account.routes';
import { registerDeletionPageRoutes } from './deletion-page.routes';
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
