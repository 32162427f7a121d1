import { readFile } from 'node:fs/promises';
import { issueToken } from '@eloba/server/modules/auth/auth.service';
import { setUserBanned } from '@eloba/server/modules/people/people.account';
import { connectNewMember, createDirectThread } from '@eloba/server/test/chats';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/sign-in';

test('the language switches offline and reaches the account later', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, '/settings');
  await tapButton(page, 'Language');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.getByRole('radio', { name: 'Русский' }).tap();
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
  await expect.poll(async () => (await member.get('/me')).language).toBe('ru');
});

test('a second account on the device receives no data of the first', async ({
  openApp,
  server,
}) => {
  const first = await server.createMember();
  const second = await server.createMember();
  const sender = await connectNewMember(server, { displayName: 'Leyla' });
  const firstThreadId = await createDirectThread(sender, first);
  const page = await openApp(first, '/settings');
  await tapButton(page, 'Edit profile');
  await page.getByLabel('Bio').fill('Unsent draft');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Delete them and sign out');
  await signIn(page, server, second.address);
  await page.getByRole('tab', { name: 'Chats' }).tap();
  await expect.poll(async () => (await first.request('GET', '/me')).status).toBe(401);

  await sender.send(firstThreadId, 'For the first account');
  await sender.send(await createDirectThread(sender, second), 'For the second account');
  await page.getByText('For the second account').first().waitFor();
  await expect(page.getByText('For the first account')).toBeHidden();
  expect(JSON.stringify(server.sentPushes)).not.toContain(firstThreadId);
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(first.id);
});

test('a member exports their data and deletes the account', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, '/settings/deletion');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export my data'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account.id).toBe(member.id);

  await tapButton(page, 'Delete my account');
  await expect(page.getByText('This cannot be undone.')).toBeInViewport({ ratio: 1 });
  await tapButton(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  expect((await (await server.createMember()).request('GET', `/users/${member.id}`)).status).toBe(
    404,
  );
});

test('a ban shows its reason, and the app resumes after an unban', async ({ openApp, server }) => {
  const member = await server.createMember();
  const countSockets = () => server.api.gateway.listLocalSockets(member.id).length;
  const page = await openApp(member, '/more');
  await expect.poll(countSockets).toBe(1);
  await setUserBanned(server.context, member.id, true, 'Repeated spam');
  await expect(page.getByText('Repeated spam')).toBeVisible();

  await setUserBanned(server.context, member.id, false);
  await tapButton(page, 'Check again');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect.poll(countSockets).toBe(1);
});

test('a privacy switch is saved to the account', async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member, '/settings/privacy');
  await page.getByRole('switch', { name: 'Show my city' }).tap();
  await expect.poll(async () => (await member.get('/me')).showsCity).toBe(false);
});

test('a member signs out another device', async ({ openApp, server }) => {
  const member = await server.createMember();
  const tablet = server.createClient(await issueToken(server.context, member.id, 'Tablet'));
  const page = await openApp(member, '/settings/devices');
  await tapButton(page, 'Sign out Tablet');
  await tapButton(page, /^Sign out$/);
  await expect(page.getByText('Tablet')).toBeHidden();
  expect((await tablet.request('GET', '/me')).status).toBe(401);
});
