import { PROCESSING_TIMEOUT_MS } from '@eloba/server/modules/media/media.cleanup';
import { createPhoto, createVideo, skipsFfmpegTests } from '@eloba/server/test/media-files';
import { listItemIds } from '@eloba/server/test/lists';
import {
  addPhotos,
  addVideo,
  pickFiles,
  publishDraft,
  toPickedFile,
  waitForPublication,
} from '../support/composer';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const MEBIBYTE = 1024 ** 2;

/** Makes a method of the server's storage reject, and returns a function that restores it. */
function breakMethod(target, methodName) {
  const original = target[methodName];
  target[methodName] = () => Promise.reject(new Error('Simulated storage failure.'));
  return () => (target[methodName] = original);
}

/** Posts a three-chunk photo whose second chunk stalls once. Returns the chunk indexes sent. */
async function startStalledUpload(page) {
  const chunkIndexes = [];
  const stalledRoutes = [];
  await page.route('**/media/*', (route) => {
    const offset = route.request().headers()['upload-offset'];
    const isSecondChunk = offset && chunkIndexes.push(Number(offset) / MEBIBYTE) === 2;
    return isSecondChunk ? stalledRoutes.push(route) : route.continue();
  });
  await pickFiles(
    page,
    'Photos',
    toPickedFile(Buffer.concat([await createPhoto(), Buffer.alloc(2 * MEBIBYTE)])),
  );
  await getButton(page, 'Post').tap();
  await expect.poll(() => stalledRoutes.length).toBe(1);
  return { chunkIndexes, stalledRoute: stalledRoutes[0] };
}

test('an empty file is refused, and the rest of the selection is kept', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createMember(), '/posts/new');
  await pickFiles(page, 'Photos', [
    toPickedFile(Buffer.alloc(0)),
    toPickedFile(await createPhoto()),
  ]);
  await expect(page.getByText('This file is empty.')).toBeVisible();
  await expect(page.getByText('1/35')).toBeVisible();
});

test('a text file named .jpg is identified in the error, and can be removed', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new');
  await pickFiles(page, 'Photos', [
    toPickedFile(await createPhoto()),
    toPickedFile(Buffer.from('text')),
  ]);
  await getButton(page, 'Post').tap();
  await expect(page.getByRole('alert').filter({ hasText: 'Photo 2' })).toContainText(
    'This file is damaged',
  );

  await getButton(page, 'Edit post').tap();
  await getButton(page, 'Remove photo 2').tap();
  await publishDraft(page);
  expect(await listItemIds(member, '/feed/following')).toHaveLength(1);
});

test('a 181 s video is refused', async ({ server, openApp }) => {
  test.skip(skipsFfmpegTests, 'Needs ffmpeg.');
  const page = await openApp(await server.createMember(), '/posts/new');
  await addVideo(
    page,
    await createVideo({ durationSec: 181, size: '32x32', frameRate: 1, hasAudio: false }),
  );
  await getButton(page, 'Post').tap();
  await expect(page.getByText('A video can be at most 3 minutes long.')).toBeVisible();
});

async function submitPhoto(page, caption) {
  await addPhotos(page, [200]);
  await page.getByLabel('Caption').fill(caption);
  await getButton(page, 'Post').tap();
}

async function retryPublication(page, member) {
  await getButton(page, 'Try again').tap();
  await waitForPublication(page);
  return (await member.get('/feed/following')).items;
}

test('"Try again" publishes the draft after storage fails during the upload', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new');
  const restoreStorage = breakMethod(server.context.storage.uploadStore, 'write');
  await submitPhoto(page, 'Kept');
  await expect(page.getByText('on our side')).toBeVisible();

  restoreStorage();
  expect(await retryPublication(page, member)).toMatchObject([{ caption: 'Kept' }]);
});

test('"Try again" publishes the draft after storage fails for 15 minutes of processing', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new');
  const restoreStorage = breakMethod(server.context.storage, 'writeFile');
  const creation = page.waitForResponse(`${server.url}/posts`);
  await submitPhoto(page, 'Kept');
  await creation;
  server.clock.advance(PROCESSING_TIMEOUT_MS);
  await server.runScheduledJob('media_fail_timed_out');
  await expect(page.getByText('took too long')).toBeVisible();

  restoreStorage();
  expect(await retryPublication(page, member)).toMatchObject([{ caption: 'Kept' }]);
});

test("an upload resumes from the server's offset after a restart", async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, '/posts/new');
  const { chunkIndexes } = await startStalledUpload(page);
  await expect(page.getByText('50%')).toBeVisible();

  await page.goto(`/people/${member.id}`);
  await expect(page.getByRole('button', { name: 'Photos by' })).toBeVisible();
  expect(chunkIndexes).toEqual([0, 1, 1, 2]);
});

test('an upload resumes on another screen after a dropped connection', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createMember(), '/posts/new');
  const { stalledRoute } = await startStalledUpload(page);
  await getButton(page, 'Go to Feed').tap();
  await page.context().setOffline(true);
  await stalledRoute.abort();
  await expect(getButton(page, 'Waiting for a connection')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('article')).toBeVisible();
});

test('cancelling an upload returns its draft', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), '/posts/new');
  await startStalledUpload(page);
  await getButton(page, 'Cancel and edit').tap();
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
});
