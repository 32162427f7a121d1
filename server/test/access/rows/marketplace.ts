import {
  type AccessRow,
  buildItemInput,
  buildListInput,
  buildSublistInput,
  CLIENT_ID,
  LISTED_FOR_OWNER,
  LISTED_FOR_UNBLOCKED,
  MEMBERS,
  MODERATOR,
  NO_PAGE,
  NOBODY,
  OWNER,
  OWNER_AND_MODERATOR,
  PUBLIC,
  UNBLOCKED,
  UNBLOCKED_OTHERS,
  UNLISTED,
} from '../policies';

const LISTING_FIELDS = {
  kind: 'housing',
  category: 'rental',
  title: 'Room',
  description: 'A quiet room.',
  price: 500,
  currency: 'EUR',
  rooms: 1,
  deposit: 1000,
  availableFrom: '2100-01-01',
};
const FILTERS = { q: 'Offer', kind: 'housing', minPrice: 1, maxPrice: 1000, currency: 'EUR' };
const REASON = { reason: 'Against the rules.' };

export const MARKETPLACE_ROWS: AccessRow[] = [
  ['GET /listings', LISTED_FOR_UNBLOCKED, ({ listing }) => buildListInput(listing.id, FILTERS)],
  [
    'GET /listings (pending job)',
    UNLISTED,
    ({ pendingJob: { id, posterId, cityId } }) => buildListInput(id, { posterId, cityId }),
  ],
  ['GET /me/listings', LISTED_FOR_OWNER, ({ pendingJob }) => buildListInput(pendingJob.id)],
  ['GET /me/saved-listings', LISTED_FOR_OWNER, ({ listing }) => buildListInput(listing.id)],
  [
    'POST /listings',
    MEMBERS,
    ({ groupId }) => ({ body: { ...LISTING_FIELDS, ...CLIENT_ID, cityId: groupId } }),
  ],
  ['GET /listings/:id', UNBLOCKED, ({ listing }) => buildItemInput(listing.id)],
  [
    'GET /listings/:id (pending job)',
    OWNER_AND_MODERATOR,
    ({ pendingJob }) => buildItemInput(pendingJob.id),
  ],
  [
    'PATCH /listings/:id',
    OWNER,
    ({ listing, photoKey }) =>
      buildItemInput(listing.id, { ...LISTING_FIELDS, photos: [photoKey] }),
  ],
  ['POST /listings/:id/relist', OWNER, ({ listing }) => buildItemInput(listing.id)],
  ['DELETE /listings/:id', OWNER, ({ listing }) => buildItemInput(listing.id)],
  ['PUT /listings/:id/save', UNBLOCKED, ({ listing }) => buildItemInput(listing.id)],
  ['DELETE /listings/:id/save', MEMBERS, ({ listing }) => buildItemInput(listing.id)],
  ['GET /l/:id', PUBLIC, ({ listing }) => buildItemInput(listing.id)],
  ['GET /l/:id (pending job)', NO_PAGE, ({ pendingJob }) => buildItemInput(pendingJob.id)],

  [
    'POST /listings/:id/applications',
    UNBLOCKED_OTHERS,
    ({ job }) => buildItemInput(job.id, { note: 'I can start today.', ...CLIENT_ID }),
  ],
  ['GET /listings/:id/applications', OWNER, ({ job }) => buildSublistInput(job.id)],
  ['GET /me/applications', UNLISTED, ({ friend }) => buildListInput(friend.id)],

  [
    'POST /reports',
    UNBLOCKED_OTHERS,
    ({ listing }) => ({
      body: { targetType: 'listing', targetId: listing.id, ...REASON, ...CLIENT_ID },
    }),
  ],
  [
    'POST /reports (message)',
    { ...NOBODY, owner: 'invalid' },
    ({ message }) => ({ body: { targetType: 'message', targetId: message.id, ...REASON } }),
  ],
  ['GET /moderation/counts', MODERATOR],
  ['GET /moderation/listings', MODERATOR, ({ pendingJob }) => buildListInput(pendingJob.id)],
  ['GET /moderation/cases', MODERATOR, ({ report }) => buildListInput(report.id)],
  [
    'GET /moderation/cases/:id/reports',
    MODERATOR,
    ({ reportCase, report }) => buildSublistInput(reportCase?.id, report.id),
  ],
  [
    'GET /moderation/reports/:id/files/:key/:fileName',
    MODERATOR,
    ({ report: { id }, post }) => ({
      params: { id, key: post.mediaKeys[0], fileName: 'image.webp' },
    }),
  ],
  [
    'GET /moderation/reports/:id/files/:key/:fileName (unreported file)',
    NOBODY,
    ({ report: { id }, message }) => ({
      params: { id, key: message.body, fileName: 'image.webp' },
    }),
  ],
  ['GET /moderation/bans', MODERATOR, ({ banned }) => buildListInput(banned.id)],
  ['GET /moderation/audit-log', MODERATOR, ({ job }) => buildListInput(job.id)],
  [
    'POST /moderation/listings/:id/approve',
    MODERATOR,
    ({ pendingJob: { id, revision } }) => buildItemInput(id, { revision }),
  ],
  [
    'POST /moderation/listings/:id/reject',
    MODERATOR,
    ({ pendingJob: { id, revision } }) => buildItemInput(id, { revision, ...REASON }),
  ],
  [
    'POST /moderation/cases/:id/decision',
    MODERATOR,
    ({ reportCase }) => buildItemInput(reportCase?.id, { action: 'remove', ...REASON }),
  ],
  ['PUT /moderation/users/:id/ban', MODERATOR, ({ owner }) => buildItemInput(owner.id, REASON)],
  ['DELETE /moderation/users/:id/ban', MODERATOR, ({ banned }) => buildItemInput(banned.id)],
];
