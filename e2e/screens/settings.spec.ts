import { issueToken } from '@eloba/server/modules/auth/auth.service';
import { setUserBanned } from '@eloba/server/modules/people/people.account';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/tour';

test('settings', async ({ openApp, server, t, captureScreen }) => {
  const member = await server.createMember({
    displayName: 'Aysel Məmmədova',
    address: 'aysel@example.com',
  });
  const blocked = await server.createMember({ displayName: 'Kamran Vəliyev' });
  await member.put(`/users/${blocked.id}/block`);
  await issueToken(server.context, member.id, 'Galaxy A15');

  const page = await openApp(member, '/settings');
  await page.getByText(t('settings.dataSaver.title')).waitFor();
  await captureScreen(page, 'settings-1-menu');
  for (const name of ['privacy', 'notifications', 'blocked', 'devices', 'deletion', 'about']) {
    await tapButton(page, t(`settings.${name}.title`));
    await captureScreen(page, `settings-${name}`);
    await tapButton(page, t('common.back'));
  }
  await tapButton(page, t('settings.theme.title'));
  await captureScreen(page, 'settings-2-theme');
  await member.delete(`/users/${blocked.id}/block`);
  await page.goto('/settings/blocked');
  await page.getByText(t('settings.blocked.emptyTitle')).waitFor();
  await captureScreen(page, 'settings-blocked-empty');
  for (const name of ['rules', 'notice']) {
    await page.goto(`/settings/${name}`);
    await page.getByRole('heading', { name: t(`settings.${name}.title`) }).waitFor();
    await captureScreen(page, `settings-${name}`);
  }
});

test('ban and deletion page', async ({ openApp, server, captureScreen }) => {
  const member = await server.createMember({ address: 'kamran@example.com' });
  const page = await openApp(member, '/more');
  await expect.poll(() => server.api.gateway.listLocalSockets(member.id).length).toBe(1);
  await setUserBanned(server.context, member.id, true, 'Repeated fake job offers');
  await page.getByText('Repeated fake job offers').waitFor();
  await captureScreen(page, 'settings-banned');

  await page.goto(`${server.url}/delete-account`);
  await page.getByRole('textbox').fill(member.address);
  await captureScreen(page, 'settings-web-deletion');
  await page.getByRole('button').tap();
  await page.locator('[name=code]').waitFor();
  await page.getByRole('textbox').fill(server.getLatestCode());
  await page.getByRole('button').tap();
  await expect(page.getByRole('status')).toBeVisible();
  expect((await member.request('GET', '/me/ban')).status).toBe(401);
});
