import type { Listing } from '@eloba/contract/listings';
import { and, eq, gt, isNull, not, or, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { toVisualMedia } from '../media/media.urls';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter, buildVisibleUserIdFilter } from '../people/people.visibility';
import { applications, type ListingRow, listings, savedListings } from './listings.tables';

/** Starts a query for listings with their poster, their city and the viewer's own state. */
export function selectListings(context: ServerContext, viewerId: string) {
  return context.db
    .select({
      listing: listings,
      poster: { ...userSummaryColumns, createdAt: users.createdAt },
      city: groups,
      savedAt: savedListings.savedAt,
      hasApplied: sql<boolean>`exists (
        select from ${applications}
        where listing_id = ${listings.id} and applicant_id = ${viewerId})`,
      applicationCount: sql<number | null>`case when ${listings.posterId} = ${viewerId} then (
        select count(*)::int from ${applications}
        where listing_id = ${listings.id}
          and ${buildVisibleUserIdFilter(viewerId, applications.applicantId)}) end`,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.posterId))
    .innerJoin(groups, eq(groups.id, listings.cityId))
    .leftJoin(
      savedListings,
      and(eq(savedListings.listingId, listings.id), eq(savedListings.userId, viewerId)),
    );
}

type ListingSelection = Awaited<ReturnType<typeof selectListings>>[number];

export function hasExpired(context: ServerContext, { expiresAt }: ListingRow): boolean {
  return expiresAt !== null && expiresAt <= context.clock.now();
}

/** Treats a listing as expired as soon as its time is up, before the sweep records it. */
export function getClosedReason(context: ServerContext, row: ListingRow): Listing['closedReason'] {
  return row.closedReason ?? (hasExpired(context, row) ? 'expired' : null);
}

export function toListing(context: ServerContext, selection: ListingSelection): Listing {
  const { listing, poster } = selection;
  const closedReason = getClosedReason(context, listing);
  return {
    ...listing,
    poster: { ...toUserSummary(context, poster), memberSince: poster.createdAt.toISOString() },
    city: toCity(selection.city),
    photos: listing.photos.map(({ key }) => key),
    media: listing.photos.map((photo) => toVisualMedia(context, photo)),
    status: closedReason ? 'closed' : listing.reviewStatus,
    closedReason,
    isHeld: listing.heldRevision !== null,
    shareUrl: `${context.config.PUBLIC_URL}/l/${listing.id}`,
    isSaved: selection.savedAt !== null,
    hasApplied: selection.hasApplied,
    applicationCount: selection.applicationCount,
    createdAt: listing.createdAt.toISOString(),
    publishedAt: listing.publishedAt?.toISOString() ?? null,
    expiresAt: listing.expiresAt?.toISOString() ?? null,
  };
}

/** True for a listing whose `status` is `live`. */
export function buildLiveListingFilter(context: ServerContext): SQL | undefined {
  return and(
    eq(listings.reviewStatus, 'live'),
    isNull(listings.closedReason),
    gt(listings.expiresAt, context.clock.now()),
  );
}

/** True when a member may open the listing, closed ones included. Join `users` on the poster. */
export function buildVisibleListingFilter(viewerId: string): SQL | undefined {
  return or(
    eq(listings.posterId, viewerId),
    and(eq(listings.reviewStatus, 'live'), buildVisibleUserFilter(viewerId)),
  );
}

/** Throws `not_found` unless the viewer may open the listing. Moderators may open any. */
export async function getListing(
  context: ServerContext,
  viewer: Pick<Viewer, 'id' | 'role'>,
  listingId: string,
): Promise<Listing> {
  const rows = await selectListings(context, viewer.id).where(
    and(
      eq(listings.id, listingId),
      viewer.role === 'moderator' ? undefined : buildVisibleListingFilter(viewer.id),
    ),
  );
  return toListing(context, requireRow(rows, 'Listing'));
}

/** Returns a live listing for a signed-out reader. */
export async function findPublicListing(context: ServerContext, listingId: string) {
  const [row] = await context.db
    .select({ listing: listings, city: groups })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.posterId))
    .innerJoin(groups, eq(groups.id, listings.cityId))
    .where(and(eq(listings.id, listingId), buildLiveListingFilter(context), not(users.banned)));
  return row;
}
