import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@eloba/contract/durations';
import type { CommunityEvent, CreateEventInput, UpdateEventInput } from '@eloba/contract/events';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError, requireRow } from '../../platform/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import type { Viewer } from '../../platform/viewer';
import { requireCity } from '../groups/cities.service';
import { assertGroupMember } from '../groups/groups.access';
import { replaceAttachedFile } from '../media/media.service';
import {
  buildAttendeeIdsQuery,
  type EventNotificationKind,
  sendEventNotification,
} from './events.notifications';
import { getEvent } from './events.queries';
import { assertEventOpen, resolveSchedule } from './events.schedule';
import { type EventRow, events } from './events.tables';
import { lockEvent, promoteWaiters } from './rsvps.seats';

export const EVENTS_PER_ORGANIZER: RateLimit = {
  name: 'events',
  max: 20,
  windowMs: DAY_MS,
  errorCode: 'event_limit_reached',
};

export function assertOrganizer(event: EventRow, viewer: Viewer): void {
  if (event.organizerId === viewer.id) return;
  throw new ApiError('forbidden', `The caller is not the organiser of event ${event.id}.`);
}

export function createEvent(
  context: ServerContext,
  viewer: Viewer,
  { coverKey, ...input }: CreateEventInput,
): Promise<CommunityEvent> {
  return runInTransaction(context, async (transaction) => {
    await acquireTransactionLock(transaction.db, `create_event:${viewer.id}`);
    if (input.clientId) {
      const [existingEvent] = await transaction.db
        .select({ id: events.id })
        .from(events)
        .where(and(eq(events.organizerId, viewer.id), eq(events.clientId, input.clientId)));
      if (existingEvent) return getEvent(transaction, viewer, existingEvent.id);
    }

    const city = await requireCity(transaction, input.groupId, 'groupId');
    await assertGroupMember(transaction, viewer, city.id);
    const now = context.clock.now();
    const schedule = resolveSchedule({ tz: city.timeZone, ...input }, now);
    await consumeRateLimit(transaction, EVENTS_PER_ORGANIZER, viewer.id);

    const rows = await transaction.db
      .insert(events)
      .values({ ...input, ...schedule, organizerId: viewer.id, createdAt: now })
      .returning({ id: events.id });
    const { id } = requireRow(rows, 'Event');
    if (coverKey) {
      await replaceAttachedFile(transaction, viewer.id, coverKey, { type: 'event', id });
    }
    return getEvent(transaction, viewer, id);
  });
}

/** Returns nothing for a change that does not concern attendees, such as the cover or capacity. */
function classifyChange(previous: EventRow, current: EventRow): EventNotificationKind | undefined {
  const hasChanged = (...fields: (keyof EventRow)[]) =>
    fields.some((field) => !isDeepStrictEqual(previous[field], current[field]));
  const isRescheduled = hasChanged('startsAt', 'endsAt');

  if (hasChanged('status')) return 'event_cancelled';
  if (hasChanged('venue')) return isRescheduled ? 'event_updated' : 'event_relocated';
  if (isRescheduled) return 'event_rescheduled';
  return hasChanged('title', 'description') ? 'event_updated' : undefined;
}

async function applyChanges(
  transaction: ServerContext,
  event: EventRow,
  changes: Partial<EventRow>,
): Promise<void> {
  const rows = await transaction.db
    .update(events)
    .set({ ...changes, revision: event.revision + 1 })
    .where(eq(events.id, event.id))
    .returning();
  const updatedEvent = requireRow(rows, 'Event');
  const notificationKind = classifyChange(event, updatedEvent);
  if (notificationKind) {
    await sendEventNotification(transaction, updatedEvent, notificationKind, {
      recipients: buildAttendeeIdsQuery(event.id),
      actorId: event.organizerId,
    });
  }
  await promoteWaiters(transaction, updatedEvent);
}

export function updateEvent(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
  { coverKey, ...input }: UpdateEventInput,
): Promise<CommunityEvent> {
  return runInTransaction(context, async (transaction) => {
    const event = await lockEvent(transaction, eventId);
    const now = context.clock.now();
    assertOrganizer(event, viewer);
    assertEventOpen(event, now);
    if (input.capacity && input.capacity < event.goingCount) {
      const message = `capacity ${input.capacity} is below goingCount ${event.goingCount}.`;
      throw new ApiError('capacity_below_going', message, {
        capacity: `too_small:${event.goingCount}`,
      });
    }

    const schedule = resolveSchedule({ ...event, ...input }, now, event);
    await applyChanges(transaction, event, { ...input, ...schedule });
    if (coverKey !== undefined) {
      await replaceAttachedFile(transaction, viewer.id, coverKey, { type: 'event', id: eventId });
    }
    return getEvent(transaction, viewer, eventId);
  });
}

export function cancelEvent(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
): Promise<CommunityEvent> {
  return runInTransaction(context, async (transaction) => {
    const event = await lockEvent(transaction, eventId);
    assertOrganizer(event, viewer);
    if (event.status !== 'cancelled') {
      assertEventOpen(event, context.clock.now());
      await applyChanges(transaction, event, { status: 'cancelled', remindsAt: null });
    }
    return getEvent(transaction, viewer, eventId);
  });
}
