import { DAY_MS } from '@eloba/contract/durations';
import { MAX_LISTINGS_PER_DAY } from '@eloba/contract/listings';
import { and, eq, lte } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError } from '../../platform/errors';
import { listingQuotaEntries } from './listings.tables';

export function lockListingQuota(transaction: ServerContext, posterId: string): Promise<void> {
  return acquireTransactionLock(transaction.db, `listing_quota:${posterId}`);
}

/** Counts one listing in a rolling 24 hours, or throws. The caller holds `lockListingQuota`. */
export async function consumeListingQuota({ db, clock }: ServerContext, posterId: string) {
  const now = clock.now();
  const isOwnEntry = eq(listingQuotaEntries.posterId, posterId);
  const isOutsideWindow = lte(listingQuotaEntries.createdAt, addMilliseconds(now, -DAY_MS));
  await db.delete(listingQuotaEntries).where(and(isOwnEntry, isOutsideWindow));
  if ((await db.$count(listingQuotaEntries, isOwnEntry)) >= MAX_LISTINGS_PER_DAY) {
    const message = `An account posts at most ${MAX_LISTINGS_PER_DAY} listings in 24 hours.`;
    throw new ApiError('listing_limit_reached', message);
  }
  await db.insert(listingQuotaEntries).values({ posterId, createdAt: now });
}
