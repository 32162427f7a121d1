import { DAY_MS } from '@eloba/contract/durations';
import {
  type CreateHelpRequestInput,
  HELP_REQUEST_LIFETIME_MS,
  type HelpRequest,
  helpUpdatedEvent,
  MAX_HELP_REQUESTS_PER_DAY,
} from '@eloba/contract/help';
import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError, requireRow } from '../../platform/errors';
import { publishEvent } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { requireCity } from '../groups/cities.service';
import { enqueueCityAlert } from './help.alerts';
import { getHelpRequest } from './help.queries';
import { helpOffers, helpRequests, helpViews } from './help.tables';

async function findRequestId(context: ServerContext, authorId: string, clientId: string) {
  const [row] = await context.db
    .select({ id: helpRequests.id })
    .from(helpRequests)
    .where(and(eq(helpRequests.authorId, authorId), eq(helpRequests.clientId, clientId)));
  return row?.id;
}

async function assertBelowDailyLimit(context: ServerContext, authorId: string): Promise<void> {
  const windowStart = addMilliseconds(context.clock.now(), -DAY_MS);
  const requestCount = await context.db.$count(
    helpRequests,
    and(eq(helpRequests.authorId, authorId), gt(helpRequests.createdAt, windowStart)),
  );
  if (requestCount < MAX_HELP_REQUESTS_PER_DAY) return;
  throw new ApiError(
    'help_limit_reached',
    `A member can create ${MAX_HELP_REQUESTS_PER_DAY} help requests in 24 hours.`,
  );
}

export function createHelpRequest(
  context: ServerContext,
  viewer: Viewer,
  input: CreateHelpRequestInput,
): Promise<HelpRequest> {
  return runInTransaction(context, async (transaction) => {
    await acquireTransactionLock(transaction.db, `help_requests:${viewer.id}`);
    const existingId =
      input.clientId && (await findRequestId(transaction, viewer.id, input.clientId));
    if (existingId) return getHelpRequest(transaction, viewer.id, existingId);

    await requireCity(transaction, input.cityId);
    await assertBelowDailyLimit(transaction, viewer.id);
    const createdAt = context.clock.now();
    const expiresAt = addMilliseconds(createdAt, HELP_REQUEST_LIFETIME_MS);
    const rows = await transaction.db
      .insert(helpRequests)
      .values({ ...input, authorId: viewer.id, createdAt, expiresAt })
      .returning({ id: helpRequests.id });
    const { id } = requireRow(rows, 'Help request');
    await enqueueCityAlert(transaction, id);
    return getHelpRequest(transaction, viewer.id, id);
  });
}

/** Returns the request, and counts the viewer once among those who have seen it while open. */
export async function viewHelpRequest(
  context: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<HelpRequest> {
  const request = await getHelpRequest(context, viewer.id, id);
  if (request.authorId === viewer.id || request.status !== 'open') return request;

  const [newView] = await context.db
    .insert(helpViews)
    .values({ requestId: id, viewerId: viewer.id })
    .onConflictDoNothing()
    .returning();
  if (newView) await publishEvent(context, [request.authorId], helpUpdatedEvent, { id });
  return request;
}

export async function exportHelpData({ db }: ServerContext, userId: string) {
  return {
    helpRequests: await db.select().from(helpRequests).where(eq(helpRequests.authorId, userId)),
    helpOffers: await db.select().from(helpOffers).where(eq(helpOffers.helperId, userId)),
    helpViews: await db.select().from(helpViews).where(eq(helpViews.viewerId, userId)),
  };
}
