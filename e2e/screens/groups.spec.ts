import { renderArtwork } from '@eloba/dev/seed/artwork';
import { seedEvents } from '@eloba/dev/seed/events';
import { seedGroups } from '@eloba/dev/seed/groups';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { expect, test } from '../support/tour';

const BERLIN_NAME = /^(Berlin|Берлин)/;

test('communities', async ({ openApp, server, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  const page = await openApp(seed.members.gunel, '/communities');
  const berlinButton = page.getByRole('button', { name: BERLIN_NAME });
  const tapTab = (name) => page.getByRole('tab', { name: t(`groups.tabs.${name}`) }).tap();

  await berlinButton.waitFor();
  await captureScreen(page, 'groups-1-communities-empty');
  await berlinButton.tap();
  await page.getByText(t('events.emptyTitle')).waitFor();
  await captureScreen(page, 'groups-2-visitor');
  await tapTab('members');
  await captureScreen(page, 'groups-3-members-only');

  await seedGroups(seed);
  await seedEvents(seed);
  await page.goto('/communities');
  await page.getByText(t('events.upcoming')).waitFor();
  await captureScreen(page, 'groups-4-communities');
  await berlinButton.first().tap();
  await tapTab('posts');
  await page.getByText(t('groups.noPosts')).waitFor();
  await captureScreen(page, 'groups-5-posts');
  await tapTab('events');
  await captureScreen(page, 'groups-6-events');
  await tapTab('members');
  await page.getByRole('switch').tap();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'groups-7-members');
  await page.getByRole('button', { name: t('groups.changeCover') }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('common.choosePhoto') }).tap();
  const buffer = await renderArtwork('berlin', { width: 1200, height: 600 });
  await (await fileChooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: t('common.removePhoto') }).waitFor();
  await captureScreen(page, 'groups-8-cover-editor');
  const coverResponse = page.waitForResponse(/\/files\//);
  await page.getByRole('button', { name: t('common.save') }).tap();
  await coverResponse;
  await captureScreen(page, 'groups-9-uploaded-cover');
});

test('city administration', async ({ openApp, server, t, captureScreen }) => {
  const member = await server.createMember({ displayName: 'Günel Kərimli' });
  await member.put(`/groups/${member.account.homeCityId}/membership`);
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/cities');
  const tapButton = (key) => page.getByRole('button', { name: t(key) }).tap();
  const berlinButton = page.getByRole('button', { name: BERLIN_NAME });

  await berlinButton.waitFor();
  await captureScreen(page, 'cities-1-list');
  await berlinButton.tap();
  await page.getByText(t('groups.admin.noAdmins')).waitFor();
  await captureScreen(page, 'cities-2-no-admins');
  await tapButton('groups.admin.appointAdmin');
  await captureScreen(page, 'cities-3-appoint');
  await page.getByRole('button', { name: 'Günel Kərimli' }).tap();
  await tapButton('groups.admin.appoint');
  await page.getByLabel(t('groups.admin.dismissNamed', { name: 'Günel Kərimli' })).waitFor();
  await captureScreen(page, 'cities-4-admins');
  await tapButton('groups.admin.editCity');
  await captureScreen(page, 'cities-5-editor');
});
