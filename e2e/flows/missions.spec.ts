import { submitDialog } from '../support/controls';
import { captureExternalUrl } from '../support/external-url';
import { expect, test } from '../support/fixtures';

const ISTANBUL_DEVICE = {
  timezoneId: 'Europe/Istanbul',
  permissions: ['geolocation'],
  geolocation: { latitude: 41.03, longitude: 28.98 },
};

test('the emergency card works on a first launch, signed out and with the server stopped', async ({
  openApp,
  server,
}) => {
  await server.api.close();
  const page = await openApp(null, '/', ISTANBUL_DEVICE);
  const getButton = (name) => page.getByRole('button', { name });
  await getButton('Emergency card').tap();
  expect(await captureExternalUrl(getButton('Call 112'))).toBe('tel:112');
  await expect(page.getByText('Istanbul · Consulate')).toBeVisible();
  expect(await captureExternalUrl(getButton('Call +90'))).toBe('tel:+902123258042');
  expect(await captureExternalUrl(getButton('Directions'))).toBe('geo:0,0?q=41.085783,29.02654');

  await getButton('Add trusted contact').tap();
  await page.getByLabel('Name').fill('Ana');
  await submitDialog(page, 'Close');
  await getButton('Add trusted contact').tap();
  await expect(page.getByLabel('Name')).toHaveValue('Ana');
  await page.getByLabel('Phone').fill('0049 30 23125-017');
  await getButton('Save').tap();
  await page.getByText('+493023125017').waitFor();
  await page.reload();
  await page.getByText('My coordinates').waitFor();
  const smsUrl = decodeURIComponent(await captureExternalUrl(getButton('Open as text message')));
  expect(smsUrl).toMatch(/^sms:\+493023125017\?body=I need help.*Türkiye.*41\.03000, 28\.98000$/);
});

test('an incomplete entry says what is missing and offers no directions', async ({ openApp }) => {
  const page = await openApp(null, '/missions');
  await page.getByLabel('Country or city').fill('дубай');
  await page.getByRole('button', { name: 'Dubai' }).tap();
  await expect(page.getByText("host country's emergency services")).toBeVisible();
  await expect(page.getByText('Not on record', { exact: true })).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'Directions' })).toBeHidden();
});

test("a moderator's correction reaches the emergency card and stays there offline", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/missions');
  await page.getByLabel('Country or city').fill('Almaniya');
  await page.getByRole('button', { name: 'Berlin' }).tap();
  await page.getByLabel('Emergency line').fill('03');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Enter one full phone number')).toBeVisible();
  await page.getByLabel('Emergency line').fill('030 23125 017');
  await page.getByRole('switch', { name: 'I have checked' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Checked by a moderator on')).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.goto('/emergency');
  expect(await captureExternalUrl(page.getByRole('button', { name: 'Emergency line' }))).toBe(
    'tel:+493023125017',
  );
});

test('a moderator adds and deletes a mission', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/missions');
  await page.getByLabel('Country or city').fill('Munich');
  await page.getByRole('button', { name: 'Add mission' }).tap();
  await page.getByRole('button', { name: 'Country: Choose' }).tap();
  await page.getByLabel('Search countries').fill('Germany');
  await page.getByRole('radio', { name: 'Germany' }).tap();
  await page.getByRole('radio', { name: 'Consulate' }).tap();
  await page.getByLabel('City in English').fill('Munich');
  await page.getByLabel('Latitude').fill('48,14');
  await page.getByLabel('Longitude').fill('11.58');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Munich · Consulate')).toBeVisible();
  await page.getByRole('button', { name: 'Delete mission' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Nothing found')).toBeVisible();
});
