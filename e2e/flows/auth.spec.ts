import { captureExternalUrl } from '../support/external-url';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, requestCode, signIn } from '../support/sign-in';

test('a new member signs in, onboards and stays signed in after a restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);
  await signIn(page, server, ' New.Member@Example.com ');
  await completeOnboarding(page, 'Nərgiz', 'Berlin');
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.reload();
  await expect(page.getByRole('button', { name: /Nərgiz/ })).toBeVisible();
});

test('an incorrect code shows its reason, and Try again clears it for the correct one', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);
  await requestCode(page, 'member@example.com');
  const code = server.getLatestCode();
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByLabel('Six-digit code')).toHaveValue('');
  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByText('Choose your language')).toBeVisible();
});

test('a banned member who signs in gets the reason and a way to delete the account', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.put(`/moderation/users/${member.id}/ban`, { reason: 'Repeated fraud.' });
  const page = await openApp(null);
  await signIn(page, server, member.address);
  await expect(page.getByText('Repeated fraud.')).toBeVisible();
  expect(await captureExternalUrl(page.getByRole('button', { name: 'Delete account' }))).toBe(
    `${server.url}/delete-account?language=en`,
  );
});

test('the language can be switched on the first screen', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('tab', { name: 'Русский' }).tap();
  await expect(page.getByRole('button', { name: 'Получить код' })).toBeVisible();
});

test('an onboarding draft survives a restart', async ({ openApp, server }) => {
  const page = await openApp(null);
  await signIn(page, server, 'member@example.com');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByLabel('Display name').fill('Nərgiz');
  await page.reload();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByLabel('Display name')).toHaveValue('Nərgiz');
});

test('a revoked session returns to sign-in with the reason', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, '/more');
  await page.getByText('View your profile').waitFor();
  await member.delete('/auth/session');
  await expect(page.getByText('Your session has ended')).toBeVisible();
});
