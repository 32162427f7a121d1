import { createPhoto } from '@eloba/server/test/media-files';
import { createPdf } from '@eloba/server/test/people';
import { pickFiles } from '../support/composer';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a profile draft with a photo and a CV survives a restart and is saved', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, '/people/edit');
  await pickFiles(page, 'Choose photo', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(),
  });
  await page.getByLabel('Remove photo').waitFor();
  await pickFiles(page, 'Upload PDF instead', {
    name: 'cv.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await page.getByText('Uploads when you save').waitFor();
  await page.getByLabel('Skills').fill('Tar, Excel,');

  await page.goto(`/people/${member.id}`);
  await tapButton(page, 'Edit profile');
  await page.getByText('Uploads when you save').waitFor();
  await tapButton(page, /^Save$/);
  await expect(page.getByText('Excel', { exact: true })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Open CV')]);
  expect(download.suggestedFilename()).toBe('cv.pdf');
  expect((await member.get('/me')).avatarUrl).not.toBeNull();
});

test('a follow from search does not survive a block and an unblock', async ({
  openApp,
  server,
}) => {
  const other = await server.createMember({ displayName: 'Tural Məmmədov', city: 'London' });
  const page = await openApp(await server.createMember(), '/search');
  await page.getByLabel('Search Eloba').fill('Мамедов');
  await tapButton(page, 'Follow: Tural Məmmədov');
  await page.getByText('Tural Məmmədov').tap();
  await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();

  await tapButton(page, 'More actions');
  await tapButton(page, 'Block');
  await page.getByText('Block Tural Məmmədov?').waitFor();
  await page.getByLabel('Block', { exact: true }).tap();
  await expect(page.getByText('Nothing found')).toBeVisible();

  await page.goto('/settings/blocked');
  await page.getByText('Tural Məmmədov').tap();
  await tapButton(page, /^Unblock$/);
  await page.getByText('You have not blocked anyone').waitFor();
  await page.goto(`/people/${other.id}`);
  await expect(page.getByRole('button', { name: 'Follow: Tural' })).toBeVisible();
});

test('search finds cities in any spelling and remembers the query', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember(), '/search', { language: 'az' });
  const spellings = {
    Gence: 'Gəncə',
    istanbul: 'İstanbul',
    BAKI: 'Bakı',
    москва: 'Moskva',
    Ganja: 'Gəncə',
  };
  for (const [query, city] of Object.entries(spellings)) {
    await page.getByRole('textbox').fill(query);
    await expect(page.getByText(city, { exact: true })).toBeVisible();
  }
  await page.getByText('Gəncə', { exact: true }).tap();
  await page.waitForURL('**/groups/*');
  await page.goto('/search');
  await page.getByText('Ganja').tap();
  await expect(page.getByText('Gəncə', { exact: true })).toBeVisible();
});

test('a follow rolls back when the request fails', async ({ openApp, server }) => {
  const other = await server.createMember();
  const page = await openApp(await server.createMember(), `/people/${other.id}`);
  await page.route('**/follow', (route) => route.abort());
  await tapButton(page, 'Follow: ');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Follow: ' })).toBeVisible();
});
