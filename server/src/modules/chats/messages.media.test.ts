import { describe, expect, it } from 'vitest';
import { createChatPair, createGroupThread } from '../../../test/chats';
import { createAudio, createPhoto, skipsFfmpegTests } from '../../../test/media-files';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

async function createPairWithPhoto() {
  const pair = await createChatPair(server);
  return { ...pair, key: await uploadProcessedMedia(server, pair.sender, await createPhoto()) };
}

async function listStatuses(url: string, clients: (typeof server.anonymous)[]) {
  const responses = await Promise.all(clients.map((client) => client.request('GET', url)));
  return responses.map(({ status }) => status);
}

describe('an image message', () => {
  it("is served to the thread's members only", async () => {
    const { sender, recipient, threadId, key } = await createPairWithPhoto();
    const { image } = await sender.send(threadId, key, { type: 'image' });
    const clients = [recipient, await server.createMember(), server.anonymous];
    expect(await listStatuses(image.url, clients)).toEqual([200, 404, 404]);
  });

  it('is stored once when retried', async () => {
    const { sender, threadId, key } = await createPairWithPhoto();
    const sendImage = () => sender.send(threadId, key, { type: 'image', clientId: 'same' });
    expect(await sendImage()).toEqual(await sendImage());
  });

  it('stays ahead of a text that was sent right after it', async () => {
    const { sender, threadId, key } = await createPairWithPhoto();
    const messages = await Promise.all([
      sender.send(threadId, key, { type: 'image' }),
      sender.send(threadId, 'Caption'),
    ]);
    expect(messages).toMatchObject([{ seq: 1 }, { seq: 2 }]);
  });

  it("cannot use another member's upload", async () => {
    const { recipient, threadId, key } = await createPairWithPhoto();
    await expect(recipient.send(threadId, key, { type: 'image' })).rejects.toMatchObject({
      code: 'upload_expired',
    });
  });

  it('loses its file when deleted', async () => {
    const { sender, recipient, threadId, key } = await createPairWithPhoto();
    const { id, image } = await sender.send(threadId, key, { type: 'image' });
    await sender.delete(`/messages/${id}`);
    expect(await listStatuses(image.url, [sender, recipient])).toEqual([404, 404]);
  });

  it('loses its file when the last member leaves its group', async () => {
    const { sender, recipient, key } = await createPairWithPhoto();
    const threadId = await createGroupThread(sender, [recipient]);
    const { image } = await sender.send(threadId, key, { type: 'image' });
    for (const member of [sender, recipient])
      await member.delete(`/threads/${threadId}/members/${member.id}`);
    expect(await listStatuses(image.url, [sender])).toEqual([404]);
  });
});

it("serves a group's photo to its members only", async () => {
  const { sender, recipient, key } = await createPairWithPhoto();
  const input = { kind: 'group', memberIds: [recipient.id], photoKey: key };
  const { photoUrl } = await sender.post('/threads', input);
  expect(await listStatuses(photoUrl, [recipient, await server.createMember()])).toEqual([
    200, 404,
  ]);
});

describe('a voice note', () => {
  it('cannot be a photo', async () => {
    const { sender, threadId, key } = await createPairWithPhoto();
    await expect(sender.send(threadId, key, { type: 'voice' })).rejects.toMatchObject({
      code: 'media_wrong_kind',
    });
  });

  it.skipIf(skipsFfmpegTests).each([
    ['a phone', 'm4a', ''],
    ['a browser, with no stated duration', 'webm', '-live 1'],
  ])(
    'of five seconds from %s is five seconds of MP4 audio (needs ffmpeg)',
    async (_name, extension, options) => {
      const { sender, recipient, threadId } = await createChatPair(server);
      const audio = await createAudio({ durationSec: 5, extension, options });
      const key = await uploadProcessedMedia(server, sender, audio);
      const { voice } = await sender.send(threadId, key, { type: 'voice' });
      const { headers } = await recipient.request('GET', voice.url);
      expect([Math.round(voice.durationSec), headers.get('content-type')]).toEqual([
        5,
        'audio/mp4',
      ]);
    },
  );
});
