import type { ServerModule } from '../../platform/module';
import { createJobHandler } from '../../platform/queue/jobs';
import {
  deleteExpiredNotifications,
  deleteInboxEntries,
  deleteNotificationsByActor,
  deletePersonalNotifications,
} from './inbox.service';
import { registerNotificationRoutes } from './notifications.routes';
import { deliverPush, deliverPushJob } from './push.service';

export const notificationsModule: ServerModule = {
  registerRoutes: registerNotificationRoutes,
  jobs: [
    createJobHandler(deliverPushJob, deliverPush),
    {
      name: 'notifications_delete_expired',
      schedule: '41 * * * *',
      run: deleteExpiredNotifications,
    },
  ],
  listeners: {
    accountDeleting: (transaction, { userId }) => deletePersonalNotifications(transaction, userId),
    async userBlocked(transaction, { blockerId, blockedId }) {
      await deleteInboxEntries(transaction, blockerId, blockedId);
      await deleteInboxEntries(transaction, blockedId, blockerId);
    },
    userBanned: (transaction, { userId }) => deleteNotificationsByActor(transaction, userId),
  },
};
