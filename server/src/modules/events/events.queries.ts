import type { Page } from '@eloba/contract/common';
import { DAY_MS } from '@eloba/contract/durations';
import {
  type CommunityEvent,
  DEFAULT_EVENT_DURATION_MS,
  type EventQuery,
  MAX_EVENT_DURATION_DAYS,
} from '@eloba/contract/events';
import { toLocalTime } from '@eloba/contract/time-zones';
import { and, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { buildCoverJoin, coverColumns } from '../groups/groups.covers';
import { memberships } from '../groups/groups.tables';
import { media } from '../media/media.tables';
import { toVisualMedia } from '../media/media.urls';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter, buildVisibleUserIdFilter } from '../people/people.visibility';
import { events, rsvps } from './events.tables';

const waitlistPosition = sql<number | null>`case when ${rsvps.state} = 'waitlist' then (
  select count(*)::int from ${rsvps} waiter
  where waiter.event_id = ${events.id} and waiter.state = 'waitlist'
    and waiter.sequence <= ${rsvps.sequence}) end`;

function selectVisibleEvents(context: ServerContext, viewerId: string) {
  return context.db
    .select({
      event: events,
      city: groups,
      organizer: userSummaryColumns,
      cover: coverColumns,
      rsvpState: rsvps.state,
      waitlistPosition,
    })
    .from(events)
    .innerJoin(groups, eq(groups.id, events.groupId))
    .innerJoin(users, and(eq(users.id, events.organizerId), buildVisibleUserFilter(viewerId)))
    .leftJoin(media, buildCoverJoin('event', events.id))
    .leftJoin(rsvps, and(eq(rsvps.eventId, events.id), eq(rsvps.userId, viewerId)));
}

type SelectedEvent = Awaited<ReturnType<typeof selectVisibleEvents>>[number];

function toEvent(context: ServerContext, { event, ...row }: SelectedEvent): CommunityEvent {
  return {
    ...event,
    city: toCity(row.city),
    organizer: toUserSummary(context, row.organizer),
    cover: row.cover && toVisualMedia(context, row.cover),
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt && event.endsAt.toISOString(),
    localStartsAt: toLocalTime(event.startsAt, event.tz),
    localEndsAt: event.endsAt && toLocalTime(event.endsAt, event.tz),
    rsvpState: row.rsvpState === 'cancelled' ? null : row.rsvpState,
    waitlistPosition: row.waitlistPosition,
  };
}

export function selectVisibleEvent(context: ServerContext, viewerId: string, eventId: string) {
  return selectVisibleEvents(context, viewerId).where(eq(events.id, eventId));
}

/** Throws `not_found` when the organiser is banned or has a block with the viewer. */
export async function requireVisibleEvent(context: ServerContext, viewer: Viewer, eventId: string) {
  return requireRow(await selectVisibleEvent(context, viewer.id, eventId), 'Event');
}

export async function getEvent(context: ServerContext, viewer: Viewer, eventId: string) {
  return toEvent(context, await requireVisibleEvent(context, viewer, eventId));
}

/** The SQL form of `getEventEnd(event) > now`. The first condition bounds the index scan. */
export function buildNotEndedFilter(now: Date): SQL | undefined {
  return and(
    gt(events.startsAt, addMilliseconds(now, -MAX_EVENT_DURATION_DAYS * DAY_MS)),
    or(
      gt(events.endsAt, now),
      and(
        isNull(events.endsAt),
        gt(events.startsAt, addMilliseconds(now, -DEFAULT_EVENT_DURATION_MS)),
      ),
    ),
  );
}

/** Selects the ids of the events that a member organises or has an active RSVP for. */
export function buildOwnEventIdsQuery(userId: string, pageClause = sql`true`): SQL {
  return sql`
    select event_id from ${rsvps} where user_id = ${userId} and state <> 'cancelled'
    union (select id from ${events} where organizer_id = ${userId} and ${pageClause})`;
}

/** Reads at most one page per city, so that the cost does not grow with the number of events. */
function buildCandidateIdsQuery(viewer: Viewer, pageClause: SQL): SQL {
  return sql`
    select city_event.id
    from (
      select group_id from ${memberships} where user_id = ${viewer.id}
      union select ${viewer.homeCityId}::uuid) city
    cross join lateral (
      select ${events.id} from ${events}
      where ${events.groupId} = city.group_id
        and ${buildVisibleUserIdFilter(viewer.id, events.organizerId)}
        and ${pageClause}) city_event
    union ${buildOwnEventIdsQuery(viewer.id, pageClause)}`;
}

function buildScopeFilter(viewer: Viewer, query: EventQuery, pageFilter?: SQL): SQL | undefined {
  if (query.groupId && !query.mine) return undefined;
  const pageClause = sql`${pageFilter}
    order by ${events.startsAt}, ${events.id} limit ${query.limit + 1}`;
  const idsQuery = query.mine
    ? buildOwnEventIdsQuery(viewer.id, pageClause)
    : buildCandidateIdsQuery(viewer, pageClause);
  return sql`${events.id} = any(array(${idsQuery}))`;
}

/** Lists the events that have not ended, by ascending start. */
export async function listEvents(
  context: ServerContext,
  viewer: Viewer,
  query: EventQuery,
): Promise<Page<CommunityEvent>> {
  const pageFilter = and(
    query.groupId ? eq(events.groupId, query.groupId) : undefined,
    query.mine ? undefined : eq(events.status, 'scheduled'),
    buildNotEndedFilter(context.clock.now()),
    buildCursorFilter(query.cursor, events.startsAt, events.id, 'asc'),
  );
  const rows = await selectVisibleEvents(context, viewer.id)
    .where(and(pageFilter, buildScopeFilter(viewer, query, pageFilter)))
    .orderBy(events.startsAt, events.id)
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    ({ event }) => [event.startsAt, event.id],
    (row) => toEvent(context, row),
  );
}
