import { DAY_MS, HOUR_MS } from '@eloba/contract/durations';
import { describe, expect, it } from 'vitest';
import { createAttendee, createEvent } from '../../../test/events';
import { createGroupAdmin, createGroupMember } from '../../../test/groups';
import { createPhoto } from '../../../test/media-files';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

async function createAttendedEvent(fields = {}) {
  const createdEvent = await createEvent(server, fields);
  return { ...createdEvent, attendee: await createAttendee(server, createdEvent.event) };
}

const listNotificationKinds = async (member) =>
  (await member.get('/notifications')).items.map(({ kind }) => kind);

describe('editing', () => {
  it.each([
    [{ startsAt: '2077-05-01T19:00' }, ['event_rescheduled']],
    [{ venue: 'Tea house' }, ['event_relocated']],
    [{ description: 'Bring a dish.' }, ['event_updated']],
    [{ capacity: 40 }, []],
    [{ venue: 'Community hall' }, []],
  ])('after %j notifies attendees of %j', async (changes, expectedKinds) => {
    const { organizer, path, attendee } = await createAttendedEvent();
    await organizer.patch(path, changes);
    expect(await listNotificationKinds(attendee)).toEqual(expectedKinds);
  });

  it("tells an attendee the venue's new time in their language, but not the venue", async () => {
    const { event, organizer, path } = await createEvent(server);
    const attendee = await createAttendee(server, event, { language: 'az' });
    await organizer.patch(path, { startsAt: '2077-03-20T19:00' });
    const [notification] = (await attendee.get('/notifications')).items;
    expect(notification.body).toBe('Novruz evening · 20 mart, 19:00 GMT+1');
  });

  it('keeps the instant when its wall-clock time is sent back unchanged', async () => {
    // The second 02:30 of the night on which daylight saving ends in Berlin.
    const startsAt = '2077-10-31T01:30:00.000Z';
    const { event, organizer, path } = await createEvent(server, { startsAt });
    expect((await organizer.patch(path, { startsAt: event.localStartsAt })).startsAt).toBe(
      startsAt,
    );
  });

  it('is allowed while the event is running', async () => {
    const { organizer, path } = await createEvent(server);
    server.clock.advance(7 * DAY_MS + HOUR_MS);
    expect((await organizer.patch(path, { venue: 'Room 2' })).venue).toBe('Room 2');
  });

  it('is refused to a group admin', async () => {
    const { path } = await createEvent(server);
    const admin = await createGroupAdmin(server);
    await expect(admin.patch(path, { title: 'Mine' })).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('cancelling', () => {
  it('notifies attendees once', async () => {
    const { organizer, path, attendee } = await createAttendedEvent();
    await organizer.post(`${path}/cancel`);
    await organizer.post(`${path}/cancel`);
    expect(await listNotificationKinds(attendee)).toEqual(['event_cancelled']);
  });

  it('is refused to an attendee', async () => {
    const { path, attendee } = await createAttendedEvent();
    await expect(attendee.post(`${path}/cancel`)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('the reminder', () => {
  async function runRemindersAfter(elapsedMs) {
    server.clock.advance(elapsedMs);
    await server.runScheduledJob('events_send_reminders');
  }

  it('is not sent more than a day ahead', async () => {
    const { attendee } = await createAttendedEvent();
    await runRemindersAfter(6 * DAY_MS - HOUR_MS);
    expect(await listNotificationKinds(attendee)).toEqual([]);
  });

  it('is sent once, the day before', async () => {
    const { attendee } = await createAttendedEvent();
    await runRemindersAfter(6 * DAY_MS);
    await runRemindersAfter(HOUR_MS);
    expect(await listNotificationKinds(attendee)).toEqual(['event_reminder']);
  });

  it('skips waiters', async () => {
    const { event } = await createAttendedEvent({ capacity: 1 });
    const waiter = await createAttendee(server, event);
    await runRemindersAfter(6 * DAY_MS);
    expect(await listNotificationKinds(waiter)).toEqual([]);
  });

  it.each([
    ['postponed', ({ organizer, path }) => organizer.patch(path, { startsAt: '2077-05-01T19:00' })],
    ['cancelled', ({ organizer, path }) => organizer.post(`${path}/cancel`)],
  ])('is not sent for the original date of a %s event', async (_state, changeEvent) => {
    const attendedEvent = await createAttendedEvent();
    await changeEvent(attendedEvent);
    await runRemindersAfter(6 * DAY_MS);
    expect(await listNotificationKinds(attendedEvent.attendee)).not.toContain('event_reminder');
  });
});

describe('removal', () => {
  it.each([
    ['its organiser', ({ organizer, path }) => organizer.delete(path)],
    ['a group admin', async ({ path }) => (await createGroupAdmin(server)).delete(path)],
    ["the organiser's ban", ({ organizer }) => setUserBanned(server.context, organizer.id, true)],
    ["the organiser's account deletion", ({ organizer }) => organizer.delete('/me')],
  ])('by %s deletes the event and notifies attendees', async (_cause, removeEvent) => {
    const attendedEvent = await createAttendedEvent();
    const { attendee, path } = attendedEvent;
    await removeEvent(attendedEvent);
    await expect(attendee.get(path)).rejects.toMatchObject({ code: 'not_found' });
    expect(await listNotificationKinds(attendee)).toEqual(['event_deleted']);
  });

  it("follows a moderator's decision on a report", async () => {
    const { event, path, attendee } = await createAttendedEvent();
    await attendee.post('/reports', { targetType: 'event', targetId: event.id, reason: 'Scam' });
    const moderator = await server.createMember({ role: 'moderator' });
    const [reportCase] = (await moderator.get('/moderation/cases')).items;
    await moderator.post(`/moderation/cases/${reportCase.id}/decision`, {
      action: 'remove',
      reason: 'Scam',
    });
    await expect(attendee.get(path)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('by a group admin is recorded in the audit log', async () => {
    const { event, path } = await createEvent(server);
    await (await createGroupAdmin(server)).delete(path);
    const moderator = await server.createMember({ role: 'moderator' });
    const [entry] = (await moderator.get('/moderation/audit-log')).items;
    expect(entry).toMatchObject({ action: 'remove', targetId: event.id });
  });

  it('by a group admin notifies the organiser', async () => {
    const { organizer, path } = await createEvent(server);
    await (await createGroupAdmin(server)).delete(path);
    expect(await listNotificationKinds(organizer)).toEqual(['event_removed']);
  });

  it.each([
    ['an ordinary member', () => createGroupMember(server)],
    ["another group's admin", () => createGroupAdmin(server, { city: 'Baku' })],
  ])('is refused to %s', async (_role, createCaller) => {
    const { path } = await createEvent(server);
    await expect((await createCaller()).delete(path)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('the cover', () => {
  async function createEventWithCover() {
    const attendedEvent = await createAttendedEvent();
    const { organizer, path } = attendedEvent;
    const coverKey = await uploadProcessedMedia(server, organizer, await createPhoto());
    const { cover } = await organizer.patch(path, { coverKey });
    const getCoverStatus = async (client) => (await client.request('GET', cover.url)).status;
    return { ...attendedEvent, getCoverStatus };
  }

  it('is served to signed-in members only', async () => {
    const { attendee, getCoverStatus } = await createEventWithCover();
    expect(await getCoverStatus(attendee)).toBe(200);
    expect(await getCoverStatus(server.anonymous)).toBe(404);
  });

  it('is deleted with the event', async () => {
    const { organizer, path, getCoverStatus } = await createEventWithCover();
    await organizer.delete(path);
    expect(await getCoverStatus(organizer)).toBe(404);
  });
});
