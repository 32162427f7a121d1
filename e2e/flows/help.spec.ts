import { createHelpRequest } from '@eloba/server/test/help';
import { captureExternalUrl } from '../support/external-url';
import { expect, test } from '../support/fixtures';

const LOCATED_DEVICE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 52.481234, longitude: 13.435678 },
};

async function sendRequest(page) {
  await page.getByLabel('What do you need?').fill('I need a bed for tonight.');
  await page.getByRole('button', { name: 'Send request' }).tap();
}

test('no coordinates leave a device with location access by default', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember(), '/more', LOCATED_DEVICE);
  const traffic = [];
  page.on('request', (request) => traffic.push(request.url(), request.postData()));
  await page.getByRole('button', { name: 'Help Requests' }).tap();
  await page.getByRole('button', { name: 'Use my location' }).tap();
  await page.getByRole('button', { name: 'Ask for help', exact: true }).tap();
  await sendRequest(page);
  await expect(page.getByText('Not shared')).toBeVisible();
  expect(traffic.join()).toContain('a bed for tonight');
  expect(traffic.join()).not.toMatch(/52\.48|13\.43/);
});

test('a member can choose to share their precise location', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember(), '/help/new', LOCATED_DEVICE);
  await page.getByRole('switch', { name: 'Share my precise location' }).tap();
  await expect(page.getByRole('switch')).toBeChecked();
  await sendRequest(page);
  await expect(page.getByText('52.48123, 13.43568')).toBeVisible();
});

test('an unsent request is flagged, persists across a restart and is sent once', async ({
  openApp,
  server,
}) => {
  const author = await server.createMember();
  const page = await openApp(author, '/help/new');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await sendRequest(page);
  await expect(page.getByText('NOT SENT', { exact: true })).toBeVisible();
  expect(await captureExternalUrl(page.getByRole('button', { name: 'Call 112' }))).toBe('tel:112');

  await page.goto('/more');
  await page.getByRole('button', { name: 'Help request NOT SENT' }).tap();
  await expect(page.getByText('I need a bed for tonight.')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Seen by 0 people')).toBeVisible();
  await expect(page.getByText('NOT SENT', { exact: true })).toBeHidden();
  expect((await author.get('/me/help-requests')).items).toHaveLength(1);
});

test('a helper finds a request on the map, offers help and gets the contact', async ({
  openApp,
  server,
}) => {
  await createHelpRequest(await server.createMember(), { contactPref: 'Signal: +49 30 23125 017' });
  const page = await openApp(await server.createMember(), '/help');
  await page.getByRole('tab', { name: 'Map' }).tap();
  await page.getByRole('button', { name: '1 request' }).tap();
  await page.getByRole('button', { name: 'interpreter' }).tap();
  await page.getByRole('button', { name: 'Offer help' }).tap();
  await expect(page).toHaveURL(/\/chats\/.+/);
  await page.goBack();
  expect(await captureExternalUrl(page.getByRole('button', { name: 'Call +49' }))).toBe(
    'tel:+493023125017',
  );
});

test('an author edits and then resolves a request', async ({ openApp, server }) => {
  const author = await server.createMember();
  await createHelpRequest(author);
  const page = await openApp(author, '/help');
  await page.getByRole('button', { name: 'interpreter' }).tap();
  await page.getByRole('button', { name: 'Edit request' }).tap();
  await page.getByLabel('What do you need?').fill('Now I only need a lift home.');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Resolve' }).tap();
  await page.getByRole('button', { name: 'Close request' }).tap();
  await expect(page.getByText('Resolved', { exact: true })).toBeVisible();
  await expect(page.getByText('a lift home').last()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('No open requests here')).toBeVisible();
});
