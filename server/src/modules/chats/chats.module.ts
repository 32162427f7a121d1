import type { ServerModule } from '../../platform/module';
import { exportChats, removeAccountFromChats, replaceBannedAdmin } from './chats.account';
import { acceptRequestFrom, findDirectThreads } from './chats.direct';
import { publishThreadUpdate } from './chats.membership';
import { registerThreadRoutes } from './chats.routes';
import { registerChatEvents } from './chats.socket';
import {
  getMessageMediaAccess,
  getMessageSnapshot,
  getThreadPhotoAccess,
} from './chats.visibility';
import { registerMemberRoutes } from './members.routes';
import { removeMessage } from './messages.deletion';
import { registerMessageRoutes } from './messages.routes';
import { expirePresences } from './presence.tracker';

export const chatsModule: ServerModule = {
  registerRoutes(app, context) {
    registerThreadRoutes(app, context);
    registerMemberRoutes(app, context);
    registerMessageRoutes(app, context);
  },
  registerSocketEvents: registerChatEvents,
  jobs: [{ name: 'chats_expire_presences', schedule: '* * * * *', run: expirePresences }],
  listeners: {
    accountDeleting: (transaction, { userId }) => removeAccountFromChats(transaction, userId),
    userBanned: (transaction, { userId }) => replaceBannedAdmin(transaction, userId),
    userFollowed: (transaction, { followerId, followeeId }) =>
      acceptRequestFrom(transaction, followerId, followeeId),
    async userBlocked(transaction, { blockerId, blockedId }) {
      const [thread] = await findDirectThreads(transaction, blockerId, blockedId);
      if (thread) await publishThreadUpdate(transaction, thread.id);
    },
  },
  mediaAccess: { message: getMessageMediaAccess, thread: getThreadPhotoAccess },
  reportTargets: { message: { getSnapshot: getMessageSnapshot, remove: removeMessage } },
  exportAccountData: exportChats,
};
