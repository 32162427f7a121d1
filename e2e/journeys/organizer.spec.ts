import { createAttendee } from '@eloba/server/test/events';
import { createGroupMember } from '@eloba/server/test/groups';
import { getDeliveryIcons, sendText } from '../support/chats';
import { expectText, pickDateTime, submitDialog, tapButton, tapTab } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('an organiser runs a full meetup', async ({ openApp, server }) => {
  const organizer = await createGroupMember(server, { displayName: 'Günel' });
  const page = await openApp(organizer);
  const guestPage = await openApp(await server.createMember({ displayName: 'Leyla' }));

  await test.step('publishes the event and announces it', async () => {
    await tapTab(page, 'Communities');
    await tapButton(page, 'Berlin 1 member');
    await tapTab(page, 'Events');
    await tapButton(page, 'New event');
    await page.getByLabel('Title').fill('Chess night');
    await page.getByLabel('Venue').fill('Tea house');
    await page.getByLabel('Capacity').fill('2');
    await pickDateTime(page, 'Date', '2077-05-14');
    await pickDateTime(page, 'Start time', '19:00');
    await tapButton(page, 'Publish event');
    await expectText(page, '0 of 2 going');
    await tapButton(page, 'Back');
    await tapButton(page, 'Group chat');
    await sendText(page, 'Chess on Friday!');
    await expect(getDeliveryIcons(page, 'Sent')).toBeVisible();
  });

  await test.step('the event reaches capacity and a guest joins the waitlist', async () => {
    const [event] = (await organizer.get('/events?mine=true')).items;
    await createAttendee(server, event, { displayName: 'Tural' });
    await createAttendee(server, event, { displayName: 'Rəşad' });
    await tapTab(guestPage, 'Communities');
    await tapButton(guestPage, 'Chess night');
    await tapButton(guestPage, /^Going$/);
    await expectText(guestPage, 'No. 1 on the waitlist');
  });

  await test.step('sees that it is full, and who is going and waiting', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, /Chess night.*Full/);
    await tapButton(page, 'See who is going');
    await expectText(page, 'Rəşad');
    await tapTab(page, 'Waitlist · 1');
    await expectText(page, 'Leyla');
    await tapButton(page, 'Back');
  });

  await test.step('raises the capacity, which promotes the guest', async () => {
    await tapButton(page, 'More actions');
    await tapButton(page, 'Edit event');
    await page.getByLabel('Venue').fill('Library hall');
    await page.getByLabel('Capacity').fill('6');
    await tapButton(page, 'Save');
    await expectText(page, '3 of 6 going');
    await expectText(guestPage, /^You are going$/);
    await expectText(guestPage, /^Library hall/);
    await tapButton(guestPage, 'Back');
  });

  await test.step('cancels it, and the notification opens the event', async () => {
    await tapButton(page, 'More actions');
    await tapButton(page, 'Call off event');
    await expectText(page, 'Call off this event?');
    await submitDialog(page, 'Call off event');
    await tapTab(guestPage, 'Feed');
    await tapButton(guestPage, /^Notifications/);
    await tapButton(guestPage, /^Unread, .*cancelled/i);
    await expectText(guestPage, 'The organiser cancelled this event');
  });
});
