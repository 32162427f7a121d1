import { createListing } from '@eloba/server/test/listings';
import { expect, test } from '../support/fixtures';

test('housing that three members report is pending and hidden', async ({ openApp, server }) => {
  const poster = await server.createMember();
  const listing = await createListing(poster);

  async function reportAsNewMember() {
    const page = await openApp(await server.createMember(), '/marketplace');
    await page.getByRole('tab', { name: 'Housing' }).tap();
    await page.getByRole('button', { name: listing.title }).tap();
    await page.getByRole('button', { name: 'Report' }).tap();
    await page.getByRole('radio', { name: 'Scam or fraud' }).tap();
    await page.getByRole('button', { name: 'Send report' }).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    return page;
  }

  await reportAsNewMember();
  await reportAsNewMember();
  const page = await reportAsNewMember();

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('No housing yet')).toBeVisible();
  expect(await poster.get(`/listings/${listing.id}`)).toMatchObject({ status: 'pending' });
});
