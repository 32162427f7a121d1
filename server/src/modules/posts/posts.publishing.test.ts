import { describe, expect, it } from 'vitest';
import { createPhoto, createVideo, skipsFfmpegTests } from '../../../test/media-files';
import { listItemIds } from '../../../test/lists';
import { publishPost } from '../../../test/posts';
import { waitForEvent } from '../../../test/test-server';
import { uploadMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { PROCESSING_TIMEOUT_MS } from '../media/media.cleanup';
import { FAILED_POST_LIFETIME_MS } from './posts.removal';

const server = useTestServer();

async function createProcessingPost(files?: Buffer[]) {
  const author = await server.createMember();
  const uploads = (files ?? [await createPhoto()]).map((file) => uploadMedia(author, file));
  const post = await author.post('/posts', { mediaKeys: await Promise.all(uploads) });
  return { author, post, path: `/posts/${post.id}` };
}

async function processPost(files: Buffer[]) {
  const { author, path } = await createProcessingPost(files);
  await server.runQueuedJobs();
  return { author, path, post: await author.get(path) };
}

async function createTimedOutPost() {
  const result = await createProcessingPost();
  server.clock.advance(PROCESSING_TIMEOUT_MS);
  await server.runScheduledJob('media_fail_timed_out');
  return result;
}

describe('processing', () => {
  it('keeps a post out of the feed until its media is ready', async () => {
    const { author, post } = await createProcessingPost();
    expect(post.status).toBe('processing');
    expect(await listItemIds(author, '/feed/following')).toEqual([]);
    await server.runQueuedJobs();
    expect(await listItemIds(author, '/feed/following')).toEqual([post.id]);
  });

  it('hides a processing post from other members', async () => {
    const { path } = await createProcessingPost();
    await expect((await server.createMember()).get(path)).rejects.toMatchObject({ status: 404 });
  });

  it('emits post:updated to the author when the post goes live', async () => {
    const { author, post } = await createProcessingPost();
    const socket = await author.connect();
    const update = waitForEvent(socket, 'post:updated');
    await server.runQueuedJobs();
    expect(await update).toEqual({ id: post.id, status: 'live', failureCode: null });
    socket.close();
  });

  it('keeps the order of photos that are processed concurrently', async () => {
    const widths = [50, 20, 40, 10, 60, 30];
    const photos = await Promise.all(widths.map((width) => createPhoto({ width })));
    const { author, path } = await createProcessingPost(photos);
    await Promise.all([server.runQueuedJobs(), server.runQueuedJobs(), server.runQueuedJobs()]);
    expect((await author.get(path)).media.map(({ width }) => width)).toEqual(widths);
  });

  it.skipIf(skipsFfmpegTests)('reads video kind and duration (needs ffmpeg)', async () => {
    const { post } = await processPost([await createVideo({ durationSec: 2 })]);
    expect(post).toMatchObject({ status: 'live', kind: 'video', durationSec: 2, hasAudio: true });
  });
});

describe('failures', () => {
  it('fails a post that holds a text file, with the reason', async () => {
    const { post } = await processPost([await createPhoto(), Buffer.from('plain text')]);
    expect(post).toMatchObject({ status: 'failed', failureCode: 'media_unsupported' });
  });

  it.skipIf(skipsFfmpegTests)('fails a video mixed with photos (needs ffmpeg)', async () => {
    const { post } = await processPost([await createPhoto(), await createVideo()]);
    expect(post).toMatchObject({ status: 'failed', failureCode: 'post_media_invalid' });
  });

  it('fails a post after 15 minutes in processing', async () => {
    const { author, path } = await createTimedOutPost();
    expect(await author.get(path)).toMatchObject({
      status: 'failed',
      failureCode: 'processing_timeout',
    });
  });

  it('publishes the same post on a retry after a timeout', async () => {
    const { author, path } = await createTimedOutPost();
    expect((await author.post(`${path}/retry`)).status).toBe('processing');
    await server.runQueuedJobs();
    expect(await author.get(path)).toMatchObject({ status: 'live', failureCode: null });
  });

  it('refuses a retry when the file itself is unusable', async () => {
    const { author, path } = await processPost([Buffer.from('plain text')]);
    await expect(author.post(`${path}/retry`)).rejects.toMatchObject({ code: 'media_unsupported' });
  });

  it('removes a failed post that is not retried within a week', async () => {
    const { author, path } = await createTimedOutPost();
    server.clock.advance(FAILED_POST_LIFETIME_MS);
    await server.runScheduledJob('posts_remove_abandoned');
    await expect(author.get(path)).rejects.toMatchObject({ status: 404 });
  });
});

describe('creating', () => {
  it('makes one post from concurrent requests with the same clientId', async () => {
    const author = await server.createMember();
    const input = {
      mediaKeys: [await uploadMedia(author, await createPhoto())],
      clientId: 'draft',
    };
    const responses = await Promise.all([1, 2, 3].map(() => author.post('/posts', input)));
    expect(new Set(responses.map(({ id }) => id)).size).toBe(1);
  });

  it("refuses another member's upload", async () => {
    const key = await uploadMedia(await server.createMember(), await createPhoto());
    const request = (await server.createMember()).post('/posts', { mediaKeys: [key] });
    await expect(request).rejects.toMatchObject({ code: 'upload_expired' });
  });

  it('refuses a group that the author has not joined', async () => {
    const author = await server.createMember();
    const request = publishPost(server, author, { groupId: author.account.homeCityId });
    await expect(request).rejects.toMatchObject({ code: 'post_group_not_joined' });
  });

  it('refuses 36 photos', async () => {
    const mediaKeys = Array(36).fill('a'.repeat(32));
    const request = (await server.createMember()).post('/posts', { mediaKeys });
    await expect(request).rejects.toMatchObject({ fields: { mediaKeys: 'too_many_items:35' } });
  });

  it('counts a flag as one of the 2,200 caption characters', async () => {
    const author = await server.createMember();
    const publishCaption = (length) =>
      publishPost(server, author, { caption: '🇦🇿'.repeat(length) });
    expect((await publishCaption(2200)).status).toBe('live');
    await expect(publishCaption(2201)).rejects.toMatchObject({
      fields: { caption: 'too_long:2200' },
    });
  });
});
