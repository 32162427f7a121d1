import { loadSampleMoney } from '@eloba/dev/samples/money';
import { test } from '../support/tour';

test('money', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/money');
  await page.getByText(t('money.noRatesTitle')).waitFor();
  await captureScreen(page, 'money-0-empty');

  await loadSampleMoney(server.context);
  await page.getByRole('button', { name: t('money.refresh') }).tap();
  await page.getByRole('radio', { name: 'EUR' }).tap();
  await captureScreen(page, 'money-1-rates');
  await page.getByRole('tab', { name: t('money.compare') }).tap();
  await page.getByLabel(`${t('money.youSend')}, EUR`).fill('200,50');
  await captureScreen(page, 'money-2-compare');
  await page.getByLabel(t('money.quote.rate', { currency: 'EUR' })).fill('1,85');
  await page.getByText(t('money.totalCost')).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'money-3-quote');

  await page.goto('/admin/providers');
  const editButton = page.getByRole('button', { name: t('common.edit') }).first();
  await editButton.waitFor();
  await captureScreen(page, 'money-4-providers');
  await editButton.tap();
  await captureScreen(page, 'money-5-provider-form');

  await page.goto('/admin/rates');
  const dollarRow = page.getByRole('button', { name: t('money.currencies.USD') });
  await dollarRow.waitFor();
  await captureScreen(page, 'money-6-admin-rates');
  await dollarRow.tap();
  await page.getByLabel(t('money.admin.rateLabel', { currency: 'USD' })).fill('17');
  await captureScreen(page, 'money-7-rate-form');
  await page.getByRole('button', { name: t('common.save') }).tap();
  await captureScreen(page, 'money-8-confirmation');
});
