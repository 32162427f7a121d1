import { renderArtwork } from '@eloba/dev/seed/artwork';
import { renderArtworkVideo } from '@eloba/dev/seed/artwork-video';
import { createGroupMember } from '@eloba/server/test/groups';
import { skipsFfmpegTests } from '@eloba/server/test/media-files';
import { publishPost } from '@eloba/server/test/posts';
import { getActivePost, swipeToPost } from '../support/feed';
import { test } from '../support/tour';

const LONG_CAPTION =
  'Berlində ilk #Novruz süfrəmiz. Səməni iki həftəyə cücərdi, paxlavanı isə anamla videozəngdə bişirdik.\nGələn il hamınızı gözləyirik! #Berlin';

test('the empty feed', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember());
  await page.getByText(t('posts.empty.following.title')).waitFor();
  await captureScreen(page, 'posts-01-empty-following');
  await page.getByRole('button', { name: t('posts.empty.openTrending') }).tap();
  await page.getByText(t('posts.empty.trending.title')).waitFor();
  await captureScreen(page, 'posts-02-empty-trending');
});

test('the feed and its sheets', async ({ openApp, server, t, captureScreen }) => {
  const viewer = await createGroupMember(server, { displayName: 'Aysel Məmmədova' });
  const gunel = await createGroupMember(server, { displayName: 'Günel Kərimli' });
  const narmin = await createGroupMember(server, { displayName: 'Нармин Гасанова' });
  await viewer.put(`/users/${gunel.id}/follow`);
  await publishPost(server, gunel, {
    caption: 'Xəzərdə səhər #Bakı',
    files: [await (skipsFfmpegTests ? renderArtwork('sea') : renderArtworkVideo('sea', 3))],
  });
  await publishPost(server, narmin, {
    caption: 'В субботу пьём чай в Тиргартене. Кто с нами?',
    groupId: narmin.groupId,
    files: [await renderArtwork('tea', { width: 960, height: 720 })],
  });
  const post = await publishPost(server, gunel, {
    caption: LONG_CAPTION,
    files: await Promise.all(
      ['novruz', 'pomegranates', 'carpet'].map((scene) => renderArtwork(scene)),
    ),
  });
  await viewer.put(`/posts/${post.id}/like`);
  await narmin.post(`/posts/${post.id}/comments`, {
    text: 'Какая красота! Поделитесь рецептом пахлавы, пожалуйста.',
  });
  await gunel.post(`/posts/${post.id}/comments`, { text: 'Axşam yazaram.' });

  const page = await openApp(viewer);
  const tapButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .tap();
  const captureSheet = async (buttonKey: string, name: string) => {
    await tapButton(buttonKey);
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, name);
    await tapButton('common.close');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  };

  await getActivePost(page).waitFor();
  await captureScreen(page, 'posts-03-slideshow');
  await captureSheet('posts.comments.title', 'posts-04-comments');
  await swipeToPost(page, 'Тиргартене');
  await captureScreen(page, 'posts-05-group-photo');
  await captureSheet('posts.comments.title', 'posts-06-no-comments');
  await captureSheet('common.moreActions', 'posts-07-actions');
  await swipeToPost(page, 'Xəzərdə');
  await captureScreen(page, 'posts-08-video');
  if (!skipsFfmpegTests) {
    await page.getByRole('slider').hover({ position: { x: 20, y: 20 } });
    await page.mouse.down();
    await page.getByRole('slider').hover();
    await captureScreen(page, 'posts-08-video-scrubbing');
    await page.mouse.up();
  }

  await page.getByRole('tab', { name: t('posts.feeds.trending') }).tap();
  await tapButton('posts.expandCaption');
  await captureScreen(page, 'posts-09-trending');
  await page.getByRole('button', { name: '#novruz' }).tap();
  await page.getByRole('button', { name: 'Berlində' }).waitFor();
  await captureScreen(page, 'posts-10-tag');
  await page.goto(post.shareUrl);
  await captureScreen(page, 'posts-11-link-page');
});
