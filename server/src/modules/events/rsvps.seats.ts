import { type RsvpState, rsvpPromotedEvent } from '@eloba/contract/events';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { publishEvent } from '../../platform/realtime/publisher';
import { sendEventNotification } from './events.notifications';
import { isEventOpen } from './events.schedule';
import { type EventRow, events, rsvps } from './events.tables';

/** Every change to an event or its RSVPs holds this row lock, which rules out overbooking. */
export async function lockEvent(transaction: ServerContext, eventId: string): Promise<EventRow> {
  const rows = await transaction.db
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .for('update');
  return requireRow(rows, 'Event');
}

function buildRsvpFilter(eventId: string, userId: string) {
  return and(eq(rsvps.eventId, eventId), eq(rsvps.userId, userId));
}

async function getRsvpState(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<RsvpState> {
  const [rsvp] = await context.db.select().from(rsvps).where(buildRsvpFilter(eventId, userId));
  return rsvp?.state ?? 'cancelled';
}

async function adjustCounts(
  transaction: ServerContext,
  event: EventRow,
  { going = 0, waitlist = 0 },
): Promise<EventRow> {
  const counts = {
    goingCount: event.goingCount + going,
    waitlistCount: event.waitlistCount + waitlist,
  };
  await transaction.db.update(events).set(counts).where(eq(events.id, event.id));
  return { ...event, ...counts };
}

function countFreeSeats({ capacity, goingCount }: EventRow): number {
  return (capacity ?? Infinity) - goingCount;
}

/** Gives each free seat of the locked `event` to the earliest waiter, and tells them. */
export async function promoteWaiters(transaction: ServerContext, event: EventRow): Promise<void> {
  const promotionCount = Math.min(countFreeSeats(event), event.waitlistCount);
  if (promotionCount === 0 || !isEventOpen(event, transaction.clock.now())) return;

  const earliestWaiterIds = transaction.db
    .select({ userId: rsvps.userId })
    .from(rsvps)
    .where(and(eq(rsvps.eventId, event.id), eq(rsvps.state, 'waitlist')))
    .orderBy(rsvps.sequence)
    .limit(promotionCount);
  const rows = await transaction.db
    .update(rsvps)
    .set({ state: 'going' })
    .where(and(eq(rsvps.eventId, event.id), inArray(rsvps.userId, earliestWaiterIds)))
    .returning({ userId: rsvps.userId });
  const recipients = rows.map(({ userId }) => userId);

  await adjustCounts(transaction, event, { going: rows.length, waitlist: -rows.length });
  await publishEvent(transaction, recipients, rsvpPromotedEvent, { eventId: event.id });
  await sendEventNotification(transaction, event, 'rsvp_promoted', { recipients });
}

/** Seats the member in the locked `event`, or appends them to its waitlist. Idempotent. */
export async function requestSeat(
  transaction: ServerContext,
  event: EventRow,
  userId: string,
): Promise<RsvpState> {
  const previousState = await getRsvpState(transaction, event.id, userId);
  if (previousState !== 'cancelled') return previousState;

  const state = countFreeSeats(event) > 0 ? 'going' : 'waitlist';
  const createdAt = transaction.clock.now();
  await transaction.db
    .insert(rsvps)
    .values({ eventId: event.id, userId, state, createdAt })
    .onConflictDoUpdate({
      target: [rsvps.userId, rsvps.eventId],
      set: { state, createdAt, sequence: sql`excluded.sequence` },
    });
  await adjustCounts(transaction, event, { [state]: 1 });
  return state;
}

/** Cancels the member's RSVP to the locked `event`. Idempotent. */
export async function releaseSeat(transaction: ServerContext, event: EventRow, userId: string) {
  const previousState = await getRsvpState(transaction, event.id, userId);
  if (previousState === 'cancelled') return;

  await transaction.db
    .update(rsvps)
    .set({ state: 'cancelled' })
    .where(buildRsvpFilter(event.id, userId));
  const updatedEvent = await adjustCounts(transaction, event, { [previousState]: -1 });
  await promoteWaiters(transaction, updatedEvent);
}
