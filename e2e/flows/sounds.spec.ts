import { loadSampleSounds } from '@eloba/dev/samples/sounds';
import { createAudio, skipsFfmpegTests } from '@eloba/server/test/media-files';
import { addPhotos, pickFiles, publishDraft, toPickedFile } from '../support/composer';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('the trim point is heard and posted', async ({ server, openApp }) => {
  await loadSampleSounds(server.context);
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new');
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      const startSec = this.currentTime;
      return play.call(this).then(() => (window.heardFromSec = startSec));
    };
  });
  await addPhotos(page, [200]);
  await page.getByRole('button', { name: 'Choose sound' }).tap();
  await page.getByLabel('Search sounds').fill('хазар');
  await expect(page.getByRole('tab', { name: 'Trending' })).toBeHidden();
  await page.getByText('Xəzər küləyi').tap();

  await page.getByRole('slider').tap({ position: { x: 150, y: 20 } });
  await expect(page.getByText('Starts at 0:09')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.heardFromSec)).toBe(9);
  await publishDraft(page);
  expect((await member.get('/feed/following')).items).toMatchObject([{ soundStartSec: 9 }]);
});

test('a member records a sound for a post', async ({ server, openApp }) => {
  test.skip(skipsFfmpegTests, 'Needs ffmpeg.');
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new', { permissions: ['microphone'] });
  await page.getByRole('button', { name: 'Choose sound' }).tap();
  await getButton(page, 'Add sound').tap();
  await getButton(page, 'Record').tap();
  await page.getByRole('button', { name: /Stop recording · (?!0:00)/ }).tap();
  await page.getByLabel('Title').fill('Layla');
  await getButton(page, 'Publish sound').tap();

  await expect(getButton(page, 'Layla Test Member')).toBeVisible();
  expect((await member.get('/sounds')).items).toMatchObject([{ title: 'Layla', isOriginal: true }]);
});

test('a moderator adds and withdraws licensed music', async ({ server, openApp }) => {
  test.skip(skipsFfmpegTests, 'Needs ffmpeg.');
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/sounds');
  await getButton(page, 'Add track').tap();
  await pickFiles(
    page,
    'Choose file',
    toPickedFile(await createAudio(), 'Sarı gəlin.mp3', 'audio/mpeg'),
  );
  await page.getByLabel('Artist').fill('Buta Trio');
  await getButton(page, 'Publish sound').tap();

  await getButton(page, 'Withdraw: Sarı gəlin').tap();
  await getButton(page, 'Withdraw').tap();
  await expect(page.getByText('No licensed music yet')).toBeVisible();
});
