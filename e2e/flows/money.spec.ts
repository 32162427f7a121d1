import { loadSampleMoney } from '@eloba/dev/samples/money';
import { expect, test } from '../support/fixtures';

async function openSampleMoney(openApp, server) {
  await loadSampleMoney(server.context);
  const page = await openApp(await server.createMember(), '/money');
  await page.getByRole('img', { name: /^Lowest/ }).waitFor();
  return page;
}

test('the base currency is restored after a restart', async ({ openApp, server }) => {
  const page = await openSampleMoney(openApp, server);
  const lastCurrencyChip = page.getByRole('radio', { name: 'RUB' });
  await lastCurrencyChip.tap();
  await page.reload();
  await expect(page.getByText('1 RUB BUYS')).toBeVisible();
  await expect(lastCurrencyChip).toBeInViewport({ ratio: 1 });
});

test('the chart shows the value at the touch position', async ({ openApp, server }) => {
  const page = await openSampleMoney(openApp, server);
  await page.getByRole('img', { name: /^Lowest/ }).hover();
  await page.mouse.down();
  await expect(page.locator('[role=tooltip]')).toContainText('1.70');
});

test('a quote is checked and ranked offline', async ({ openApp, server }) => {
  const page = await openSampleMoney(openApp, server);
  await page.getByRole('tab', { name: 'Compare' }).tap();
  await page.getByLabel('You send, USD').fill('1.700');
  await page.getByText('Western Union').waitFor();
  await page.context().setOffline(true);
  await page.getByLabel('Offered rate').fill('1,6');
  await expect(page.getByText('Read as 1,700.00 USD')).toBeVisible();
  await expect(page.getByText('Hidden in the rate100.00 USD')).toBeVisible();
  await expect(page.getByText('It would rank 5 of 5')).toBeVisible();
});

test('a moderator creates, edits and deletes provider fees', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/providers');
  await page.getByRole('button', { name: 'Add provider fees' }).first().tap();
  await page.getByLabel('Provider', { exact: true }).fill('Quick Send');
  await page.getByLabel('Fixed fee').fill('2,50');
  await page.getByLabel('Percentage fee').fill('0,5');
  await page.getByLabel('Rate margin').fill('1');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await expect(page.getByText('2.50 USD')).toBeVisible();

  await page.getByRole('button', { name: 'Edit' }).tap();
  await page.getByLabel('Fixed fee').fill('4');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('4 USD')).toBeVisible();

  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('No provider fees yet')).toBeVisible();
});

test('a moderator fills the empty rate board', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/money');
  await page.getByRole('button', { name: 'Enter rates' }).tap();
  await page.getByRole('button', { name: /US dollar/ }).tap();
  await page.getByLabel('AZN for 1 USD').fill('1,7');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: /Azerbaijani manat/ })).toContainText('1.70');
});
