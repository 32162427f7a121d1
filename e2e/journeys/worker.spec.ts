import { loadSampleMoney } from '@eloba/dev/samples/money';
import { createDirectThread, listMessages, sendMessage } from '@eloba/server/test/chats';
import { skipsFfmpegTests } from '@eloba/server/test/media-files';
import { getDeliveryIcons } from '../support/chats';
import { expectText, tapButton, tapTab } from '../support/controls';
import { expect, test } from '../support/tour';

/** Latency is in milliseconds and throughput in bytes per second. */
const SLOW_NETWORK = { latency: 400, downloadThroughput: 50_000, uploadThroughput: 50_000 };

test.use({ language: 'ru' });
test.skip(skipsFfmpegTests, 'Needs ffmpeg.');

test('a worker on a slow, dropping connection compares transfers and sends voice notes', async ({
  openApp,
  server,
  t,
}) => {
  await loadSampleMoney(server.context);
  const worker = await server.createMember({ displayName: 'Эльнур', city: 'Moscow' });
  const sister = await server.createMember({ displayName: 'Нармин', city: 'Baku' });
  const threadId = await createDirectThread(sister, worker);
  await sendMessage(sister, threadId, 'Когда отправишь перевод?');

  const page = await openApp(worker, '/', { permissions: ['microphone'] });
  await tapTab(page, t('common.tabs.more'));
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const setOffline = (offline: boolean) =>
    session.send('Network.emulateNetworkConditions', { ...SLOW_NETWORK, offline });
  await setOffline(false);

  await test.step('compares transfers in roubles', async () => {
    await tapButton(page, t('common.menu.money.subtitle'));
    await tapTab(page, t('money.compare'));
    await page.getByRole('radio', { name: 'RUB' }).tap();
    await page.getByLabel(`${t('money.youSend')}, RUB`).fill('30 000');
    await expectText(page, t('money.best'));
  });

  await test.step('keeps comparing after the connection drops', async () => {
    await setOffline(true);
    await expectText(page, t('common.offline'));
    await page.getByLabel(`${t('money.youSend')}, RUB`).fill('1 500,50');
    await expectText(page, t('money.belowFees'));
    await tapButton(page, t('common.back'));
  });

  await test.step('records two voice notes while offline', async () => {
    await tapTab(page, t('common.tabs.chats'));
    await tapButton(page, 'Нармин');
    for (const pendingCount of [1, 2]) {
      await tapButton(page, t('chats.voice.record'));
      await expect(page.getByRole('timer')).toContainText(/0:(?!00)/);
      await page.getByRole('button', { name: t('chats.send'), exact: true }).tap();
      await expect(getDeliveryIcons(page, t('chats.status.pending'))).toHaveCount(pendingCount);
    }
  });

  await test.step('each note arrives once, although an upload is interrupted', async () => {
    const upload = page.waitForRequest(`${server.url}/media/*`);
    await setOffline(false);
    await upload;
    await setOffline(true);
    await expectText(page, t('common.offline'));
    await setOffline(false);
    await expect(getDeliveryIcons(page, t('chats.status.sent'))).toHaveCount(2, {
      timeout: 60_000,
    });
    const messages = await listMessages(sister, threadId);
    expect(messages.map(({ type }) => type)).toEqual(['text', 'voice', 'voice']);
  });
});
