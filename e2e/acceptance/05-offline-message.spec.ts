import { createDirectThread, listMessages } from '@eloba/server/test/chats';
import { getDeliveryIcons, getMessageLog, sendText } from '../support/chats';
import { expect, test } from '../support/fixtures';

test('a message sent offline is pending, then sent, and arrives once', async ({
  server,
  openApp,
}) => {
  const sender = await server.createMember({ displayName: 'Aysel' });
  const recipient = await server.createMember({ displayName: 'Rəşad' });
  const threadId = await createDirectThread(sender, recipient);
  const senderPage = await openApp(sender, `/chats/${threadId}`);
  const recipientPage = await openApp(recipient, `/chats/${threadId}`);
  await expect(senderPage.getByText('online', { exact: true })).toBeVisible();

  await senderPage.context().setOffline(true);
  await sendText(senderPage, 'Metrodayam');
  await expect(getMessageLog(senderPage).getByText('Pending')).toBeVisible();
  expect(await listMessages(recipient, threadId)).toEqual([]);

  await senderPage.context().setOffline(false);
  await expect(getDeliveryIcons(senderPage, /^(Sent|Read)$/)).toHaveCount(1);
  await expect(senderPage.getByText('Pending')).toHaveCount(0);
  await expect(getMessageLog(recipientPage).getByText('Metrodayam')).toHaveCount(1);
  expect(await listMessages(recipient, threadId)).toMatchObject([{ seq: 1, body: 'Metrodayam' }]);
});
