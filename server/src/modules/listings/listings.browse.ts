import { type Page, type PageQuery } from '@eloba/contract/common';
import type { Listing, ListingQuery } from '@eloba/contract/listings';
import { and, desc, eq, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import {
  buildLiveListingFilter,
  buildVisibleListingFilter,
  selectListings,
  toListing,
} from './listings.queries';
import { listings, savedListings } from './listings.tables';

const ORDERINGS = {
  publishedAt: { columns: [listings.publishedAt, listings.id], direction: 'desc' },
  createdAt: { columns: [listings.createdAt, listings.id], direction: 'desc' },
  queuedAt: { columns: [listings.queuedAt, listings.id], direction: 'asc' },
  savedAt: { columns: [savedListings.savedAt, savedListings.listingId], direction: 'desc' },
} as const;

async function getListingPage(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
  sortField: keyof typeof ORDERINGS,
  condition: SQL | undefined,
): Promise<Page<Listing>> {
  const { columns, direction } = ORDERINGS[sortField];
  const [timeColumn, idColumn] = columns;
  const isAfterCursor = buildCursorFilter(query.cursor, timeColumn, idColumn, direction);
  const rows = await selectListings(context, viewer.id)
    .where(and(condition, isNotNull(timeColumn), isAfterCursor))
    .orderBy(...columns.map((column) => (direction === 'desc' ? desc(column) : column)))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    ({ listing, savedAt }) => [{ ...listing, savedAt }[sortField] ?? listing.createdAt, listing.id],
    (row) => toListing(context, row),
  );
}

export async function browseListings(context: ServerContext, viewer: Viewer, query: ListingQuery) {
  const exactFilters = (['kind', 'category', 'cityId', 'posterId', 'pricePeriod'] as const).map(
    (name) => (query[name] ? eq(listings[name], query[name]) : undefined),
  );
  const condition = and(
    buildLiveListingFilter(context),
    buildVisibleUserFilter(viewer.id),
    buildSearchFilter(listings.searchText, query.q),
    ...exactFilters,
  );
  return getListingPage(context, viewer, query, 'publishedAt', condition);
}

export function listOwnListings(context: ServerContext, viewer: Viewer, query: PageQuery) {
  return getListingPage(context, viewer, query, 'createdAt', eq(listings.posterId, viewer.id));
}

export function listSavedListings(context: ServerContext, viewer: Viewer, query: PageQuery) {
  return getListingPage(context, viewer, query, 'savedAt', buildVisibleListingFilter(viewer.id));
}

/** Lists what awaits a moderator, oldest first. */
export function listQueuedListings(context: ServerContext, viewer: Viewer, query: PageQuery) {
  const condition = and(isNull(listings.closedReason), not(users.banned));
  return getListingPage(context, viewer, query, 'queuedAt', condition);
}
