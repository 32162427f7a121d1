import type { ServerModule } from '../../platform/module';
import { createJobHandler } from '../../platform/queue/jobs';
import { sendCityAlert, sendCityAlertJob } from './help.alerts';
import { eraseHelpRequest } from './help.editing';
import { sweepHelpRequests } from './help.jobs';
import { deleteHelpOffers } from './help.offers';
import { getHelpRequest } from './help.queries';
import { registerHelpRoutes } from './help.routes';
import { exportHelpData } from './help.service';

export const helpModule: ServerModule = {
  registerRoutes: registerHelpRoutes,
  jobs: [
    createJobHandler(sendCityAlertJob, sendCityAlert),
    { name: 'help_sweep', schedule: '*/5 * * * *', run: sweepHelpRequests },
  ],
  listeners: {
    userBanned: (transaction, { userId }) => deleteHelpOffers(transaction, { helperId: userId }),
    async userBlocked(transaction, { blockerId, blockedId }) {
      await deleteHelpOffers(transaction, { helperId: blockerId, authorId: blockedId });
      await deleteHelpOffers(transaction, { helperId: blockedId, authorId: blockerId });
    },
  },
  reportTargets: {
    help: {
      async getSnapshot(context, reporter, id) {
        const { authorId, text } = await getHelpRequest(context, reporter.id, id);
        return { ownerId: authorId, text, mediaKeys: [] };
      },
      remove: eraseHelpRequest,
    },
  },
  exportAccountData: exportHelpData,
};
