import type { Page, PageQuery } from '@eloba/contract/common';
import { type HelpOffer, type HelpRequest, helpUpdatedEvent } from '@eloba/contract/help';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { publishEvent } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { openDirectThread } from '../chats/chats.direct';
import { appendMessage } from '../chats/messages.append';
import { sendNotification } from '../notifications/notifications.service';
import { lockActiveUser } from '../people/people.access';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildNotificationTarget, OFFER_TEXTS } from './help.notifications';
import {
  createEndedError,
  getHelpRequest,
  getOwnHelpRequest,
  lockHelpRequest,
} from './help.queries';
import { helpOffers, helpRequests } from './help.tables';

function selectOffers(context: ServerContext, requestId: string, condition: SQL | undefined) {
  return context.db
    .select({ offer: helpOffers, helper: userSummaryColumns })
    .from(helpOffers)
    .innerJoin(users, eq(users.id, helpOffers.helperId))
    .where(and(eq(helpOffers.requestId, requestId), condition));
}

type SelectedRow = Awaited<ReturnType<typeof selectOffers>>[number];

function toHelpOffer(context: ServerContext, { offer, helper }: SelectedRow): HelpOffer {
  return {
    id: offer.id,
    helper: toUserSummary(context, helper),
    threadId: offer.threadId,
    createdAt: offer.createdAt.toISOString(),
  };
}

async function insertOffer(
  transaction: ServerContext,
  helperId: string,
  { id, authorId }: HelpRequest,
) {
  // The author asked to be contacted, so the chat must not wait among their message requests.
  const threadId = await openDirectThread(transaction, helperId, authorId, { isAccepted: true });
  await appendMessage(transaction, {
    threadId,
    senderId: helperId,
    clientId: `help:${id}`,
    type: 'help',
    body: id,
  });
  await transaction.db
    .insert(helpOffers)
    .values({ requestId: id, helperId, threadId, createdAt: transaction.clock.now() });
  await sendNotification(transaction, {
    ...buildNotificationTarget(id),
    kind: 'help_offered',
    recipients: [authorId],
    actorId: helperId,
    texts: OFFER_TEXTS,
  });
  await publishEvent(transaction, [authorId], helpUpdatedEvent, { id });
}

/** Offers help and opens a chat with the author. A repeated call returns the first offer. */
export function createHelpOffer(
  context: ServerContext,
  viewer: Viewer,
  requestId: string,
): Promise<HelpOffer> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction, viewer.id);
    await lockHelpRequest(transaction, requestId);
    const request = await getHelpRequest(transaction, viewer.id, requestId);
    if (request.authorId === viewer.id) {
      throw new ApiError('forbidden', 'The author of a help request cannot offer help on it.');
    }
    if (!request.offerThreadId) {
      if (request.status !== 'open') throw createEndedError(request.status);
      await insertOffer(transaction, viewer.id, request);
    }
    const rows = await selectOffers(transaction, requestId, eq(helpOffers.helperId, viewer.id));
    return toHelpOffer(context, requireRow(rows, 'Help offer'));
  });
}

export async function listHelpOffers(
  context: ServerContext,
  viewer: Viewer,
  requestId: string,
  query: PageQuery,
): Promise<Page<HelpOffer>> {
  await getOwnHelpRequest(context, viewer.id, requestId);
  const { createdAt, id } = helpOffers;
  const rows = await selectOffers(
    context,
    requestId,
    buildCursorFilter(query.cursor, createdAt, id),
  )
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    ({ offer }) => [offer.createdAt, offer.id],
    (row) => toHelpOffer(context, row),
  );
}

/** Deletes a member's offers, or only those to `authorId`, which ends their access to the contact. */
export async function deleteHelpOffers(
  { db }: ServerContext,
  { helperId, authorId }: { helperId: string; authorId?: string },
): Promise<void> {
  const authorFilter = authorId
    ? inArray(
        helpOffers.requestId,
        db
          .select({ id: helpRequests.id })
          .from(helpRequests)
          .where(eq(helpRequests.authorId, authorId)),
      )
    : undefined;
  await db.delete(helpOffers).where(and(eq(helpOffers.helperId, helperId), authorFilter));
}
