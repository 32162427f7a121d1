import { HOUR_MS } from '@eloba/contract/durations';
import { expect, test } from '../support/fixtures';

test('stored rates show offline with their timestamp, and are stale after 24 hours', async ({
  openApp,
  server,
}) => {
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.put('/rates', { base: 'USD', rate: 1.7 });
  const page = await openApp(await server.createMember(), '/money');
  const timestamp = page.getByText(/^Updated /).filter({ visible: true });
  const manatRow = page.getByRole('button', { name: /Azerbaijani manat/ });
  const expectedTimestamp = await timestamp.innerText();
  await page.waitForFunction(() =>
    Object.keys(sessionStorage).some((key) => key.includes('listRates')),
  );

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(manatRow).toHaveText(/1\.70$/);
  await expect(timestamp).toHaveText(expectedTimestamp);

  await page.clock.setFixedTime(Date.now() + 25 * HOUR_MS);
  await page.reload();
  await expect(manatRow).toHaveText(/1\.70.*Stale$/);
});
