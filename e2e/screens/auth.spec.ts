import { expect, test } from '../support/tour';

test('sign-in and onboarding', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(null);
  const tapButton = (key) => page.getByRole('button', { name: t(key) }).tap();

  await page.getByLabel(t('auth.mailOrPhone')).fill('aysel@example.com');
  await captureScreen(page, 'auth-1-sign-in');
  await expect(page.getByRole('button', { name: t('common.menu.emergency.title') })).toBeInViewport(
    { ratio: 1 },
  );
  await tapButton('auth.sendCode');
  await page.getByLabel(t('auth.code')).fill('123');
  await tapButton('auth.verify');
  await captureScreen(page, 'auth-2-code');

  await page.getByLabel(t('auth.code')).fill(server.getLatestCode());
  await page.getByText(t('auth.onboarding.language.title')).waitFor();
  await captureScreen(page, 'auth-3-language');
  await tapButton('common.continue');
  await page.getByLabel(t('auth.onboarding.displayName.label')).fill('Aysel Məmmədova');
  await captureScreen(page, 'auth-4-name');
  await tapButton('common.continue');
  await page.getByRole('radio').first().tap();
  await captureScreen(page, 'auth-5-city');
  await tapButton('common.continue');
  await captureScreen(page, 'auth-6-country');
});

test('menus', async ({ openApp, server, t, captureScreen }) => {
  const moderator = await server.createMember({ displayName: 'Nigar Səfərova', role: 'moderator' });
  const page = await openApp(moderator, '/more');
  await page.getByText(t('common.viewProfile')).waitFor();
  await captureScreen(page, 'menu-1-more');
  await page.getByRole('button', { name: t('common.menu.admin.title') }).tap();
  await captureScreen(page, 'menu-2-directory-admin');
  await page.goto('/no-such-route');
  await page.getByText(t('common.unavailable')).waitFor();
  await captureScreen(page, 'menu-3-not-found');
});
