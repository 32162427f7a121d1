import { createJob } from '@eloba/server/test/listings';
import { expect, test } from '../support/fixtures';
import { submitJob } from '../support/listings';

test('a job is listed only after a moderator approves it', async ({ openApp, server }) => {
  const posterPage = await openApp(await server.createMember(), '/marketplace');
  await submitJob(posterPage, 'Pastry cook');

  const readerPage = await openApp(await server.createMember(), '/marketplace');
  await expect(readerPage.getByText('No jobs yet')).toBeVisible();

  const moderatorPage = await openApp(await server.createMember({ role: 'moderator' }), '/more');
  await moderatorPage.getByRole('button', { name: 'Moderation Queue' }).tap();
  await moderatorPage.getByRole('button', { name: 'Approve' }).tap();
  await expect(moderatorPage.getByText('No listings to check')).toBeVisible();

  await readerPage.getByRole('tab', { name: 'More' }).tap();
  await readerPage.getByRole('tab', { name: 'Marketplace' }).tap();
  await expect(readerPage.getByRole('button', { name: 'Pastry cook' })).toBeVisible();
});

test('a rejected job shows its reason to the poster', async ({ openApp, server }) => {
  const poster = await server.createMember();
  await createJob(poster);
  const posterPage = await openApp(poster, '/listings/mine');
  await expect(posterPage.getByText('Pending', { exact: true })).toBeVisible();

  const moderatorPage = await openApp(
    await server.createMember({ role: 'moderator' }),
    '/admin/queue',
  );
  await moderatorPage.getByRole('button', { name: 'Reject' }).tap();
  await moderatorPage.getByLabel('Reason').fill('Name the restaurant.');
  await moderatorPage.getByRole('button', { name: 'Reject listing' }).tap();

  await expect(posterPage.getByText('Rejected', { exact: true })).toBeVisible();
  await expect(posterPage.getByText('Name the restaurant.', { exact: true })).toBeVisible();
});
