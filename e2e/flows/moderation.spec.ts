import { createListing } from '@eloba/server/test/listings';
import { createReport } from '@eloba/server/test/moderation';
import { expect, test } from '../support/fixtures';

test('a moderator removes, bans and unbans, and the log shows it', async ({ openApp, server }) => {
  const owner = await server.createMember();
  const reporter = await server.createMember();
  await createReport(reporter, 'listing', (await createListing(owner)).id);
  await createReport(reporter, 'user', owner.id);
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/queue');
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).tap();

  await page.getByRole('tab', { name: 'Reports (2)' }).tap();
  await tapButton('Remove');
  await page.getByLabel('Reason').fill('Stolen photos.');
  await tapButton('Remove content');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton('Ban');
  await page.getByLabel('Reason').fill('Repeated fraud.');
  await tapButton('Ban member');
  await expect(page.getByText('No open reports')).toBeVisible();

  await page.getByRole('tab', { name: 'Bans' }).tap();
  await tapButton('Unban');
  await page.getByRole('dialog').getByRole('button', { name: 'Unban' }).tap();
  await expect(page.getByText('Nobody is banned')).toBeVisible();

  await page.getByRole('tab', { name: 'Log' }).tap();
  await expect(page.getByText(/^Reason: /)).toHaveText([
    'Reason: Repeated fraud.',
    'Reason: Stolen photos.',
  ]);
});
