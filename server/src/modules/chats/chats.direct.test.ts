import { describe, expect, it } from 'vitest';
import {
  connectDevice,
  connectNewMember,
  createChatPair,
  createChatRequest,
  createDirectThread,
  createGroupThread,
  listMessages,
} from '../../../test/chats';
import { approveListing, createJob } from '../../../test/listings';
import { listItemIds } from '../../../test/lists';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

async function createRequest() {
  const sender = await connectNewMember(server);
  const recipient = await connectNewMember(server);
  const { id: threadId } = await createChatRequest(sender, recipient);
  await sender.send(threadId, 'Salam');
  return { sender, recipient, threadId, path: `/threads/${threadId}` };
}

describe('a direct thread', () => {
  it('is shared by two members who start it at once', async () => {
    const [first, second] = [await server.createMember(), await server.createMember()];
    const threads = await Promise.all([
      createChatRequest(first, second),
      createChatRequest(second, first),
    ]);
    expect(threads[1]).toMatchObject({ id: threads[0].id, memberCount: 2 });
  });

  it('cannot be started with oneself', async () => {
    const member = await server.createMember();
    await expect(createChatRequest(member, member)).rejects.toMatchObject({ status: 400 });
  });

  it('is not listed for its recipient while it is empty', async () => {
    const recipient = await server.createMember();
    await createChatRequest(await server.createMember(), recipient);
    expect(await listItemIds(recipient, '/threads')).toEqual([]);
  });

  it.each(['', '/messages', '/changes', '/members'])(
    'hides /threads/:id%s from an outsider',
    async (suffix) => {
      const { path } = await createRequest();
      const outsider = await server.createMember({ role: 'moderator' });
      await expect(outsider.get(path + suffix)).rejects.toMatchObject({ status: 404 });
    },
  );
});

describe('a request', () => {
  it('shows each member their side', async () => {
    const { sender, recipient, path } = await createRequest();
    expect(await sender.get(path)).toMatchObject({ request: 'sent' });
    expect(await recipient.get(path)).toMatchObject({ request: 'received' });
  });

  it('gives its sender no receipt', async () => {
    const { sender, recipient, threadId, path } = await createRequest();
    await recipient.socket.emitWithAck('message:read', { threadId });
    expect(await sender.listEvents('message:read')).toEqual([]);
    expect(await sender.get(path)).toMatchObject({ othersReadSeq: 0 });
    expect(await listMessages(sender, threadId)).toMatchObject([{ readBy: [] }]);
  });

  it('gives its sender no typing event', async () => {
    const { sender, recipient, threadId } = await createRequest();
    await recipient.socket.emitWithAck('typing', { threadId });
    expect(await sender.listEvents('typing')).toEqual([]);
  });

  it('does not let its sender add the recipient to a group', async () => {
    const { sender, recipient } = await createRequest();
    await expect(
      sender.post('/threads', { kind: 'group', memberIds: [recipient.id] }),
    ).rejects.toMatchObject({ code: 'invitation_not_allowed' });
  });

  it('cannot be accepted by its sender', async () => {
    const { sender, recipient, path } = await createRequest();
    await expect(sender.post(`${path}/accept`)).rejects.toMatchObject({ status: 403 });
    await sender.put(`/users/${recipient.id}/follow`);
    expect(await createChatRequest(recipient, sender)).toMatchObject({ request: 'received' });
  });

  it.each([
    ['accepts', ({ recipient, path }) => recipient.post(`${path}/accept`)],
    ['replies', ({ recipient, threadId }) => recipient.send(threadId, 'Salam')],
    ['follows the sender', ({ recipient, sender }) => recipient.put(`/users/${sender.id}/follow`)],
  ])('ends when the recipient %s', async (_name, respond) => {
    const request = await createRequest();
    await respond(request);
    expect(await request.sender.get(request.path)).toMatchObject({ request: null });
  });

  it('is not needed to answer an applicant', async () => {
    const [poster, applicant] = [await server.createMember(), await server.createMember()];
    const job = await createJob(poster);
    await approveListing(await server.createMember({ role: 'moderator' }), job);
    await applicant.post(`/listings/${job.id}/applications`, { note: 'Salam' });
    expect(await createChatRequest(poster, applicant)).toMatchObject({ request: null });
  });
});

describe('activity', () => {
  it('relays typing to the other member', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    await sender.socket.emitWithAck('typing', { threadId });
    expect(await recipient.listEvents('typing')).toMatchObject([{ threadId, userId: sender.id }]);
  });

  it('refuses too frequent typing events', async () => {
    const { sender, threadId } = await createChatPair(server);
    const replies = await Promise.all(
      Array.from({ length: 70 }, () => sender.socket.emitWithAck('typing', { threadId })),
    );
    expect(replies.map(({ error }) => error?.code)).toContain('rate_limited');
  });

  it('derives readBy and the unread count from the read cursor', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    for (const body of ['A', 'B']) await sender.send(threadId, body);
    await recipient.socket.emitWithAck('message:read', { threadId, seq: 1 });
    expect(await listMessages(sender, threadId)).toMatchObject([
      { readBy: [recipient.id] },
      { readBy: [] },
    ]);
    expect(await recipient.get(`/threads/${threadId}`)).toMatchObject({ unreadCount: 1 });
  });

  it('moves a read cursor neither back nor past the last message, on all devices', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const otherDevice = await connectDevice(recipient);
    await sender.send(threadId, 'Salam');
    for (const seq of [99, 0])
      await recipient.socket.emitWithAck('message:read', { threadId, seq });
    for (const device of [sender, otherDevice]) {
      expect(await device.listEvents('message:read')).toEqual([
        { threadId, userId: recipient.id, seq: 1 },
      ]);
    }
  });
});

describe('the thread list', () => {
  it('pages by the time of the last message', async () => {
    const { sender, threadId: firstId } = await createChatPair(server);
    const secondId = await createDirectThread(sender, await server.createMember());
    await sender.send(firstId, 'Salam');
    const page = await sender.get('/threads?limit=1');
    expect(page.items).toMatchObject([{ id: firstId, lastMessage: { body: 'Salam' } }]);
    expect(await listItemIds(sender, `/threads?cursor=${page.nextCursor}`)).toEqual([secondId]);
  });

  it('finds a thread by its name in another alphabet', async () => {
    const member = await server.createMember();
    const peer = await server.createMember({ displayName: 'Tural Məmmədov' });
    const groupId = await createGroupThread(member, [peer], 'Futbol');
    const directId = await createDirectThread(member, peer);
    expect(await listItemIds(member, '/threads?q=Мамедов')).toEqual([directId]);
    expect(await listItemIds(member, '/threads?q=футбол')).toEqual([groupId]);
  });
});
