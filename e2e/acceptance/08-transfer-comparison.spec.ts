import { expect, test } from '../support/fixtures';

test('200 USD at 1.70 with fees of 3, 0.5% and a 1% margin gives 329.87 AZN', async ({
  openApp,
  server,
}) => {
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.put('/rates', { base: 'USD', rate: 1.7 });
  await moderator.post('/providers', {
    provider: 'Quick Send',
    sourceCurrency: 'USD',
    feeFixed: 3,
    feePercent: 0.5,
    fxMarginPercent: 1,
  });

  const page = await openApp(await server.createMember(), '/money');
  await page.getByRole('tab', { name: 'Compare' }).tap();
  await page.getByLabel('You send, USD').fill('200');

  await expect(page.getByText('329.87 AZN')).toBeVisible();
  await expect(page.getByText('5.96 USD')).toBeVisible();
});
