import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import type { Viewer } from '../../platform/viewer';
import { assertGroupAdmin } from '../groups/groups.access';
import { deleteAttachedMedia } from '../media/media.service';
import { recordAuditEntry } from '../moderation/audit.service';
import { deleteNotifications } from '../notifications/notifications.service';
import { buildAttendeeIdsQuery, sendEventNotification } from './events.notifications';
import { buildNotEndedFilter, buildOwnEventIdsQuery } from './events.queries';
import { isEventOpen } from './events.schedule';
import { type EventRow, events } from './events.tables';
import { lockEvent, releaseSeat } from './rsvps.seats';

/** Locks in id order, so that two transactions with several events each cannot deadlock. */
function lockEvents(transaction: ServerContext, condition: SQL | undefined): Promise<EventRow[]> {
  return transaction.db.select().from(events).where(condition).orderBy(events.id).for('update');
}

function buildOwnEventFilter(userId: string): SQL {
  return sql`${events.id} in (${buildOwnEventIdsQuery(userId)})`;
}

async function deleteLockedEvent(transaction: ServerContext, event: EventRow): Promise<void> {
  await deleteNotifications(transaction, [event.id]);
  if (isEventOpen(event, transaction.clock.now())) {
    // No actorId: the notification must outlive the organiser's account.
    await sendEventNotification(transaction, event, 'event_deleted', {
      recipients: sql`${buildAttendeeIdsQuery(event.id)} except select ${event.organizerId}::uuid`,
    });
  }
  await deleteAttachedMedia(transaction, { type: 'event', id: event.id });
  await transaction.db.delete(events).where(eq(events.id, event.id));
}

/** Deletes an event as its organiser or as an admin of its group. */
export function deleteEvent(context: ServerContext, viewer: Viewer, eventId: string) {
  return runInTransaction(context, async (transaction) => {
    const event = await lockEvent(transaction, eventId);
    if (event.organizerId === viewer.id) return deleteLockedEvent(transaction, event);

    await assertGroupAdmin(transaction, viewer, event.groupId);
    await deleteLockedEvent(transaction, event);
    await sendEventNotification(transaction, event, 'event_removed', {
      recipients: [event.organizerId],
    });
    await recordAuditEntry(transaction, viewer, {
      action: 'remove',
      targetType: 'event',
      targetId: eventId,
      ownerId: event.organizerId,
      excerpt: event.title,
    });
  });
}

export async function deleteReportedEvent(transaction: ServerContext, eventId: string) {
  const [event] = await lockEvents(transaction, eq(events.id, eventId));
  if (event) await deleteLockedEvent(transaction, event);
}

/** Deletes the events that the member organises and frees their seats in the others. */
export async function withdrawMember(transaction: ServerContext, userId: string, condition?: SQL) {
  for (const event of await lockEvents(transaction, and(buildOwnEventFilter(userId), condition))) {
    if (event.organizerId === userId) await deleteLockedEvent(transaction, event);
    else await releaseSeat(transaction, event, userId);
  }
}

export function withdrawBannedMember(transaction: ServerContext, userId: string) {
  return withdrawMember(transaction, userId, buildNotEndedFilter(transaction.clock.now()));
}

/** Frees the seats that two members hold in each other's events, which a block hides. */
export async function releaseMutualSeats(
  transaction: ServerContext,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  const isMutual = or(
    and(eq(events.organizerId, firstUserId), buildOwnEventFilter(secondUserId)),
    and(eq(events.organizerId, secondUserId), buildOwnEventFilter(firstUserId)),
  );
  for (const event of await lockEvents(transaction, isMutual)) {
    const attendeeId = event.organizerId === firstUserId ? secondUserId : firstUserId;
    await releaseSeat(transaction, event, attendeeId);
  }
}
