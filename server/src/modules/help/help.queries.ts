import { CHAT_CONTACT_PREF, type HelpRequest } from '@eloba/contract/help';
import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { helpOffers, type HelpRequestRow, helpRequests, helpViews } from './help.tables';

const ownOffer = alias(helpOffers, 'own_offer');

export function buildOpenFilter(context: ServerContext): SQL | undefined {
  return and(eq(helpRequests.status, 'open'), gt(helpRequests.expiresAt, context.clock.now()));
}

/** A request is expired from its `expiresAt`, even before the sweep has updated the row. */
function getCurrentStatus(context: ServerContext, row: HelpRequestRow): HelpRequest['status'] {
  if (row.status === 'resolved') return 'resolved';
  return row.status === 'open' && row.expiresAt > context.clock.now() ? 'open' : 'expired';
}

export function createEndedError(status: HelpRequest['status']): ApiError {
  return new ApiError('help_request_ended', `The help request has status ${status}.`);
}

/** Selects the requests that match `condition` and that the viewer may see. */
export function selectHelpRequests(context: ServerContext, viewerId: string, condition?: SQL) {
  const viewCount = context.db.$count(helpViews, eq(helpViews.requestId, helpRequests.id));
  return context.db
    .select({
      request: helpRequests,
      author: userSummaryColumns,
      city: groups,
      offerCount: context.db.$count(helpOffers, eq(helpOffers.requestId, helpRequests.id)),
      offerThreadId: ownOffer.threadId,
      viewCount: sql<
        number | null
      >`case when ${helpRequests.authorId} = ${viewerId} then ${viewCount}::int end`,
    })
    .from(helpRequests)
    .innerJoin(users, eq(users.id, helpRequests.authorId))
    .innerJoin(groups, eq(groups.id, helpRequests.cityId))
    .leftJoin(
      ownOffer,
      and(eq(ownOffer.requestId, helpRequests.id), eq(ownOffer.helperId, viewerId)),
    )
    .where(and(ne(helpRequests.status, 'deleted'), buildVisibleUserFilter(viewerId), condition));
}

type SelectedRow = Awaited<ReturnType<typeof selectHelpRequests>>[number];

/** Every response is built here, so this decides who receives the contact and the coordinates. */
export function toHelpRequest(
  context: ServerContext,
  viewerId: string,
  row: SelectedRow,
): HelpRequest {
  const { request, city } = row;
  const status = getCurrentStatus(context, request);
  const isOpen = status === 'open';
  const hasOffered = row.offerThreadId !== null;
  const canSeeContact = isOpen && (request.authorId === viewerId || hasOffered);
  const sharedLocation = isOpen && request.lat !== null ? request : undefined;
  return {
    id: request.id,
    authorId: request.authorId,
    author: toUserSummary(context, row.author),
    category: request.category,
    urgency: request.urgency,
    cityId: city.id,
    city: toCity(city),
    lat: sharedLocation?.lat ?? city.lat,
    lng: sharedLocation?.lng ?? city.lng,
    hasPreciseLocation: sharedLocation !== undefined,
    text: request.text,
    contactPref: canSeeContact ? request.contactPref || CHAT_CONTACT_PREF : null,
    status,
    offerCount: row.offerCount,
    offerThreadId: row.offerThreadId,
    viewCount: row.viewCount,
    createdAt: request.createdAt.toISOString(),
    expiresAt: request.expiresAt.toISOString(),
  };
}

export async function getHelpRequest(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<HelpRequest> {
  const rows = await selectHelpRequests(context, viewerId, eq(helpRequests.id, id));
  return toHelpRequest(context, viewerId, requireRow(rows, 'Help request'));
}

/** Returns the request, or throws `forbidden` when the viewer can see it but is not its author. */
export async function getOwnHelpRequest(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<HelpRequest> {
  const request = await getHelpRequest(context, viewerId, id);
  if (request.authorId === viewerId) return request;
  throw new ApiError('forbidden', 'The viewer is not the author of the help request.');
}

/** Serialises the writes to one request until the transaction ends. */
export async function lockHelpRequest(transaction: ServerContext, id: string): Promise<void> {
  await transaction.db
    .select({ id: helpRequests.id })
    .from(helpRequests)
    .where(eq(helpRequests.id, id))
    .for('no key update');
}
