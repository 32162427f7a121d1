import { readFile } from 'node:fs/promises';
import { createAttendee, createEvent } from '@eloba/server/test/events';
import { createGroupAdmin, createGroupMember } from '@eloba/server/test/groups';
import { pickDateTime, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a member organises an event, correcting a nonexistent time', async ({ openApp, server }) => {
  const member = await createGroupMember(server);
  const page = await openApp(member, `/groups/${member.groupId}?tab=events`);
  await tapButton(page, 'New event');
  await page.getByLabel('Title').fill('Night walk');
  await page.getByLabel('Venue').fill('Old bridge');
  await page.getByLabel('Capacity').fill('8');
  await pickDateTime(page, 'Date', '2077-03-28');
  await pickDateTime(page, 'Start time', '02:30');
  await tapButton(page, 'Publish event');
  await expect(page.getByText('the clocks go forward').first()).toBeVisible();

  await pickDateTime(page, 'Start time', '03:30');
  await tapButton(page, 'Publish event');
  await expect(page.getByText('0 of 8 going')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Night walk.*03:30/ })).toBeVisible();
});

test('an event draft survives a restart', async ({ openApp, server }) => {
  const member = await createGroupMember(server);
  const page = await openApp(member, `/events/new?groupId=${member.groupId}`);
  await page.getByLabel('Title').fill('Night walk');
  await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Night walk');
});

test("a viewer in another zone sees their own time and the venue's", async ({
  openApp,
  server,
}) => {
  const { organizer, path } = await createEvent(server, { startsAt: '2077-03-28T16:00Z' });
  const page = await openApp(organizer, path, { timezoneId: 'Europe/Istanbul' });
  await expect(page.getByText('19:00 your time')).toBeVisible();
  await expect(page.getByText('18:00 at the venue')).toBeVisible();
});

test('Add to calendar shares an .ics file', async ({ openApp, server }) => {
  const { organizer, path } = await createEvent(server);
  const page = await openApp(organizer, path);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Novruz evening');
});

test("an attendee sees the organiser's edit at once", async ({ openApp, server }) => {
  const { event, organizer, path } = await createEvent(server);
  const attendeePage = await openApp(await createAttendee(server, event), path);
  await attendeePage.getByText('Community hall').waitFor();
  const page = await openApp(organizer, path);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Edit event');
  await page.getByLabel('Venue').fill('Tea house');
  await tapButton(page, 'Save');
  await expect(page.getByText('Tea house')).toBeVisible();
  await expect(attendeePage.getByText('Tea house')).toBeVisible();
});

test('a group admin removes an event', async ({ openApp, server }) => {
  const { event } = await createEvent(server);
  const page = await openApp(await createGroupAdmin(server), `/groups/${event.groupId}?tab=events`);
  await tapButton(page, event.title);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete event');
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('No upcoming events')).toBeVisible();
});
