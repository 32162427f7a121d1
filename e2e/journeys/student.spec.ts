import { createEvent } from '@eloba/server/test/events';
import { createListing } from '@eloba/server/test/listings';
import { createPhoto } from '@eloba/server/test/media-files';
import { publishPost } from '@eloba/server/test/posts';
import type { TestServer } from '@eloba/server/test/test-server';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { getMessageLog, sendText } from '../support/chats';
import { expectText, submitDialog, tapButton, tapTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, signIn } from '../support/sign-in';
import { swipeToNextPage } from '../support/swipe';

async function seedBerlin(server: TestServer) {
  const eventFields = { title: 'Tea for new students', capacity: 10 };
  const { organizer } = await createEvent(server, eventFields, { displayName: 'Aysel' });
  await publishPost(server, organizer, { caption: 'First snow in Wedding' });

  const landlord = await server.createMember({ displayName: 'Leyla' });
  const photos = [];
  for (const color of ['#b45309', '#1d4ed8']) {
    photos.push(await uploadProcessedMedia(server, landlord, await createPhoto({ color })));
  }
  await createListing(landlord, { title: 'Sunny room', category: 'flatshare', price: 480, photos });
  await createListing(landlord, { title: 'Penthouse', price: 3200 });
}

test('a student new to Berlin finds a room, people and an event', async ({ openApp, server }) => {
  await seedBerlin(server);
  const page = await openApp(null);

  await test.step('signs up and joins the city group', async () => {
    await signIn(page, server, 'nargiz@example.com');
    await completeOnboarding(page, 'Nərgiz', 'Berlin');
    await tapButton(page, /Join.*Berlin/);
  });

  await test.step('finds an affordable room', async () => {
    await tapTab(page, 'Marketplace');
    await tapTab(page, 'Housing');
    await expectText(page, 'Penthouse');
    await tapButton(page, 'Filters');
    await page.getByLabel('Highest price').fill('600');
    await submitDialog(page, 'Show results');
    await expect(page.getByText('Penthouse')).toBeHidden();
    await tapButton(page, 'Sunny room');
  });

  await test.step('swipes to the second photo and zooms in', async () => {
    await swipeToNextPage(page.getByRole('button', { name: 'Photo 1 of 2' }));
    await expectText(page, '2/2');
    await tapButton(page, 'Photo 2 of 2');
    const photo = page.getByRole('dialog').locator('img').last();
    // CPU load can split a double tap into two single taps.
    await expect(async () => {
      await page.mouse.dblclick(195, 420);
      await expect
        .poll(async () => (await photo.boundingBox())?.width, { timeout: 2000 })
        .toBeGreaterThan(800);
    }).toPass({ timeout: 20_000 });
    await tapButton(page, 'Close');
  });

  await test.step('writes to the landlord', async () => {
    await tapButton(page, 'Message');
    await sendText(page, 'Can I see it tomorrow?');
    await expect(getMessageLog(page).getByText('Sunny room')).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expectText(page, /Up to 600/);
  });

  await test.step('follows a member of the group', async () => {
    await tapTab(page, 'Communities');
    await tapButton(page, 'Berlin 2 members');
    await tapTab(page, 'Members');
    await tapButton(page, 'Aysel');
    await tapButton(page, 'Follow: Aysel');
    await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('takes a seat at an event', async () => {
    await tapTab(page, 'Events');
    await tapButton(page, 'Tea for new students');
    await tapButton(page, /^Going$/);
    await expectText(page, '1 of 10 going');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Tea for' })).toContainText('You are going');
  });

  await test.step('finds the feed and the chats up to date', async () => {
    await tapTab(page, 'Feed');
    await expectText(page, 'First snow in Wedding');
    await tapTab(page, 'Chats');
    await expect(page.getByRole('button', { name: /Leyla.*Can I see it/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Berlin.*No messages/ })).toBeVisible();
  });
});
