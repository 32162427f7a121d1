import { loadSampleSounds } from '@eloba/dev/samples/sounds';
import { renderArtwork } from '@eloba/dev/seed/artwork';
import { publishPost } from '@eloba/server/test/posts';
import { getButton } from '../support/controls';
import { test } from '../support/tour';

test('sounds', async ({ openApp, server, t, captureScreen }) => {
  const moderator = await server.createMember({ role: 'moderator' });
  const page = await openApp(moderator, '/sounds/saved');
  await page.getByText(t('sounds.saved.empty')).waitFor();
  await captureScreen(page, 'sounds-1-saved-empty');

  await loadSampleSounds(server.context);
  const { items: sounds } = await moderator.get('/sounds');
  for (const { id } of sounds) await moderator.put(`/sounds/${id}/save`);
  for (const scene of ['novruz', 'carpet', 'sea', 'mountains']) {
    const files = [await renderArtwork(scene, { width: 360, height: 480 })];
    await publishPost(server, moderator, { files, soundId: sounds[0].id });
  }
  await page.reload();
  await page.getByText(sounds[0].title).waitFor();
  await captureScreen(page, 'sounds-2-saved');
  await page.getByText(sounds[0].title).tap();
  await captureScreen(page, 'sounds-3-detail');
  await getButton(page, t('common.moreActions')).tap();
  await captureScreen(page, 'sounds-4-menu');

  await page.goto('/admin/sounds');
  await page.getByText(sounds[0].title).waitFor();
  await captureScreen(page, 'sounds-5-licensed');
  await getButton(page, t('sounds.licensed.add')).tap();
  await getButton(page, t('sounds.publish')).tap();
  await captureScreen(page, 'sounds-6-form');
});
