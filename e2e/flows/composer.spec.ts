import { createGroupMember } from '@eloba/server/test/groups';
import { createVideo, skipsFfmpegTests } from '@eloba/server/test/media-files';
import { createAddress } from '@eloba/server/test/test-server';
import { addPhotos, addVideo, dragPhoto, publishDraft } from '../support/composer';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, signIn } from '../support/sign-in';

test('a new member posts three photos and a video, and sees them play', async ({
  server,
  openApp,
}) => {
  test.skip(skipsFfmpegTests, 'Needs ffmpeg.');
  const page = await openApp(null);
  await signIn(page, server, createAddress());
  await completeOnboarding(page, 'Aysel', 'Berlin');
  const post = page.getByRole('article');

  await getButton(page, 'New post').tap();
  await addPhotos(page, [200, 300, 400]);
  await publishDraft(page);
  await expect(post.getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();

  await getButton(page, 'New post').tap();
  await addVideo(page, await createVideo({ durationSec: 6 }));
  await page.getByLabel('Caption', { exact: true }).fill('Salam, Berlin');
  await publishDraft(page);
  await expect(post).toContainText('Salam, Berlin');
  await expect
    .poll(() => post.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.5);
});

test('a draft keeps its order, caption and audience over a restart', async ({
  server,
  openApp,
}) => {
  const member = await createGroupMember(server);
  const page = await openApp(member, '/posts/new');
  await addPhotos(page, [100, 200, 300, 3200]);
  await getButton(page, 'Remove photo 2').tap();
  await getButton(page, 'Photo 3').tap();
  await getButton(page, 'Photo 1').tap();
  await dragPhoto(page, 2, 3);
  await expect(page.getByText('Hold and drag to reorder')).toBeVisible();
  await page.getByLabel('Caption').fill('Novruz 🇦🇿');
  await page.getByRole('button', { name: 'Audience: Public' }).tap();
  await page.getByRole('radio', { name: 'Berlin' }).tap();
  await page.getByRole('button', { name: 'Audience: Berlin' }).waitFor();

  await page.reload();
  await expect(page.getByLabel('Caption')).toHaveValue('Novruz 🇦🇿');
  await publishDraft(page);
  expect((await member.get('/feed/following')).items).toMatchObject([
    {
      caption: 'Novruz 🇦🇿',
      groupId: member.groupId,
      media: [{ width: 1600 }, { width: 300 }, { width: 100 }],
    },
  ]);
});

test('the camera adds photos to the draft', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new', { permissions: ['camera'] });
  await getButton(page, 'Camera').tap();
  // In a browser, expo-camera reports that it is ready before its first frame.
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.2);
  for (const expectedCount of ['1', '2']) {
    await getButton(page, 'Take photo').tap();
    await expect(getButton(page, 'Done')).toContainText(expectedCount);
  }
  await getButton(page, 'Done').tap();
  await publishDraft(page);
  expect((await member.get('/feed/following')).items[0].media).toHaveLength(2);
});

test("an author keeps a video's audio from becoming a sound", async ({ server, openApp }) => {
  test.skip(skipsFfmpegTests, 'Needs ffmpeg.');
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new');
  await addVideo(page, await createVideo());
  await page.getByRole('switch', { name: 'Let others use this audio' }).tap();
  await publishDraft(page);
  expect((await member.get('/feed/following')).items).toMatchObject([
    { hasAudio: true, sound: null },
  ]);
});
