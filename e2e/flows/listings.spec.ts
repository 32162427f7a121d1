import { createListing } from '@eloba/server/test/listings';
import { createPhoto } from '@eloba/server/test/media-files';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { getMessageLog, sendText } from '../support/chats';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fillListing } from '../support/listings';

test('a draft with photos persists across a failed save and a restart', async ({
  openApp,
  server,
}) => {
  const poster = await server.createMember();
  const page = await openApp(poster, '/listings/new?kind=housing');
  await fillListing(page, 'Sunny room', 'Flatshare');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add photos');
  await (
    await fileChooser
  ).setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() });
  await expect(page.getByText('1/10', { exact: true })).toBeVisible();
  await page.getByLabel('Rent', { exact: true }).fill('1.500');
  await expect(page.getByText('Read as 1,500.00 EUR')).toBeVisible();

  await page.context().setOffline(true);
  await tapButton(page, 'Publish');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Sunny room');
  await tapButton(page, 'Publish');

  await expect(page.getByText('1,500 EUR / month')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a retry after a lost response creates one listing, with the latest text', async ({
  openApp,
  server,
}) => {
  const poster = await server.createMember();
  const page = await openApp(poster, '/listings/new?kind=classified');
  await page.route(`${server.url}/listings`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fillListing(page, 'Samovar', 'Other');
  await tapButton(page, 'Publish');
  await expect(page.getByText('No connection')).toBeVisible();

  await page.getByLabel('Title').fill('Copper samovar');
  await tapButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Copper samovar' })).toBeVisible();
  expect((await poster.get('/me/listings')).items).toHaveLength(1);
});

test('a reader filters by city and price, and saves a listing', async ({ openApp, server }) => {
  const poster = await server.createMember();
  await createListing(poster, { title: 'Affordable flat', price: 1400 });
  await createListing(poster, { title: 'Expensive flat', price: 2500 });
  await createListing(poster, {
    title: 'Distant flat',
    cityId: (await server.findCity('Baku')).id,
  });
  const page = await openApp(await server.createMember(), '/marketplace');
  await page.getByRole('tab', { name: 'Housing' }).tap();
  await tapButton(page, 'Filters');
  await page.getByLabel('Highest price').fill('1,500');
  await tapButton(page, 'City');
  await page.getByRole('radio', { name: 'Berlin' }).tap();
  await tapButton(page, 'Show results');
  await expect(page.getByText(/ flat$/).filter({ visible: true })).toHaveText(['Affordable flat']);

  await tapButton(page, 'Affordable flat');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await tapButton(page, 'My Listings');
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await expect(page.getByRole('button', { name: 'Affordable flat' })).toBeVisible();
});

test('Message opens a chat that shows the listing', async ({ openApp, server }) => {
  const { id, title } = await createListing(await server.createMember());
  const page = await openApp(await server.createMember(), `/listings/${id}`);
  await tapButton(page, 'Message');
  await sendText(page, 'Is it still available?');
  await expect(getMessageLog(page).getByText(title)).toBeVisible();
});

test('a poster edits, closes, relists and deletes a listing', async ({ openApp, server }) => {
  const poster = await server.createMember();
  const photos = [await uploadProcessedMedia(server, poster, await createPhoto())];
  const { id } = await createListing(poster, {
    kind: 'classified',
    category: 'other',
    condition: 'used',
    photos,
  });
  const page = await openApp(poster, '/listings/mine');
  const confirmAction = async (name) => {
    await tapButton(page, 'More actions');
    await tapButton(page, name);
    await tapButton(page.getByRole('dialog').filter({ hasText: 'Cancel' }), name);
  };

  await tapButton(page, 'Edit');
  await page.getByLabel('Price').fill('200,50');
  await page.getByRole('radio', { name: 'Used', checked: true }).tap();
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: /200\.50\sEUR/ })).toBeVisible();
  expect(await poster.get(`/listings/${id}`)).toMatchObject({ photos, condition: null });

  await confirmAction('Mark as sold');
  await expect(page.getByText('Sold', { exact: true })).toBeVisible();
  await tapButton(page, 'Relist');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await confirmAction('Delete');
  await expect(page.getByText('You have no listings')).toBeVisible();
});
