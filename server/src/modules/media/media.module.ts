import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../platform/module';
import { createJobHandler } from '../../platform/queue/jobs';
import { registerFileRoutes } from './files.routes';
import {
  deleteAbandonedMedia,
  deleteMedia,
  deleteMediaFiles,
  deleteMediaFilesJob,
  failTimedOutMedia,
} from './media.cleanup';
import { processMedia, processMediaJob } from './media.processing';
import { media } from './media.tables';
import { registerUploadRoutes } from './uploads.routes';

export const mediaModule: ServerModule = {
  registerRoutes(app, context) {
    registerUploadRoutes(app, context);
    registerFileRoutes(app, context);
  },
  jobs: [
    { ...createJobHandler(processMediaJob, processMedia), isLongRunning: true },
    createJobHandler(deleteMediaFilesJob, deleteMediaFiles),
    { name: 'media_fail_timed_out', schedule: '* * * * *', run: failTimedOutMedia },
    { name: 'media_delete_abandoned', schedule: '23 * * * *', run: deleteAbandonedMedia },
  ],
  listeners: {
    accountDeleting: (transaction, { userId }) =>
      deleteMedia(transaction, eq(media.ownerId, userId)),
  },
};
