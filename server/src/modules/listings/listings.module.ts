import type { ServerModule } from '../../platform/module';
import { registerApplicationRoutes } from './applications.routes';
import { getApplicantCvAccess, getPhotoAccess } from './listings.access';
import { exportListingData } from './listings.export';
import { closeExpiredListings } from './listings.jobs';
import { deletePosterNotifications } from './listings.notifications';
import { holdReportedListing, listingReportTarget } from './listings.review';
import { registerListingRoutes } from './listings.routes';
import { registerPreviewRoutes } from './preview.routes';

export const listingsModule: ServerModule = {
  registerRoutes(app, context) {
    registerListingRoutes(app, context);
    registerApplicationRoutes(app, context);
    registerPreviewRoutes(app, context);
  },
  jobs: [{ name: 'listings_close_expired', schedule: '*/10 * * * *', run: closeExpiredListings }],
  listeners: {
    reportCreated: holdReportedListing,
    accountDeleting: (transaction, { userId }) => deletePosterNotifications(transaction, userId),
  },
  mediaAccess: { listing: getPhotoAccess, cv: getApplicantCvAccess },
  reportTargets: { listing: listingReportTarget },
  exportAccountData: exportListingData,
};
