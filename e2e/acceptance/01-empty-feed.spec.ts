import { createGroupMember } from '@eloba/server/test/groups';
import { publishPost } from '@eloba/server/test/posts';
import { getActivePost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, signIn } from '../support/sign-in';

test('a new account sees the empty-state prompt and no posts until it joins a group', async ({
  openApp,
  server,
}) => {
  const author = await createGroupMember(server, { city: 'Berlin' });
  await publishPost(server, author, {
    caption: 'Welcome to Berlin',
    groupId: author.groupId,
  });
  await publishPost(server, author, { caption: 'A public post' });

  const page = await openApp(null);
  await signIn(page, server, 'nargiz@example.com');
  await completeOnboarding(page, 'Nərgiz', 'Berlin');
  await expect(page.getByText('Follow people or join a city group', { exact: true })).toBeVisible();
  await expect(getActivePost(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Join Berlin group' }).tap();
  await expect(getActivePost(page)).toContainText('Welcome to Berlin');
});
