import { loadSampleSounds } from '@eloba/dev/samples/sounds';
import { renderArtwork } from '@eloba/dev/seed/artwork';
import { createGroupMember } from '@eloba/server/test/groups';
import { pickFiles, toPickedFile } from '../support/composer';
import { getButton } from '../support/controls';
import { test } from '../support/tour';

test('composer and upload', async ({ openApp, server, t, captureScreen }) => {
  await loadSampleSounds(server.context);
  const page = await openApp(await createGroupMember(server), '/posts/new');
  const tapRow = (key) => page.getByRole('button', { name: t(key) }).tap();
  await getButton(page, t('composer.post')).waitFor();
  await captureScreen(page, 'composer-1-empty');

  const photos = await Promise.all(
    ['baku', 'tea'].map((scene) => renderArtwork(scene, { width: 450, height: 600 })),
  );
  await pickFiles(
    page,
    t('composer.photos'),
    [...photos, Buffer.from('text')].map((photo) => toPickedFile(photo)),
  );
  await page.getByLabel(t('composer.caption')).fill('Bakıdan salamlar! #vətən');
  await tapRow('composer.audience');
  await captureScreen(page, 'composer-2-audience');
  await page.getByRole('radio').last().tap();
  await tapRow('sounds.choose');
  await captureScreen(page, 'composer-3-sound-picker');
  await page.getByText('Xəzər küləyi').tap();
  await page.getByRole('slider').tap();
  await captureScreen(page, 'composer-4-filled');

  await page.route('**/media/*', () => {}, { times: 1 });
  await getButton(page, t('composer.post')).tap();
  await captureScreen(page, 'composer-5-uploading');
  await page.goto('/');
  const uploadPill = getButton(page, t('composer.phases.failed.title')).first();
  await uploadPill.waitFor();
  await captureScreen(page, 'composer-6-feed-pill');
  await uploadPill.tap();
  await captureScreen(page, 'composer-7-failed');
});

test('camera', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember(), '/posts/new', { permissions: [] });
  await getButton(page, t('composer.camera')).tap();
  await page.getByText(t('composer.cameraDenied')).waitFor();
  await captureScreen(page, 'composer-camera-1-denied');

  await getButton(page, t('common.back')).tap();
  await page.context().grantPermissions(['camera', 'microphone']);
  await getButton(page, t('composer.camera')).tap();
  await page.getByRole('tab', { name: t('composer.video') }).tap();
  await captureScreen(page, 'composer-camera-2-viewfinder');
  await getButton(page, t('composer.startRecording')).tap();
  await page.getByText(/(?<!0:00) \/ 3:00/).waitFor();
  await getButton(page, t('composer.stopRecording')).tap();
  await getButton(page, t('composer.removeVideo')).waitFor();
  await captureScreen(page, 'composer-camera-3-video');
});
