import { test } from '../support/tour';

test('emergency card and consular directory', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(null, '/emergency');
  const tapButton = (key) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .tap();

  await page.getByText(t('missions.notChecked')).waitFor();
  await captureScreen(page, 'missions-1-emergency-card');
  await tapButton('missions.contact.add');
  await page.getByLabel(t('missions.contact.name'), { exact: true }).fill('Ana');
  await page.getByLabel(t('missions.fields.phone'), { exact: true }).fill('+49 30 23125 017');
  await captureScreen(page, 'missions-2-trusted-contact');
  await page.getByRole('button', { name: t('common.save'), exact: true }).tap();

  await tapButton('common.menu.missions.title');
  await page.getByLabel(t('missions.search')).waitFor();
  await captureScreen(page, 'missions-3-directory');
  await tapButton('missions.types.embassy');
  await page.getByRole('button', { name: 'Hubertusallee' }).waitFor();
  await captureScreen(page, 'missions-4-mission');
  await tapButton('common.back');
  await page.getByLabel(t('missions.search')).fill('Atlantis');
  await page.getByText(t('common.noResults')).waitFor();
  await captureScreen(page, 'missions-5-no-results');
});

test('mission administration', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/missions');
  const firstMission = page.getByRole('button', { name: t('missions.types.embassy') }).first();
  await firstMission.waitFor();
  await captureScreen(page, 'missions-6-admin');
  await firstMission.tap();
  await page.getByText(t('missions.admin.sourceHint')).waitFor();
  await captureScreen(page, 'missions-7-editor');
});
