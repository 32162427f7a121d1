import {
  HELP_REQUEST_LIFETIME_MS,
  type HelpRequest,
  helpUpdatedEvent,
  type UpdateHelpRequestInput,
} from '@eloba/contract/help';
import { eq } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { publishEvent } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { requireCity } from '../groups/cities.service';
import { deleteNotifications } from '../notifications/notifications.service';
import { enqueueCityAlert } from './help.alerts';
import {
  createEndedError,
  getHelpRequest,
  getOwnHelpRequest,
  lockHelpRequest,
} from './help.queries';
import { helpOffers, helpRequests, helpViews } from './help.tables';

/** Written whenever a request ends. */
export const ERASED_PRIVATE_VALUES = { lat: null, lng: null, contactPref: null };

async function saveChanges(
  transaction: ServerContext,
  id: string,
  changes: Partial<typeof helpRequests.$inferInsert>,
): Promise<void> {
  await transaction.db.update(helpRequests).set(changes).where(eq(helpRequests.id, id));
  const offers = await transaction.db.select().from(helpOffers).where(eq(helpOffers.requestId, id));
  const helperIds = offers.map((offer) => offer.helperId);
  await publishEvent(transaction, helperIds, helpUpdatedEvent, { id });
}

/** Runs `work` in a transaction that holds the lock of a request that the viewer wrote. */
function runAsAuthor<Result>(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  work: (transaction: ServerContext, request: HelpRequest) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await lockHelpRequest(transaction, id);
    return work(transaction, await getOwnHelpRequest(transaction, viewer.id, id));
  });
}

export function updateHelpRequest(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  input: UpdateHelpRequestInput,
) {
  return runAsAuthor(context, viewer, id, async (transaction, request) => {
    if (request.status !== 'open') throw createEndedError(request.status);
    if (Object.keys(input).length === 0) return request;
    if (input.cityId) await requireCity(transaction, input.cityId);
    await saveChanges(transaction, id, input);
    await enqueueCityAlert(transaction, id);
    return getHelpRequest(transaction, viewer.id, id);
  });
}

/** Restarts the request's lifetime. An expired request reopens without its location and contact. */
export function renewHelpRequest(context: ServerContext, viewer: Viewer, id: string) {
  return runAsAuthor(context, viewer, id, async (transaction, request) => {
    if (request.status === 'resolved') throw createEndedError(request.status);
    await saveChanges(transaction, id, {
      ...(request.status === 'expired' && ERASED_PRIVATE_VALUES),
      status: 'open',
      expiresAt: addMilliseconds(context.clock.now(), HELP_REQUEST_LIFETIME_MS),
      isExpiryWarningSent: false,
    });
    return getHelpRequest(transaction, viewer.id, id);
  });
}

export function resolveHelpRequest(context: ServerContext, viewer: Viewer, id: string) {
  return runAsAuthor(context, viewer, id, async (transaction) => {
    await saveChanges(transaction, id, { ...ERASED_PRIVATE_VALUES, status: 'resolved' });
    return getHelpRequest(transaction, viewer.id, id);
  });
}

export async function eraseHelpRequest(transaction: ServerContext, id: string): Promise<void> {
  await saveChanges(transaction, id, { ...ERASED_PRIVATE_VALUES, status: 'deleted', text: '' });
  await transaction.db.delete(helpOffers).where(eq(helpOffers.requestId, id));
  await transaction.db.delete(helpViews).where(eq(helpViews.requestId, id));
  await deleteNotifications(transaction, [id]);
}

export function deleteHelpRequest(context: ServerContext, viewer: Viewer, id: string) {
  return runAsAuthor(context, viewer, id, (transaction) => eraseHelpRequest(transaction, id));
}
