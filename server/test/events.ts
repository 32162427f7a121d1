import { DAY_MS } from '@eloba/contract/durations';
import type { CommunityEvent, CreateEventInput } from '@eloba/contract/events';
import { createGroupMember } from './groups';
import type { MemberOptions } from './members';
import type { TestServer } from './test-server';

/** Returns a valid `POST /events` body for an event that starts in a week. */
export function buildEventInput(
  server: Pick<TestServer, 'clock'>,
  groupId: string,
): CreateEventInput {
  return {
    groupId,
    title: 'Novruz evening',
    startsAt: new Date(server.clock.now().getTime() + 7 * DAY_MS).toISOString(),
    venue: 'Community hall',
  };
}

/** Creates an event with an organiser of its own. */
export async function createEvent(
  server: Pick<TestServer, 'clock' | 'createMember'>,
  fields: Partial<CreateEventInput> = {},
  organizerOptions: MemberOptions = {},
) {
  const organizer = await createGroupMember(server, organizerOptions);
  const event: CommunityEvent = await organizer.post('/events', {
    ...buildEventInput(server, organizer.groupId),
    ...fields,
  });
  return { event, organizer, path: `/events/${event.id}` };
}

/** Creates a member who has answered Going, and so has a seat or is on the waitlist. */
export async function createAttendee(
  server: TestServer,
  event: CommunityEvent,
  options: MemberOptions = {},
) {
  const member = await server.createMember(options);
  await member.put(`/events/${event.id}/rsvp`);
  return member;
}
