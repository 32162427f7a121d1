import { DAY_MS } from '@eloba/contract/durations';
import { describe, expect, it } from 'vitest';
import { createAttendee, createEvent } from '../../../test/events';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

/** An event with two seats, both taken, and two waiters. */
async function createFullEvent() {
  const { event, organizer, path } = await createEvent(server, { capacity: 2 });
  const attendee = await createAttendee(server, event);
  await createAttendee(server, event);
  const firstWaiter = await createAttendee(server, event);
  const secondWaiter = await createAttendee(server, event);
  return { event, organizer, path, attendee, firstWaiter, secondWaiter };
}

describe('taking a seat', () => {
  it.each([
    [2, 1],
    [50, 10],
  ])('seats exactly the capacity when %d members race for %d', async (memberCount, capacity) => {
    const { organizer, path } = await createEvent(server, { capacity });
    const members = await Promise.all(
      Array.from({ length: memberCount }, () => server.createMember()),
    );
    const results = await Promise.all(members.map((member) => member.put(`${path}/rsvp`)));
    expect(results.filter(({ state }) => state === 'going')).toHaveLength(capacity);
    expect(await organizer.get(path)).toMatchObject({
      goingCount: capacity,
      waitlistCount: memberCount - capacity,
    });
  });

  it('gives one seat for two simultaneous requests of one member', async () => {
    const { organizer, path } = await createEvent(server);
    await Promise.all([organizer.put(`${path}/rsvp`), organizer.put(`${path}/rsvp`)]);
    expect((await organizer.get(path)).goingCount).toBe(1);
  });

  it('keeps the position of a waiter who repeats the request', async () => {
    const { path, firstWaiter } = await createFullEvent();
    expect((await firstWaiter.put(`${path}/rsvp`)).event.waitlistPosition).toBe(1);
  });

  it('puts a member who rejoins at the end of the waitlist', async () => {
    const { path, firstWaiter } = await createFullEvent();
    await firstWaiter.delete(`${path}/rsvp`);
    expect((await firstWaiter.put(`${path}/rsvp`)).event.waitlistPosition).toBe(2);
  });

  it('refuses a cancelled event', async () => {
    const { event, organizer, path } = await createEvent(server);
    await organizer.post(`${path}/cancel`);
    await expect(createAttendee(server, event)).rejects.toMatchObject({ code: 'event_cancelled' });
  });

  it('refuses an event that has ended', async () => {
    const { event } = await createEvent(server);
    server.clock.advance(8 * DAY_MS);
    await expect(createAttendee(server, event)).rejects.toMatchObject({ code: 'event_ended' });
  });

  it('refuses a member whom the organiser has blocked', async () => {
    const { organizer, path } = await createEvent(server);
    const member = await server.createMember();
    await organizer.put(`/users/${member.id}/block`);
    await expect(member.put(`${path}/rsvp`)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe.each([
  ['a cancellation', ({ attendee, path }) => attendee.delete(`${path}/rsvp`)],
  ['a ban', ({ attendee }) => setUserBanned(server.context, attendee.id, true)],
  ['a deleted account', ({ attendee }) => attendee.delete('/me')],
  ['a raised capacity', ({ organizer, path }) => organizer.patch(path, { capacity: 3 })],
  [
    "the organiser's block",
    ({ organizer, attendee }) => organizer.put(`/users/${attendee.id}/block`),
  ],
  [
    "the attendee's block",
    ({ organizer, attendee }) => attendee.put(`/users/${organizer.id}/block`),
  ],
])('a seat freed by %s', (_cause, freeSeat) => {
  it('goes to the earliest waiter alone', async () => {
    const fullEvent = await createFullEvent();
    const { path, firstWaiter, secondWaiter } = fullEvent;
    await freeSeat(fullEvent);
    expect(await firstWaiter.get(path)).toMatchObject({ rsvpState: 'going', waitlistCount: 1 });
    expect((await secondWaiter.get(path)).waitlistPosition).toBe(1);
  });

  it('is announced by rsvp:promoted and a stored notification', async () => {
    const fullEvent = await createFullEvent();
    const { event, path, firstWaiter } = fullEvent;
    const promotion = waitForEvent(await firstWaiter.connect(), 'rsvp:promoted');
    await freeSeat(fullEvent);
    expect(await promotion).toEqual({ eventId: event.id });
    const { items } = await firstWaiter.get('/notifications');
    expect(items).toMatchObject([{ kind: 'rsvp_promoted', path }]);
  });
});

describe('the waitlist', () => {
  it('promotes no one when a waiter cancels', async () => {
    const { path, firstWaiter, secondWaiter } = await createFullEvent();
    await firstWaiter.delete(`${path}/rsvp`);
    expect(await secondWaiter.get(path)).toMatchObject({ goingCount: 2, waitlistPosition: 1 });
  });

  it('is emptied when the capacity is removed', async () => {
    const { organizer, path } = await createFullEvent();
    const event = await organizer.patch(path, { capacity: null });
    expect(event).toMatchObject({ goingCount: 4, waitlistCount: 0 });
  });

  it('promotes no one in a cancelled event', async () => {
    const { organizer, path, attendee, firstWaiter } = await createFullEvent();
    await organizer.post(`${path}/cancel`);
    await attendee.delete(`${path}/rsvp`);
    expect((await firstWaiter.get(path)).rsvpState).toBe('waitlist');
  });
});

it('refuses a capacity below the number going', async () => {
  const { organizer, path } = await createFullEvent();
  await expect(organizer.patch(path, { capacity: 1 })).rejects.toMatchObject({
    code: 'capacity_below_going',
    fields: { capacity: 'too_small:2' },
  });
});

describe('the attendee list', () => {
  it('is paged in order of arrival', async () => {
    const { organizer, path, firstWaiter, secondWaiter } = await createFullEvent();
    const listPath = `${path}/attendees?state=waitlist&limit=1`;
    const firstPage = await organizer.get(listPath);
    const secondPage = await organizer.get(`${listPath}&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: firstWaiter.id },
      { id: secondWaiter.id },
    ]);
  });

  it('is refused to an attendee', async () => {
    const { attendee, path } = await createFullEvent();
    await expect(attendee.get(`${path}/attendees`)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
