import { seedHelp } from '@eloba/dev/seed/help';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { test } from '../support/tour';

test('help requests', async ({ openApp, server, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  await seedHelp(seed);
  const page = await openApp(seed.members.aysel, '/help');
  const tapButton = (key) => page.getByRole('button', { name: t(key), exact: true }).tap();
  const tapTab = (key) => page.getByRole('tab', { name: t(key) }).tap();

  await page.getByText('Neukölln').waitFor();
  await captureScreen(page, 'help-01-list');
  await tapTab('help.tabs.map');
  const criticalPin = page.getByRole('button', { name: `${t('help.urgencies.critical')}:` });
  await criticalPin.waitFor();
  await captureScreen(page, 'help-02-map');
  await criticalPin.tap();
  await captureScreen(page, 'help-03-pin');
  await page.getByRole('button', { name: 'Neukölln' }).tap();
  await page.getByText(t('help.offerHint')).waitFor();
  await captureScreen(page, 'help-04-request');

  await tapButton('common.back');
  await tapTab('help.tabs.mine');
  await page.getByRole('button', { name: 'residence permit' }).tap();
  await page.getByText('Tural Məmmədov').waitFor();
  await captureScreen(page, 'help-05-own-request');
  await tapButton('help.edit');
  await page.getByRole('radio', { name: t('help.form.contactByOther') }).tap();
  await page.getByRole('switch').tap();
  await page.getByText(t('help.form.usesCityCentre'), { exact: true }).waitFor();
  await captureScreen(page, 'help-06-edit');
});

test('asking for help', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember({ city: 'Istanbul' }), '/help');
  const tapButton = (key) => page.getByRole('button', { name: t(key), exact: true }).tap();

  await page.getByText(t('help.emptyTitle')).waitFor();
  await captureScreen(page, 'help-07-empty');
  await page.getByRole('tab', { name: t('help.tabs.map') }).tap();
  await page.getByRole('button', { name: 'Zoom out' }).tap();
  await page.getByRole('button', { name: 'Zoom out' }).tap();
  await captureScreen(page, 'help-08-empty-map');
  await tapButton('help.ask');
  await page.getByLabel(t('help.form.text')).fill('Pasportumu itirmişəm, kömək lazımdır.');
  await captureScreen(page, 'help-09-form');
  await page.context().setOffline(true);
  await tapButton('help.form.send');
  await page.getByText(t('help.unsent.title'), { exact: true }).waitFor();
  await captureScreen(page, 'help-10-not-sent');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Pasportumu' }).tap();
  await page.getByText(t('help.noOffersTitle')).waitFor();
  await captureScreen(page, 'help-11-no-offers');
});
