import { and, isNull, lte } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { notifyPoster } from './listings.notifications';
import { listings } from './listings.tables';

export function closeExpiredListings(context: ServerContext): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .update(listings)
      .set({ closedReason: 'expired' })
      .where(and(isNull(listings.closedReason), lte(listings.expiresAt, context.clock.now())))
      .returning({ id: listings.id, posterId: listings.posterId, title: listings.title });
    for (const row of rows) await notifyPoster(transaction, row, 'listing_expired');
  });
}
