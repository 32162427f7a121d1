import { DAY_MS, HOUR_MS } from '@eloba/contract/durations';
import { describe, expect, it } from 'vitest';
import { buildEventInput, createAttendee, createEvent } from '../../../test/events';
import { createGroupMember } from '../../../test/groups';
import { listItemIds } from '../../../test/lists';
import { useTestServer } from '../../../test/use-test-server';
import { EVENTS_PER_ORGANIZER } from './events.service';

const server = useTestServer();

const getFutureTime = (offsetMs) => new Date(server.clock.now().getTime() + offsetMs).toISOString();
const listEventIds = (member, query = '') => listItemIds(member, `/events?${query}`);

describe('creating an event', () => {
  it.each(['2077-03-28T16:00:00.000Z', '2077-03-28T16:00Z', '2077-03-28T20:00:00+04:00'])(
    'accepts the instant %s with a zone',
    async (startsAt) => {
      const { event } = await createEvent(server, { startsAt, tz: 'Europe/Istanbul', capacity: 2 });
      expect(event).toMatchObject({
        startsAt: '2077-03-28T16:00:00.000Z',
        tz: 'Europe/Istanbul',
        localStartsAt: '2077-03-28T19:00',
        capacity: 2,
        goingCount: 0,
      });
    },
  );

  it.each([
    ['2077-03-28T18:00', '2077-03-28T16:00:00.000Z'],
    ['2077-03-27T17:00:00', '2077-03-27T16:00:00.000Z'],
  ])("reads the wall-clock time %s in the city's zone", async (startsAt, expectedInstant) => {
    const { event } = await createEvent(server, { startsAt });
    expect(event).toMatchObject({ startsAt: expectedInstant, tz: 'Europe/Berlin' });
  });

  it.each([
    [{ startsAt: '2020-01-01T10:00' }, { startsAt: 'event_start_in_past' }],
    [{ startsAt: '2077-03-28T02:30' }, { startsAt: 'local_time_nonexistent' }],
    [{ startsAt: '2077-02-30T10:00' }, { startsAt: 'invalid' }],
    [{ startsAt: '9999-12-31T23:59' }, { startsAt: 'invalid' }],
    [{ endsAt: '2020-01-01T10:00' }, { endsAt: 'event_end_before_start' }],
    [{ endsAt: '2077-01-01T10:00' }, { endsAt: 'event_too_long' }],
    [{ capacity: 0 }, { capacity: 'too_small:1' }],
    [{ tz: 'Mars/Olympus' }, { tz: 'invalid_time_zone' }],
    [{ title: '  ' }, { title: 'required' }],
    [{ venue: undefined }, { venue: 'required' }],
  ])('refuses %j', async (input, expectedFields) => {
    await expect(createEvent(server, input)).rejects.toMatchObject({
      status: 400,
      fields: expectedFields,
    });
  });

  it('refuses a member who has not joined the group', async () => {
    const member = await server.createMember();
    const input = buildEventInput(server, member.account.homeCityId);
    await expect(member.post('/events', input)).rejects.toMatchObject({
      code: 'group_membership_required',
    });
  });

  it('creates one event for simultaneous requests with one clientId', async () => {
    const organizer = await createGroupMember(server);
    const input = { ...buildEventInput(server, organizer.groupId), clientId: 'draft-1' };
    await Promise.all([organizer.post('/events', input), organizer.post('/events', input)]);
    expect(await listEventIds(organizer, 'mine=true')).toHaveLength(1);
  });

  it('limits the events that one member creates in a day', async () => {
    const organizer = await createGroupMember(server);
    const postEvent = () => organizer.post('/events', buildEventInput(server, organizer.groupId));
    for (let index = 0; index < EVENTS_PER_ORGANIZER.max; index++) await postEvent();
    await expect(postEvent()).rejects.toMatchObject({ code: 'event_limit_reached' });
  });
});

describe('listing events', () => {
  const createEventIn = async (city, dayCount) =>
    (await createEvent(server, { startsAt: getFutureTime(dayCount * DAY_MS) }, { city })).event;

  it('merges the home city, joined groups and own RSVPs by start', async () => {
    const joinedCityEvent = await createEventIn('Paris', 3);
    const homeCityEvent = await createEventIn('Vienna', 1);
    const attendedEvent = await createEventIn('Rome', 2);
    await createEventIn('Rome', 1);
    const member = await createAttendee(server, attendedEvent, { city: 'Vienna' });
    await member.put(`/groups/${joinedCityEvent.groupId}/membership`);
    expect(await listEventIds(member)).toEqual([
      homeCityEvent.id,
      attendedEvent.id,
      joinedCityEvent.id,
    ]);
  });

  it('continues from the cursor', async () => {
    await createEventIn('Prague', 1);
    await createEventIn('Prague', 2);
    const lastEvent = await createEventIn('Prague', 3);
    const member = await server.createMember({ city: 'Prague' });
    const { nextCursor } = await member.get('/events?limit=2');
    expect(await listEventIds(member, `limit=1&cursor=${nextCursor}`)).toEqual([lastEvent.id]);
  });

  it('keeps an event until it has ended', async () => {
    const event = await createEventIn('Madrid', 1);
    const member = await server.createMember({ city: 'Madrid' });
    server.clock.advance(DAY_MS + HOUR_MS);
    expect(await listEventIds(member)).toEqual([event.id]);
    server.clock.advance(3 * HOUR_MS);
    expect(await listEventIds(member)).toEqual([]);
  });

  it("shows a cancelled event only among its attendees' own events", async () => {
    const { event, organizer, path } = await createEvent(server, {}, { city: 'Warsaw' });
    const attendee = await createAttendee(server, event);
    await organizer.post(`${path}/cancel`);
    expect(await listEventIds(attendee, `groupId=${event.groupId}`)).toEqual([]);
    expect(await listEventIds(attendee, 'mine=true')).toEqual([event.id]);
  });

  it("omits a blocked organiser's events", async () => {
    const { event, organizer } = await createEvent(server, {}, { city: 'London' });
    const member = await server.createMember();
    await member.put(`/users/${organizer.id}/block`);
    expect(await listEventIds(member, `groupId=${event.groupId}`)).toEqual([]);
  });
});

describe('the calendar file', () => {
  async function readCalendarLines(fields) {
    const { organizer, path } = await createEvent(server, fields);
    const file = await organizer.get(`${path}/calendar`);
    return file.replace(/\r\n[ \t]/g, '').split(/[\r\n]+/);
  }

  it('has the start and end in UTC', async () => {
    const lines = await readCalendarLines({
      startsAt: '2077-03-28T18:00',
      endsAt: '2077-03-28T22:30',
    });
    expect(lines).toEqual(
      expect.arrayContaining(['DTSTART:20770328T160000Z', 'DTEND:20770328T203000Z']),
    );
  });

  it('escapes separators and line breaks in the title', async () => {
    const lines = await readCalendarLines({ title: 'Çay, şəkərbura; 🇦🇿\nEND:VEVENT\rEND:VEVENT' });
    expect(lines).toContain('SUMMARY:Çay\\, şəkərbura\\; 🇦🇿\\nEND:VEVENT END:VEVENT');
  });
});
