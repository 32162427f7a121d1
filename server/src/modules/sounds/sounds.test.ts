import { describe, expect, it } from 'vitest';
import { listItemIds } from '../../../test/lists';
import { createAudio, createPhoto, skipsFfmpegTests } from '../../../test/media-files';
import { decideCase } from '../../../test/moderation';
import { publishSound } from '../../../test/sounds';
import { uploadMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

const getStatus = async (client, path) => (await client.request('GET', path)).status;

async function createFixture(options = {}) {
  const owner = await server.createMember({ role: options.artist ? 'moderator' : 'member' });
  const listener = await server.createMember();
  return { owner, listener, sound: await publishSound(server, owner, options) };
}

describe.skipIf(skipsFfmpegTests)('adding a sound (needs ffmpeg)', () => {
  it.each([
    ['audio', createAudio, { status: 'live', durationSec: 2, isOriginal: true }],
    ['a photo', createPhoto, { status: 'failed', failureCode: 'media_wrong_kind' }],
    ['text', () => Buffer.from('text'), { status: 'failed', failureCode: 'media_unsupported' }],
  ])('settles a sound made of %s', async (_description, createFile, expected) => {
    const member = await server.createMember();
    const audioKey = await uploadMedia(member, await createFile());
    const { id, status } = await member.post('/sounds', { title: 'Tar', audioKey });
    await server.runQueuedJobs();
    expect(status).toBe('processing');
    expect(await member.get(`/sounds/${id}`)).toMatchObject(expected);
  });

  it('makes one sound of concurrent requests', async () => {
    const member = await server.createMember();
    const input = { title: 'Tar', audioKey: await uploadMedia(member, await createAudio()) };
    const sounds = await Promise.all([1, 2, 3].map(() => member.post('/sounds', input)));
    expect(new Set(sounds.map(({ id }) => id)).size).toBe(1);
  });

  it("refuses another member's audio", async () => {
    const { listener, sound } = await createFixture();
    const request = listener.post('/sounds', { title: 'Mine', audioKey: sound.audioKey });
    await expect(request).rejects.toMatchObject({ code: 'upload_expired' });
  });

  it('refuses licensed music from a member', async () => {
    const request = publishSound(server, await server.createMember(), { artist: 'Buta Trio' });
    await expect(request).rejects.toMatchObject({ status: 403 });
  });
});

describe('listing sounds', () => {
  it.each(['xezer', 'KHAZAR', 'хазар', 'semeni'])('matches the query %s', async (query) => {
    const { listener, sound } = await createFixture({ title: 'Xəzər küləyi', artist: 'Səməni' });
    expect(await listItemIds(listener, `/sounds?q=${query}`)).toContain(sound.id);
  });

  it("follows the owner's current name", async () => {
    const { owner, listener } = await createFixture();
    await owner.patch('/me', { displayName: 'Vüqar Tarzən' });
    const { items } = await listener.get('/sounds?q=vugar');
    expect(items.map(({ artist }) => artist)).toEqual(['Vüqar Tarzən']);
  });

  it.each(['/sounds', '/me/sounds', '/moderation/sounds'])('pages %s', async (path) => {
    const moderator = await server.createMember({ role: 'moderator' });
    for (const title of ['Bir', 'İki']) {
      const { id } = await publishSound(server, moderator, { title, artist: 'Buta Trio' });
      await moderator.put(`/sounds/${id}/save`);
    }
    const { items, nextCursor } = await moderator.get(`${path}?limit=1`);
    const nextIds = await listItemIds(moderator, `${path}?limit=1&cursor=${nextCursor}`);
    expect([items[0].id, ...nextIds]).toEqual(await listItemIds(moderator, `${path}?limit=2`));
  });

  it('shows a save only to the member who made it', async () => {
    const { owner, listener, sound } = await createFixture();
    await Promise.all([1, 2].map(() => listener.put(`/sounds/${sound.id}/save`)));
    expect(await listItemIds(listener, '/me/sounds')).toEqual([sound.id]);
    expect(await listItemIds(owner, '/me/sounds')).toEqual([]);
  });

  it("includes own and saved sounds in the member's export", async () => {
    const { owner, sound } = await createFixture();
    await owner.put(`/sounds/${sound.id}/save`);
    expect(await owner.get('/me/export')).toMatchObject({
      sounds: [{ id: sound.id }],
      savedSounds: [{ soundId: sound.id }],
    });
  });
});

describe('an unavailable sound', () => {
  const removals = {
    'its owner withdraws it': ({ owner, sound }) => owner.delete(`/sounds/${sound.id}`),
    'a moderator removes it after a report': async ({ listener, sound }) => {
      await listener.post('/reports', {
        targetType: 'sound',
        targetId: sound.id,
        reason: 'Stolen',
      });
      const moderator = await server.createMember({ role: 'moderator' });
      await decideCase(moderator, sound.id, 'remove');
    },
    'its owner is banned': ({ owner }) => setUserBanned(server.context, owner.id, true),
    'its owner deletes the account': ({ owner }) => owner.delete('/me'),
  };
  const blocks = {
    'its owner blocks the listener': ({ owner, listener }) =>
      owner.put(`/users/${listener.id}/block`),
    'the listener blocks its owner': ({ owner, listener }) =>
      listener.put(`/users/${owner.id}/block`),
  };

  it.each(Object.entries({ ...removals, ...blocks }))(
    'is hidden when %s',
    async (_name, applyChange) => {
      const fixture = await createFixture();
      const { listener, sound } = fixture;
      await listener.put(`/sounds/${sound.id}/save`);
      await applyChange(fixture);
      expect(await getStatus(listener, `/sounds/${sound.id}`)).toBe(404);
      expect(await listItemIds(listener, '/me/sounds')).toEqual([]);
      expect(await listItemIds(listener, '/sounds?limit=200')).not.toContain(sound.id);
    },
  );

  it.each(Object.entries(removals))('has no audio file when %s', async (_name, applyChange) => {
    const fixture = await createFixture();
    await applyChange(fixture);
    expect(await getStatus(server.anonymous, fixture.sound.audioUrl)).toBe(404);
  });

  it.each([{}, { artist: 'Buta Trio' }])(
    "refuses a stranger's withdrawal of %j",
    async (options) => {
      const { listener, sound } = await createFixture(options);
      await expect(listener.delete(`/sounds/${sound.id}`)).rejects.toMatchObject({ status: 403 });
    },
  );

  it("keeps licensed music after its moderator's account is deleted", async () => {
    const { owner, sound } = await createFixture({ artist: 'Buta Trio' });
    await owner.delete('/me');
    await server.runQueuedJobs();
    expect(await getStatus(server.anonymous, sound.audioUrl)).toBe(200);
  });
});
