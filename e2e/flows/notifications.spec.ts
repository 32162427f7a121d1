import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a live notification shows a banner that opens its target', async ({ openApp, server }) => {
  const member = await server.createMember();
  const follower = await server.createMember({ displayName: 'Leyla' });
  const page = await openApp(member, '/more');
  await page.getByText('View your profile').waitFor();
  await expect.poll(() => server.api.gateway.listLocalSockets(member.id).length).toBe(1);
  await follower.put(`/users/${member.id}/follow`);
  await tapButton(page, 'Leyla started following you');
  await expect(page.getByText('Follows you')).toBeVisible();
});

test('a push that launches the app opens its target above the feed', async ({
  openApp,
  server,
}) => {
  const other = await server.createMember({ displayName: 'Leyla' });
  const page = await openApp(await server.createMember());
  await page.getByRole('tab', { name: 'More' }).waitFor();
  const push = JSON.stringify({ title: 'New follower', body: '', path: `/people/${other.id}` });
  await page.addInitScript((value) => sessionStorage.setItem('launch-push', value), push);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Leyla' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('an inbox entry without a target opens no second inbox', async ({ openApp, server }) => {
  const member = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.put(`/moderation/users/${member.id}/ban`, { reason: 'Spam.' });
  await moderator.delete(`/moderation/users/${member.id}/ban`);
  const page = await openApp(member);
  await tapButton(page, 'Notifications, unread: 1');
  await tapButton(page, 'Your account has been restored');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Notifications$/ })).toBeVisible();
});

test('opening an inbox entry marks it as read', async ({ openApp, server }) => {
  const member = await server.createMember();
  await (await server.createMember()).put(`/users/${member.id}/follow`);
  const page = await openApp(member, '/notifications');
  await tapButton(page, 'Unread, New follower');
  await page.getByText('Follows you').waitFor();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^New follower/ })).toBeVisible();
});
