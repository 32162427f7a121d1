import { listingSchema } from '@eloba/contract/listings';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { selectListings, toListing } from './listings.queries';
import { applications, listings, savedListings } from './listings.tables';

export async function exportListingData(context: ServerContext, userId: string) {
  const ownRows = await selectListings(context, userId).where(eq(listings.posterId, userId));
  const { listingId, jobTitle, note, createdAt } = applications;
  return {
    // Parsing drops the columns that the API does not show.
    listings: ownRows.map((row) => listingSchema.parse(toListing(context, row))),
    savedListings: await context.db
      .select({ listingId: savedListings.listingId, savedAt: savedListings.savedAt })
      .from(savedListings)
      .where(eq(savedListings.userId, userId)),
    applications: await context.db
      .select({ listingId, jobTitle, note, createdAt })
      .from(applications)
      .where(eq(applications.applicantId, userId)),
  };
}
