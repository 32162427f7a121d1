import { CURRENCIES, type Page, type PageQuery } from '@eloba/contract/common';
import type { Listing, ListingQuery } from '@eloba/contract/listings';
import { and, desc, eq, gte, isNotNull, isNull, lte, not, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { getAznValues } from '../money/rates.service';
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

/** Converts the range into each currency. A currency without an exchange rate matches nothing. */
async function buildPriceFilter(context: ServerContext, query: ListingQuery) {
  const { minPrice = null, maxPrice = null, currency: rangeCurrency } = query;
  if (!rangeCurrency || (minPrice === null && maxPrice === null)) return undefined;

  const aznValues = await getAznValues(context);
  const conditions = CURRENCIES.map((currency) => {
    const rate =
      currency === rangeCurrency
        ? 1
        : Number(aznValues[rangeCurrency]) / Number(aznValues[currency]);
    if (Number.isNaN(rate)) return undefined;
    const convertAmount = (amount: number) => Number((amount * rate).toFixed(2));
    return and(
      eq(listings.currency, currency),
      gte(listings.price, convertAmount(minPrice ?? 0)),
      maxPrice === null ? undefined : lte(listings.price, convertAmount(maxPrice)),
    );
  });
  return or(...conditions);
}

export async function browseListings(context: ServerContext, viewer: Viewer, query: ListingQuery) {
  const exactFilters = (['kind', 'category', 'cityId', 'posterId', 'pricePeriod'] as const).map(
    (name) => (query[name] ? eq(listings[name], query[name]) : undefined),
  );
  const condition = and(
    buildLiveListingFilter(context),
    buildVisibleUserFilter(viewer.id),
    buildSearchFilter(listings.searchText, query.q),
    await buildPriceFilter(context, query),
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

/** True for a listing that awaits a moderator. Join `users` on the poster. */
export const IS_QUEUED = and(
  isNotNull(listings.queuedAt),
  isNull(listings.closedReason),
  not(users.banned),
);

/** Lists the queued listings that match `condition`, oldest first. */
export function listQueuedListings(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
  condition: SQL | undefined,
) {
  return getListingPage(context, viewer, query, 'queuedAt', condition);
}
