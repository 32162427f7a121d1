import { DAY_MS } from '@eloba/contract/durations';
import { describe, expect, it } from 'vitest';
import { createGroupMember } from '../../../test/groups';
import { createPhoto, createVideo, skipsFfmpegTests } from '../../../test/media-files';
import { publishPost } from '../../../test/posts';
import { publishSound } from '../../../test/sounds';
import { uploadMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { handlePostPublished } from './sounds.posts';

const server = useTestServer();

async function createFixture() {
  const owner = await server.createMember();
  const author = await createGroupMember(server);
  const { id: soundId } = await publishSound(server, owner);
  const getUseCount = async () => (await owner.get(`/sounds/${soundId}`)).useCount;
  return { owner, author, soundId, getUseCount };
}

describe('useCount', () => {
  it('increases when the post goes live, not when it is created', async () => {
    const { author, soundId, getUseCount } = await createFixture();
    await author.post('/posts', {
      mediaKeys: [await uploadMedia(author, await createPhoto())],
      soundId,
    });
    const countWhileProcessing = await getUseCount();
    await server.runQueuedJobs();
    expect([countWhileProcessing, await getUseCount()]).toEqual([0, 1]);
  });

  it('counts a post once, however often it is retried', async () => {
    const { author, soundId, getUseCount } = await createFixture();
    const { id, mediaKeys } = await publishPost(server, author, { soundId, clientId: 'a' });
    await author.post('/posts', { mediaKeys, soundId, clientId: 'a' });
    await author.post(`/posts/${id}/retry`);
    await handlePostPublished(server.context, { postId: id });
    expect(await getUseCount()).toBe(1);
  });

  it('stays exact under concurrent posts and repeated deletions', async () => {
    const { author, soundId, getUseCount } = await createFixture();
    const posts = await Promise.all(
      Array.from({ length: 8 }, () => publishPost(server, author, { soundId })),
    );
    const deletedPosts = [...posts.slice(0, 3), ...posts.slice(0, 3)];
    await Promise.all(deletedPosts.map(({ id }) => author.request('DELETE', `/posts/${id}`)));
    expect(await getUseCount()).toBe(5);
  });

  it('decreases when the author deletes the account', async () => {
    const { author, soundId, getUseCount } = await createFixture();
    await publishPost(server, author, { soundId });
    await author.delete('/me');
    expect(await getUseCount()).toBe(0);
  });

  it('refuses a start beyond the end of the sound', async () => {
    const { author, soundId } = await createFixture();
    await expect(publishPost(server, author, { soundId, soundStartSec: 2 })).rejects.toMatchObject({
      fields: { soundStartSec: 'too_large:1' },
    });
  });
});

describe.skipIf(skipsFfmpegTests)('original sounds (need ffmpeg)', () => {
  it("makes a playable sound of a public video's audio", async () => {
    const author = await server.createMember({ displayName: 'Aysel' });
    const { id, sound } = await publishPost(server, author, { files: [await createVideo()] });
    const { bytes } = await server.anonymous.request('GET', sound.audioUrl);
    expect(sound).toMatchObject({ isOriginal: true, artist: 'Aysel', sourcePostId: id });
    expect([bytes.includes('mp4a'), bytes.includes('avcC')]).toEqual([true, false]);
  });

  it.each([
    ['its author opts out', { allowsOriginalSound: false }],
    ['it is silent', { hasAudio: false }],
    ['it is for a group', { isForGroup: true }],
  ])('makes none when %s', async (_description, { allowsOriginalSound, hasAudio, isForGroup }) => {
    const author = await createGroupMember(server);
    const post = await publishPost(server, author, {
      files: [await createVideo({ hasAudio })],
      groupId: isForGroup ? author.groupId : null,
      allowsOriginalSound,
    });
    expect(post).toMatchObject({ status: 'live', soundId: null });
  });

  it('withdraws the sound of a deleted video, and keeps the posts that used it', async () => {
    const [author, otherAuthor] = [await server.createMember(), await server.createMember()];
    const source = await publishPost(server, author, { files: [await createVideo()] });
    const { id } = await publishPost(server, otherAuthor, { soundId: source.soundId });
    await author.delete(`/posts/${source.id}`);
    expect(await otherAuthor.get(`/posts/${id}`)).toMatchObject({ status: 'live', sound: null });
    await expect(
      publishPost(server, otherAuthor, { soundId: source.soundId }),
    ).rejects.toMatchObject({
      code: 'sound_unavailable',
    });
  });
});

describe('trending sounds', () => {
  async function createSoundUsedTwice() {
    const { author, soundId } = await createFixture();
    await publishPost(server, author, { soundId });
    await publishPost(server, await server.createMember(), { soundId });
    return soundId;
  }

  async function findHigherRankedId(member, soundIds) {
    const { items } = await member.get('/sounds?limit=200');
    return items.find(({ id }) => soundIds.includes(id)).id;
  }

  it("ignores repeated uses, the owner's uses and group posts", async () => {
    const popularId = await createSoundUsedTwice();
    const { owner, author, soundId } = await createFixture();
    const groupMember = await createGroupMember(server);
    for (const member of [author, author, owner]) await publishPost(server, member, { soundId });
    await publishPost(server, groupMember, { soundId, groupId: groupMember.groupId });
    expect(await findHigherRankedId(owner, [popularId, soundId])).toBe(popularId);
  });

  it('ranks one use today above two uses a week ago', async () => {
    const olderId = await createSoundUsedTwice();
    server.clock.advance(7 * DAY_MS);
    const { author, soundId } = await createFixture();
    await publishPost(server, author, { soundId });
    expect(await findHigherRankedId(author, [olderId, soundId])).toBe(soundId);
  });
});
