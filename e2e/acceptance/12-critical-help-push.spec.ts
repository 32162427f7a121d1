import { getBanner } from '../support/controls';
import { expect, test } from '../support/fixtures';

const REQUEST_TEXT = 'My father collapsed and we need an interpreter.';

async function openConnectedApp(openApp, member) {
  const page = await openApp(member, 'about:blank');
  const connection = new Promise((resolve) => {
    // 40 is Socket.IO's CONNECT packet.
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve(true)),
    );
  });
  await page.goto('/more');
  await connection;
  await page.getByText('View your profile').waitFor();
  return page;
}

test("a critical request is pushed to the city's members, and the push opens it", async ({
  openApp,
  server,
}) => {
  const author = await server.createMember({ city: 'Berlin' });
  const distantMember = await server.createMember({ city: 'Moscow' });
  const localMember = await server.createMember({ city: 'Berlin' });
  const localPage = await openConnectedApp(openApp, localMember);
  const distantPage = await openConnectedApp(openApp, distantMember);

  const authorPage = await openApp(author, '/help');
  await authorPage.getByRole('button', { name: 'Ask for help' }).tap();
  await authorPage.getByLabel('What do you need?').fill(REQUEST_TEXT);
  await authorPage.getByRole('radio', { name: 'Critical' }).tap();
  await authorPage.getByRole('radio', { name: 'Medical' }).tap();
  await authorPage.getByRole('button', { name: 'Send request' }).tap();
  await authorPage.getByRole('heading', { name: 'Your request' }).waitFor();

  await expect(getBanner(localPage)).toContainText('Urgent help needed in Berlin');
  await expect(getBanner(localPage)).not.toContainText(REQUEST_TEXT);
  await getBanner(localPage).getByRole('button').first().tap();
  await expect(localPage.getByText(REQUEST_TEXT)).toBeVisible();
  await expect(authorPage.getByText('Seen by 1 person').last()).toBeVisible();

  // The same push, opened while the app is closed.
  const [push] = (await localMember.get('/notifications')).items;
  await localPage.evaluate(
    (json) => sessionStorage.setItem('launch-push', json),
    JSON.stringify(push),
  );
  await localPage.goto('/');
  await expect(localPage.getByText(REQUEST_TEXT)).toBeVisible();

  await expect(getBanner(distantPage)).toBeHidden();
  expect((await distantMember.get('/notifications')).items).toEqual([]);
});
