import {
  createChatRequest,
  createDirectThread,
  insertHistory,
  sendMessage,
} from '@eloba/server/test/chats';
import { createListing } from '@eloba/server/test/listings';
import type { TestServer } from '@eloba/server/test/test-server';
import { getDeliveryIcons, getMessageInput, getMessageLog, sendText } from '../support/chats';
import { tapExactButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function createFriends(server: TestServer) {
  const aysel = await server.createMember({ displayName: 'Aysel' });
  const rashad = await server.createMember({ displayName: 'Rəşad' });
  return { aysel, rashad, threadId: await createDirectThread(aysel, rashad) };
}

test('a request is accepted, and typing, receipts, replies and deletions are live', async ({
  server,
  openApp,
}) => {
  const aysel = await server.createMember({ displayName: 'Aysel' });
  const rashad = await server.createMember({ displayName: 'Rəşad' });
  const senderPage = await openApp(aysel, '/chats');
  const recipientPage = await openApp(rashad, '/chats');

  await senderPage.getByLabel('Search chats').fill('Rashad');
  await tapExactButton(senderPage, /Rəşad/);
  await sendText(senderPage, 'Salam, bax: https://example.com');
  await expect(recipientPage.getByRole('tab', { name: 'Chats, unread: 1' })).toBeVisible();
  await tapExactButton(recipientPage, /Aysel \d\d:\d\d Salam/);
  await expect(recipientPage.getByRole('link', { name: 'https://example.com' })).toBeVisible();
  await expect(getDeliveryIcons(senderPage, 'Sent')).toBeVisible();

  await tapExactButton(recipientPage, 'Accept');
  await expect(getDeliveryIcons(senderPage, 'Read')).toBeVisible();
  await getMessageLog(recipientPage)
    .getByText(/^\d\d:\d\d$/)
    .tap();
  await tapExactButton(recipientPage, 'Reply');
  await getMessageInput(recipientPage).fill('Sağ ol');
  await expect(senderPage.getByText('typing…').last()).toBeVisible();
  await tapExactButton(recipientPage, 'Send');
  await expect(getMessageLog(senderPage).getByText('Salam, bax')).toHaveCount(2);

  await getDeliveryIcons(senderPage, 'Read').tap();
  await tapExactButton(senderPage, 'Delete');
  await senderPage.getByText('Delete this message?').waitFor();
  await tapExactButton(senderPage, 'Delete');
  await expect(getMessageLog(recipientPage).getByText('No longer available')).toBeVisible();
  await expect(getMessageLog(recipientPage).getByText('Salam, bax')).toHaveCount(0);
});

test('a refused message shows its reason', async ({ server, openApp }) => {
  const aysel = await server.createMember();
  const rashad = await server.createMember();
  const page = await openApp(aysel, `/chats/${(await createChatRequest(aysel, rashad)).id}`);
  await getMessageInput(page).waitFor();
  await page.context().setOffline(true);
  await sendText(page, 'Salam');
  await rashad.put(`/users/${aysel.id}/block`);
  await page.context().setOffline(false);
  await expect(getMessageLog(page).getByText(/^Not sent\. /)).toBeVisible();
  await expect(getMessageInput(page)).toBeHidden();
});

test('a group is created, and a removed member loses it at once', async ({ server, openApp }) => {
  const { aysel, rashad } = await createFriends(server);
  const adminPage = await openApp(aysel, '/chats/new-group');
  const memberPage = await openApp(rashad, '/chats');
  await adminPage.getByRole('checkbox', { name: 'Rəşad' }).tap();
  await tapExactButton(adminPage, 'Continue (1)');
  await adminPage.getByLabel('Group name').fill('Futbol');
  await tapExactButton(adminPage, 'Create group');
  await tapExactButton(memberPage, /Futbol/);
  await sendText(adminPage, 'Sabah oynayırıq');
  await expect(getMessageLog(memberPage).getByText('Sabah oynayırıq')).toBeVisible();

  await tapExactButton(adminPage, /Futbol/);
  await tapExactButton(adminPage, 'More actions: Rəşad');
  await tapExactButton(adminPage, 'Remove from group');
  await tapExactButton(adminPage, 'Remove');
  await expect(memberPage.getByText('You are not in this chat.')).toBeVisible();
  await expect(memberPage.getByText('Sabah oynayırıq')).toHaveCount(0);
});

test("a listing's card goes with the first message about it", async ({ server, openApp }) => {
  const { aysel, rashad, threadId } = await createFriends(server);
  const listing = await createListing(rashad);
  const page = await openApp(aysel, `/chats/${threadId}?listingId=${listing.id}`);
  await sendText(page, 'Is it free?');
  await sendText(page, 'From March');
  await expect(getDeliveryIcons(page, 'Sent')).toHaveCount(3);
  await expect(getMessageLog(page).getByText(listing.title)).toHaveCount(1);

  await rashad.delete(`/listings/${listing.id}`);
  await page.reload();
  await expect(getMessageLog(page).getByText('Not available')).toBeVisible();
  await expect(page.getByText(listing.title)).toHaveCount(0);
});

test('a thread of 10,000 messages opens at its end, pages back and scrolls to a quoted message', async ({
  server,
  openApp,
}) => {
  const { aysel, rashad, threadId } = await createFriends(server);
  await insertHistory(server.context, threadId, rashad.id, 10_000);
  const page = await openApp(aysel, `/chats/${threadId}`);
  const log = getMessageLog(page);
  await expect(log.getByText('Message 10000')).toBeInViewport();

  await log.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await log.getByText(/^Message 9[0-7]\d\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  expect(await log.getByText(/^Message \d+$/).count()).toBeLessThan(60);

  await sendMessage(rashad, threadId, 'Newest', { replyToSeq: 9950 });
  await tapExactButton(page, 'Go to newest message');
  await expect(log.getByText('Newest')).toBeInViewport();

  await tapExactButton(page, /Message 9950/);
  await expect(log.getByText('Message 9951')).toBeInViewport();
});

test('a thread opens at its first unread message', async ({ server, openApp }) => {
  const { aysel, rashad, threadId } = await createFriends(server);
  await insertHistory(server.context, threadId, rashad.id, 40);
  const page = await openApp(aysel, '/chats');
  const log = getMessageLog(page);
  await tapExactButton(page, /^Rəşad/);
  await expect(log.getByText(/^Message 1\b/)).toBeInViewport();
  await tapExactButton(page, 'Go to newest message');
  await expect(log.getByText('Message 40')).toBeInViewport();

  await tapExactButton(page, 'Back');
  await log.waitFor({ state: 'detached' });
  for (let index = 1; index <= 40; index++) await sendMessage(rashad, threadId, `Unread ${index}.`);
  await tapExactButton(page, /Unread 40/);
  await expect(page.getByRole('button', { name: 'Go to newest message' })).toBeVisible();
  await expect(log.getByText('New messages')).toBeInViewport();
  await expect(log.getByText('Unread 1.')).toBeInViewport();
});
