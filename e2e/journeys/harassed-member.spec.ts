import { createChatRequest, sendMessage } from '@eloba/server/test/chats';
import { findOpenCase } from '@eloba/server/test/moderation';
import { publishPost } from '@eloba/server/test/posts';
import { getMessageInput } from '../support/chats';
import { expectText, submitDialog, tapButton, tapTab } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a harassed member reports and blocks', async ({ openApp, server }) => {
  const member = await server.createMember({ displayName: 'Leyla' });
  const harasser = await server.createMember({ displayName: 'Kamran' });
  const post = await publishPost(server, member, { caption: 'Sunday in the park' });
  await harasser.put(`/users/${member.id}/follow`);
  await harasser.post(`/posts/${post.id}/comments`, { text: 'Why do you ignore me?' });
  const thread = await createChatRequest(harasser, member);
  const threat = await sendMessage(harasser, thread.id, 'I know where you live.');
  const page = await openApp(member);

  await test.step('opens the comment from the inbox', async () => {
    await tapButton(page, 'Notifications, unread: 2');
    await tapButton(page, /^Unread, .*comment/);
    await expect(page.getByRole('dialog').getByText('Why do you ignore me?')).toBeVisible();
    await submitDialog(page, 'Close');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  });

  await test.step('reports the message', async () => {
    await tapTab(page, 'Chats, unread: 1');
    await tapButton(page, 'Kamran');
    await tapButton(page, /^Report$/);
    await page.getByRole('radio', { name: 'Harassment or threats' }).tap();
    await submitDialog(page, 'Send report');
    const moderator = await server.createMember({ role: 'moderator' });
    expect(await findOpenCase(moderator, threat.id)).toMatchObject({
      reports: [{ category: 'harassment', text: threat.body }],
    });
  });

  await test.step('blocks the sender, who can no longer write', async () => {
    await tapButton(page, /^Block$/);
    await submitDialog(page, 'Block');
    await expect(getMessageInput(page)).toBeHidden();
    await expect(sendMessage(harasser, thread.id, 'Hello?')).rejects.toMatchObject({
      code: 'blocked',
    });
    await tapButton(page, 'Back');
    await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  });

  await test.step('the notification, the comment and the follower are gone', async () => {
    await tapTab(page, 'Feed');
    await expect(page.getByRole('button', { name: /^Notifications$/ })).toBeVisible();
    await tapButton(page, /^Comments/);
    await expectText(page, 'No comments yet');
    await submitDialog(page, 'Close');
    await expect(page.getByRole('button', { name: 'Comments: 0' })).toBeVisible();
    await tapTab(page, 'More');
    await tapButton(page, 'View your profile');
    await expect(page.getByRole('button', { name: '0 followers' })).toBeVisible();
  });

  await test.step('finds the block in Settings', async () => {
    await tapButton(page, 'Settings');
    await tapButton(page, 'Blocked people');
    await expect(page.getByRole('button', { name: 'Kamran' })).toBeVisible();
  });
});
