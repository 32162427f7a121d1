import { randomUUID } from 'node:crypto';
import type {
  CreateListingInput,
  ListingContent,
  UpdateListingInput,
} from '@eloba/contract/listings';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { deleteAttachedMedia } from '../media/media.service';
import { deleteNotifications } from '../notifications/notifications.service';
import { mergeContent, normalizeContent, prepareContentColumns } from './listings.content';
import { getClosedReason, getListing, hasExpired } from './listings.queries';
import { consumeListingQuota, lockListingQuota } from './listings.quota';
import { buildLifetime, buildPendingState, lockListing, updateListingRow } from './listings.state';
import { type ListingRow, listings, savedListings } from './listings.tables';

async function lockOwnListing(transaction: ServerContext, viewer: Viewer, listingId: string) {
  const { posterId } = await getListing(transaction, viewer, listingId);
  if (posterId !== viewer.id) throw new ApiError('forbidden', 'Only the poster changes a listing.');
  return requireRow(await lockListing(transaction, listingId), 'Listing');
}

/** True when the poster's change must wait for a moderator. */
function requiresApproval(row: ListingRow): boolean {
  return row.kind === 'job' || row.reviewStatus !== 'live';
}

export function createListing(context: ServerContext, viewer: Viewer, input: CreateListingInput) {
  const { clientId } = input;
  const content = normalizeContent(input);
  return runInTransaction(context, async (transaction) => {
    await lockListingQuota(transaction, viewer.id);
    if (clientId) {
      const [existingRow] = await transaction.db
        .select({ id: listings.id })
        .from(listings)
        .where(and(eq(listings.posterId, viewer.id), eq(listings.clientId, clientId)));
      if (existingRow) return getListing(transaction, viewer, existingRow.id);
    }
    await consumeListingQuota(transaction, viewer.id);

    const now = context.clock.now();
    const identity = { id: randomUUID(), posterId: viewer.id, clientId, createdAt: now };
    const columns = await prepareContentColumns(transaction, identity, content);
    const isJob = content.kind === 'job';
    await transaction.db.insert(listings).values({
      ...identity,
      ...columns,
      ...(!isJob && buildLifetime(now)),
      reviewStatus: isJob ? 'pending' : 'live',
      queuedAt: isJob || columns.scamSigns.length > 0 ? now : null,
    });
    return getListing(transaction, viewer, identity.id);
  });
}

async function saveRevision(transaction: ServerContext, row: ListingRow, content: ListingContent) {
  const columns = await prepareContentColumns(transaction, row, content);
  const pendingState = buildPendingState(transaction, row);
  const liveState = { queuedAt: columns.scamSigns.length > 0 ? pendingState.queuedAt : null };
  await updateListingRow(transaction, row.id, {
    ...columns,
    ...(requiresApproval(row) ? pendingState : liveState),
    revision: row.revision + 1,
  });
}

export function updateListing(
  context: ServerContext,
  viewer: Viewer,
  listingId: string,
  { status, ...changes }: UpdateListingInput,
) {
  return runInTransaction(context, async (transaction) => {
    const row = await lockOwnListing(transaction, viewer, listingId);
    const content = mergeContent(row, changes);
    if (content) await saveRevision(transaction, row, content);
    if (status === 'closed') {
      await updateListingRow(transaction, listingId, { closedReason: 'poster' });
    }
    return getListing(transaction, viewer, listingId);
  });
}

/** Reopens a closed listing, or resubmits a rejected one. */
export function relistListing(context: ServerContext, viewer: Viewer, listingId: string) {
  return runInTransaction(context, async (transaction) => {
    await lockListingQuota(transaction, viewer.id);
    const row = await lockOwnListing(transaction, viewer, listingId);
    if (getClosedReason(context, row) || row.reviewStatus === 'rejected') {
      // Only an expired listing returns to the top, and it counts as a new one.
      const isExpired = hasExpired(context, row);
      if (isExpired) await consumeListingQuota(transaction, viewer.id);
      await updateListingRow(transaction, listingId, {
        closedReason: null,
        ...(requiresApproval(row)
          ? {
              ...buildPendingState(context, row),
              ...(isExpired && { publishedAt: null, expiresAt: null }),
            }
          : isExpired && buildLifetime(context.clock.now())),
      });
    }
    return getListing(transaction, viewer, listingId);
  });
}

export function deleteListing(context: ServerContext, viewer: Viewer, listingId: string) {
  return runInTransaction(context, async (transaction) => {
    await lockOwnListing(transaction, viewer, listingId);
    await deleteAttachedMedia(transaction, { type: 'listing', id: listingId });
    await deleteNotifications(transaction, [listingId]);
    await transaction.db.delete(listings).where(eq(listings.id, listingId));
  });
}

export function saveListing(context: ServerContext, viewer: Viewer, listingId: string) {
  return runInTransaction(context, async (transaction) => {
    await lockListing(transaction, listingId);
    await getListing(transaction, viewer, listingId);
    await transaction.db
      .insert(savedListings)
      .values({ listingId, userId: viewer.id, savedAt: context.clock.now() })
      .onConflictDoNothing();
  });
}

export async function unsaveListing(context: ServerContext, viewer: Viewer, listingId: string) {
  await context.db
    .delete(savedListings)
    .where(and(eq(savedListings.listingId, listingId), eq(savedListings.userId, viewer.id)));
}
