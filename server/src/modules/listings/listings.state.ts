import { DAY_MS } from '@eloba/contract/durations';
import { LISTING_LIFETIME_DAYS } from '@eloba/contract/listings';
import { eq } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { type ListingRow, listings } from './listings.tables';

export function buildLifetime(publishedAt: Date) {
  return { publishedAt, expiresAt: addMilliseconds(publishedAt, LISTING_LIFETIME_DAYS * DAY_MS) };
}

/** A listing that is already in the queue keeps its position. */
export function buildPendingState(context: ServerContext, row: Pick<ListingRow, 'queuedAt'>) {
  const queuedAt = row.queuedAt ?? context.clock.now();
  return { reviewStatus: 'pending', rejectReason: null, queuedAt } as const;
}

/** Returns at most one row, locked until the transaction ends. */
export function lockListing(transaction: ServerContext, listingId: string): Promise<ListingRow[]> {
  return transaction.db
    .select()
    .from(listings)
    .where(eq(listings.id, listingId))
    .for('no key update');
}

export async function updateListingRow(
  transaction: ServerContext,
  listingId: string,
  changes: Partial<ListingRow>,
): Promise<void> {
  await transaction.db.update(listings).set(changes).where(eq(listings.id, listingId));
}
