import { renderArtwork } from '@eloba/dev/seed/artwork';
import { seedPeople } from '@eloba/dev/seed/people';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { publishPost } from '@eloba/server/test/posts';
import { tapButton } from '../support/controls';
import { test } from '../support/tour';

test('profiles, search and the inbox', async ({ openApp, server, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  const { aysel, farid } = seed.members;
  await seedPeople(seed);
  for (const scene of ['baku', 'tea', 'mountains'] as const) {
    const files = [await renderArtwork(scene, { width: 240, height: 320 })];
    const post = await publishPost(server, aysel, { files, caption: '#vətən' });
    await farid.put(`/posts/${post.id}/like`);
  }

  const page = await openApp(aysel, `/people/${aysel.id}`);
  await page.getByText('AutoCAD').waitFor();
  await captureScreen(page, 'people-1-own-profile');
  await tapButton(page, t('people.edit.open'));
  await captureScreen(page, 'people-2-edit');
  await tapButton(page, t('people.edit.removeCvFile'));
  await page.getByLabel(t('people.edit.cvLink')).fill('my cv');
  await tapButton(page, t('common.save'));
  await page.getByText(t('people.edit.cvPrivateHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-3-edit-cv');

  await page.goto(`/people/${aysel.id}/follows`);
  await page.getByText('Tural Məmmədov').waitFor();
  await captureScreen(page, 'people-4-followers');
  await page.getByText('Tural Məmmədov').tap();
  await page.getByText(t('people.noPosts')).waitFor();
  await captureScreen(page, 'people-5-profile');
  await tapButton(page, t('common.moreActions'));
  await captureScreen(page, 'people-6-menu');

  await page.goto('/search');
  await page.getByLabel(t('people.search.label')).fill('Мамедов');
  await page.getByRole('heading', { name: t('people.search.kinds.people'), exact: true }).waitFor();
  await captureScreen(page, 'people-7-results');
  await page.getByText('Tural Məmmədov').tap();
  await page.getByText(t('people.noPosts')).waitFor();
  await page.goto('/search');
  await page.getByText(t('people.search.kinds.people_suggested')).waitFor();
  await captureScreen(page, 'people-8-suggestions');

  await farid.put(`/users/${aysel.id}/follow`);
  await captureScreen(page, 'notifications-1-banner');
  await page.goto('/notifications');
  await page.getByText(t('notifications.markAllRead')).waitFor();
  await captureScreen(page, 'notifications-2-inbox');
});

test('empty search and inbox', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember(), '/notifications');
  await page.getByText(t('notifications.emptyTitle')).waitFor();
  await captureScreen(page, 'notifications-3-empty');
  await tapButton(page, t('people.findPeople'));
  await page.getByText(t('people.search.startTitle')).waitFor();
  await captureScreen(page, 'people-9-empty-search');
});
