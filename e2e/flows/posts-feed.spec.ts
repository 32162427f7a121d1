import { publishPost } from '@eloba/server/test/posts';
import type { Page } from '@playwright/test';
import { getButton } from '../support/controls';
import { getActivePost, swipeToPost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { swipeScreen } from '../support/swipe';

/** Opens the feed of a member who follows the author of posts with `captions`, in that order. */
async function openFeed({ openApp, server }, captions: string[]) {
  const [author, viewer] = [await server.createMember(), await server.createMember()];
  await viewer.put(`/users/${author.id}/follow`);
  const posts = [];
  for (const caption of captions.toReversed())
    posts.unshift(await publishPost(server, author, { caption }));
  const page: Page = await openApp(viewer);
  await expect(getActivePost(page)).toContainText(captions[0]);
  return { page, author, viewer, post: posts[0] };
}

test('a slow drag past the midpoint snaps to the next post', async ({ openApp, server }) => {
  const { page } = await openFeed({ openApp, server }, ['First', 'Second']);
  await swipeScreen(page, { y: -560, durationMs: 4000 });
  await expect(getActivePost(page).filter({ hasText: 'Second' })).toBeInViewport({ ratio: 1 });
});

test('a flick advances one post when motion is reduced', async ({ openApp, server }) => {
  const { page } = await openFeed({ openApp, server }, ['First', 'Second', 'Third']);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await expect(getActivePost(page)).toContainText('First');
  await swipeToPost(page, 'Second');
});

test('a swipe past the last post reports the end of the feed', async ({ openApp, server }) => {
  const { page } = await openFeed({ openApp, server }, ['First']);
  await swipeScreen(page, { y: -280 });
  await expect(page.getByText('No more posts')).toBeVisible();
});

test('pulling down loads newer posts', async ({ openApp, server }) => {
  const { page, author } = await openFeed({ openApp, server }, ['Older']);
  await publishPost(server, author, { caption: 'Newer' });
  await swipeScreen(page, { y: 300 });
  await expect(getActivePost(page)).toContainText('Newer');
});

test('an own post appears without a refresh, and its author can delete it', async ({
  openApp,
  server,
}) => {
  const { page, viewer } = await openFeed({ openApp, server }, ['First', 'Second']);
  await swipeToPost(page, 'Second');
  await publishPost(server, viewer, { caption: 'Mine' });
  await expect(getActivePost(page)).toContainText('Mine');

  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete post').tap();
  await getButton(page, 'Delete').tap();
  await expect(getActivePost(page)).toContainText('First');
});

test('a double tap likes at once, and a failed request rolls the like back', async ({
  openApp,
  server,
}) => {
  const { page } = await openFeed({ openApp, server }, ['First']);
  const heldRoutes = [];
  await page.route('**/like', (route) => heldRoutes.push(route));
  await page.mouse.dblclick(180, 300);
  await expect(getButton(page, 'Unlike: 1')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();
  await expect(getButton(page, 'Like: 0')).toBeVisible();
});

test('a comment that fails to send is kept, and is counted once it is sent', async ({
  openApp,
  server,
}) => {
  const { page, viewer, post } = await openFeed({ openApp, server }, ['First']);
  await getButton(page, 'Comments: 0').tap();
  await page.getByText('No comments yet').waitFor();
  await page.getByLabel('Add a comment').fill('Çox gözəl!');
  await page.route('**/comments', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Send comment').tap();
  await page.getByText('No connection').waitFor();

  await getButton(page, 'Send comment').tap();
  await expect(page.getByRole('dialog', { name: '1 comment' })).toContainText('Çox gözəl!');
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  expect((await viewer.get(`/posts/${post.id}`)).commentCount).toBe(1);
});

test('Share copies the link to the post', async ({ openApp, server }) => {
  const { page, post } = await openFeed({ openApp, server }, ['First']);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, 'Share').tap();
  await getButton(page, 'Copy link').tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(post.shareUrl);
});

test('a tag opens its grid, whose posts open in a pager', async ({ openApp, server }) => {
  const captions = ['First #Novruz', 'Second #novruz', 'Untagged', 'Third #NOVRUZ'];
  const { page } = await openFeed({ openApp, server }, captions);
  await page.getByRole('link', { name: '#Novruz' }).tap();
  await page.getByRole('button', { name: 'Second #novruz' }).tap();
  await expect(getActivePost(page)).toContainText('Second');
  await swipeToPost(page, 'Third');
});

test('offline, a restarted app shows the cached posts with a banner', async ({
  openApp,
  server,
}) => {
  const { page } = await openFeed({ openApp, server }, ['First', 'Second']);
  await page.waitForFunction(() =>
    Object.keys(sessionStorage).some((key) => key.includes('listPosts')),
  );
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getActivePost(page)).toContainText('First');
});
