import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { DomainEvents, ReportTarget } from '../../platform/module';
import { notifyPoster } from './listings.notifications';
import { getClosedReason, getListing } from './listings.queries';
import { buildLifetime, buildPendingState, lockListing, updateListingRow } from './listings.state';
import type { ListingRow } from './listings.tables';

const HOLD_REPORTER_COUNT = 3;

function buildRejectedState(rejectReason: string) {
  return { reviewStatus: 'rejected', rejectReason, heldRevision: null, queuedAt: null } as const;
}

/** Locks a listing that awaits a decision and is still at the `revision` that the moderator saw. */
export async function lockQueuedListing(
  transaction: ServerContext,
  listingId: string,
  revision: number,
): Promise<ListingRow> {
  const row = requireRow(await lockListing(transaction, listingId), 'Listing');
  if (row.revision !== revision) {
    throw new ApiError('revision_changed', `The revision is ${row.revision}, not ${revision}.`);
  }
  if (!row.queuedAt) throw new ApiError('already_decided', 'The listing awaits no decision.');
  return row;
}

export async function publishListing(transaction: ServerContext, row: ListingRow): Promise<void> {
  await updateListingRow(transaction, row.id, {
    reviewStatus: 'live',
    heldRevision: null,
    queuedAt: null,
    ...buildLifetime(row.publishedAt ?? transaction.clock.now()),
  });
  if (row.reviewStatus === 'pending' && !getClosedReason(transaction, row)) {
    await notifyPoster(transaction, row, 'listing_approved');
  }
}

export async function markListingRejected(
  transaction: ServerContext,
  row: ListingRow,
  reason: string,
): Promise<void> {
  await updateListingRow(transaction, row.id, buildRejectedState(reason));
  await notifyPoster(transaction, row, 'listing_rejected', {
    category: 'moderation',
    detail: reason,
  });
}

export async function holdReportedListing(
  transaction: ServerContext,
  { targetType, targetId, openReporterCount }: DomainEvents['reportCreated'],
): Promise<void> {
  if (targetType !== 'listing' || openReporterCount < HOLD_REPORTER_COUNT) return;
  const [row] = await lockListing(transaction, targetId);
  if (row?.reviewStatus !== 'live') return;
  await updateListingRow(transaction, row.id, {
    ...buildPendingState(transaction, row),
    heldRevision: row.revision,
  });
  await notifyPoster(transaction, row, 'listing_held', { category: 'moderation' });
}

/** Ends a hold whose reports were dismissed. A listing edited during the hold stays pending. */
export async function releaseHeldListing(transaction: ServerContext, listingId: string) {
  const [row] = await lockListing(transaction, listingId);
  if (row && row.heldRevision === row.revision) await publishListing(transaction, row);
}

export const listingReportTarget: ReportTarget = {
  async getSnapshot(context, reporter, listingId) {
    const listing = await getListing(context, reporter, listingId);
    const price = listing.price === null ? null : `${listing.price} ${listing.currency}`;
    const lines = [listing.title, listing.businessName, price, listing.description];
    const text = lines.filter(Boolean).join('\n');
    return { ownerId: listing.posterId, text, mediaKeys: listing.photos };
  },
  remove: (transaction, listingId, reason) =>
    updateListingRow(transaction, listingId, buildRejectedState(reason)),
};
