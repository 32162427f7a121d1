import { createGroupMember } from '@eloba/server/test/groups';
import { sendText } from '../support/chats';
import { expect, test } from '../support/fixtures';

test('a member finds a city in another language and joins it', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember(), '/communities');
  await page.getByLabel('Search cities').fill('стамбул');
  await page.getByRole('button', { name: /^Istanbul/ }).tap();
  await page.getByRole('button', { name: 'Join Istanbul' }).tap();
  await expect(page.getByRole('button', { name: 'Group chat' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Clear' }).tap();
  await expect(page.getByRole('button', { name: 'Istanbul 1 member' })).toBeVisible();
});

test("leaving a group closes its members' tabs", async ({ openApp, server }) => {
  const member = await createGroupMember(server);
  const page = await openApp(member, `/groups/${member.groupId}`);
  await page.getByRole('button', { name: 'Leave Berlin' }).tap();
  await page.getByRole('button', { name: 'Leave', exact: true }).tap();
  await expect(page.getByText('For members')).toBeVisible();
  await expect(page.getByText('0 members')).toBeVisible();
});

test('the group page opens the city chat', async ({ openApp, server }) => {
  const member = await createGroupMember(server);
  const page = await openApp(member, `/groups/${member.groupId}`);
  await page.getByRole('button', { name: 'Group chat' }).tap();
  await sendText(page, 'Salam, Berlin');
  await expect
    .poll(async () => (await member.get(`/threads/${member.groupId}/messages`)).items)
    .toMatchObject([{ body: 'Salam, Berlin' }]);
});

test('a moderator adds a city', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }), '/admin/cities/new');
  await page.getByLabel('Name in Azerbaijani').fill('Porto');
  await page.getByLabel('Name in English').fill('Porto');
  await page.getByLabel('Name in Russian').fill('Порту');
  await page.getByLabel('Latitude').fill('41,15');
  await page.getByLabel('Longitude').fill('-8.61');
  await page.getByLabel('Time zone').fill('europe/lisbon');
  await page.getByRole('button', { name: 'Country' }).tap();
  await page.getByLabel('Search countries').fill('Portugal');
  await page.getByRole('radio', { name: 'Portugal' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();
  expect(await server.findCity('Porto')).toMatchObject({
    lat: 41.15,
    lng: -8.61,
    timeZone: 'Europe/Lisbon',
  });
});
