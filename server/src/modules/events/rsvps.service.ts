import type { Page } from '@eloba/contract/common';
import type { AttendeeQuery, RsvpResult } from '@eloba/contract/events';
import type { UserSummary } from '@eloba/contract/people';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { buildPage, decodeCursor } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { lockActiveUser } from '../people/people.access';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { getEvent, requireVisibleEvent } from './events.queries';
import { assertEventOpen } from './events.schedule';
import { assertOrganizer } from './events.service';
import { rsvps } from './events.tables';
import { lockEvent, releaseSeat, requestSeat } from './rsvps.seats';

const sequenceCursorSchema = z.tuple([z.int().min(0)]);

export async function createRsvp(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
): Promise<RsvpResult> {
  const state = await runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction, viewer.id);
    await requireVisibleEvent(transaction, viewer, eventId);
    const event = await lockEvent(transaction, eventId);
    assertEventOpen(event, context.clock.now());
    return requestSeat(transaction, event, viewer.id);
  });
  return { state, event: await getEvent(context, viewer, eventId) };
}

export async function cancelRsvp(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
): Promise<RsvpResult> {
  await runInTransaction(context, async (transaction) => {
    await releaseSeat(transaction, await lockEvent(transaction, eventId), viewer.id);
  });
  return { state: 'cancelled', event: await getEvent(context, viewer, eventId) };
}

/** Lists attendees or waiters in order of arrival, for the organiser alone. */
export async function listAttendees(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
  query: AttendeeQuery,
): Promise<Page<UserSummary>> {
  const { event } = await requireVisibleEvent(context, viewer, eventId);
  assertOrganizer(event, viewer);
  const [lastSequence] = query.cursor ? decodeCursor(query.cursor, sequenceCursorSchema) : [0];
  const rows = await context.db
    .select({ user: userSummaryColumns, sequence: rsvps.sequence })
    .from(rsvps)
    .innerJoin(users, and(eq(users.id, rsvps.userId), buildVisibleUserFilter(viewer.id)))
    .where(
      and(
        eq(rsvps.eventId, eventId),
        eq(rsvps.state, query.state),
        gt(rsvps.sequence, lastSequence),
      ),
    )
    .orderBy(rsvps.sequence)
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.sequence],
    (row) => toUserSummary(context, row.user),
  );
}
