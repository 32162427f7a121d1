import { createDirectThread, sendMessage } from '@eloba/server/test/chats';
import { createAudio, createPhoto, skipsFfmpegTests } from '@eloba/server/test/media-files';
import type { TestServer } from '@eloba/server/test/test-server';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { getDeliveryIcons, getMessageLog } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { swipeScreen } from '../support/swipe';

async function createThread(server: TestServer) {
  const member = await server.createMember();
  const peer = await server.createMember();
  return { member, peer, threadId: await createDirectThread(member, peer) };
}

test('queued photos survive a restart, form a mosaic and open full screen', async ({
  server,
  openApp,
}) => {
  const { member, threadId } = await createThread(server);
  const page = await openApp(member, `/chats/${threadId}`);
  await page.route('**/media', (route) => route.abort());
  await page.getByRole('button', { name: 'Attach' }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).tap();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() };
  await (await fileChooser).setFiles(new Array(5).fill(photo));
  await expect(page.getByText('+1')).toBeVisible();
  await expect(getDeliveryIcons(page, 'Pending')).toBeVisible();

  await page.reload();
  await page.unroute('**/media');
  await page.getByRole('button', { name: 'Show all photos (5)' }).tap();
  const tiles = page.getByRole('button', { name: 'Open photo' });
  await expect(tiles).toHaveCount(5);
  await tiles.last().tap();
  await expect(page.locator('img[src*="image.webp"]')).toHaveJSProperty('naturalWidth', 400);
  await page.getByRole('button', { name: 'Previous photo' }).tap();
  await expect(page.getByText('4 / 5')).toBeVisible();
  await swipeScreen(page, { x: 150 });
  await expect(page.getByText('3 / 5')).toBeVisible();
});

test.describe('voice notes', () => {
  test.skip(skipsFfmpegTests);

  test('a cancelled recording is dropped and the next one is sent', async ({ server, openApp }) => {
    const { member, threadId } = await createThread(server);
    const page = await openApp(member, `/chats/${threadId}`, { permissions: ['microphone'] });
    for (const name of ['Discard recording', 'Send']) {
      await page.getByRole('button', { name: 'Record voice note' }).tap();
      await expect(page.getByRole('timer')).toContainText(/0:(?!00)/);
      await page.getByRole('button', { name, exact: true }).tap();
    }
    await expect(getDeliveryIcons(page, 'Sent')).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Play voice note' })).toHaveCount(1);
  });

  test('a five-second note shows 0:05 and plays from a tapped position', async ({
    server,
    openApp,
  }) => {
    const { member, peer, threadId } = await createThread(server);
    const audio = await createAudio({ durationSec: 5, extension: 'm4a' });
    await sendMessage(peer, threadId, await uploadProcessedMedia(server, peer, audio), {
      type: 'voice',
    });
    const page = await openApp(member, `/chats/${threadId}`);
    await expect(getMessageLog(page).getByText('0:05', { exact: true })).toBeVisible();

    const firstPosition = page.getByText(/ \/ 0:05$/).textContent();
    await page.getByRole('slider', { name: 'Playback position' }).tap();
    expect(await firstPosition).toMatch(/^0:0[2-5]/);
  });
});
