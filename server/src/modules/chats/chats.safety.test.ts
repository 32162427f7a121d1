import { describe, expect, it, vi } from 'vitest';
import {
  connectNewMember,
  createChatPair,
  createGroupThread,
  listMessages,
} from '../../../test/chats';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

describe('a block', () => {
  it('refuses messages in both directions', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    await recipient.put(`/users/${sender.id}/block`);
    for (const member of [sender, recipient]) {
      await expect(member.send(threadId, 'Salam')).rejects.toMatchObject({ code: 'blocked' });
    }
  });

  it('stops typing events and receipts', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    await sender.send(threadId, 'Salam');
    await recipient.put(`/users/${sender.id}/block`);
    for (const eventName of ['typing', 'message:read']) {
      await recipient.socket.emitWithAck(eventName, { threadId });
      expect(await sender.listEvents(eventName)).toEqual([]);
    }
    expect(await sender.get(`/threads/${threadId}`)).toMatchObject({ othersReadSeq: 0 });
  });
});

it('refuses a message to a banned member', async () => {
  const { sender, recipient, threadId } = await createChatPair(server);
  await setUserBanned(server.context, recipient.id, true);
  await expect(sender.send(threadId, 'Salam')).rejects.toMatchObject({
    code: 'recipient_unavailable',
  });
});

describe('reporting a message', () => {
  async function createReportInput() {
    const pair = await createChatPair(server);
    const { id } = await pair.sender.send(pair.threadId, 'Send me your passport');
    return { ...pair, input: { targetType: 'message', targetId: id, reason: 'Scam' } };
  }

  it('works after its sender is blocked', async () => {
    const { sender, recipient, input } = await createReportInput();
    await recipient.put(`/users/${sender.id}/block`);
    expect(await recipient.request('POST', '/reports', input)).toMatchObject({ status: 201 });
  });

  it('is refused to an outsider', async () => {
    const { input } = await createReportInput();
    const outsider = await server.createMember();
    await expect(outsider.post('/reports', input)).rejects.toMatchObject({ status: 404 });
  });
});

it('pushes a message, without its text, to the other members who have not muted', async () => {
  const { sender, recipient } = await createChatPair(server);
  const mutedMember = await connectNewMember(server);
  const threadId = await createGroupThread(sender, [recipient, mutedMember]);
  await mutedMember.put(`/threads/${threadId}/mute`);
  for (const member of [sender, recipient, mutedMember])
    await member.put('/me/push-token', { token: member.id });

  await sender.send(threadId, 'Secret');
  await vi.waitUntil(() => server.runQueuedJobs().then(() => server.sentPushes.length), 30_000);
  expect(server.sentPushes).toEqual([
    {
      tokens: [recipient.id],
      title: 'Test Member',
      body: 'New message',
      path: `/chats/${threadId}`,
    },
  ]);
});

describe('deleting an account', () => {
  it('empties its messages, also in a group that it left, and keeps seq gapless', async () => {
    const { sender, recipient } = await createChatPair(server);
    const threadId = await createGroupThread(sender, [recipient]);
    await sender.send(threadId, 'A');
    await recipient.send(threadId, 'B');
    await sender.delete(`/threads/${threadId}/members/${sender.id}`);
    await sender.delete('/me');
    await recipient.send(threadId, 'C');
    expect(await listMessages(recipient, threadId)).toMatchObject([
      { seq: 1, isDeleted: true },
      { seq: 2, body: 'B' },
      { seq: 3, body: 'C' },
    ]);
  });

  it('tells the other devices to drop its messages', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    await sender.send(threadId, 'Salam');
    const { cursor } = await recipient.get(`/threads/${threadId}/changes`);
    await sender.delete('/me');
    const changes = await recipient.get(`/threads/${threadId}/changes?after=1&cursor=${cursor}`);
    expect(changes.deletedSeqs).toEqual([1]);
  });

  it('leaves a direct thread that takes no more messages', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    await recipient.delete('/me');
    expect(await sender.get(`/threads/${threadId}`)).toMatchObject({ peer: null, memberCount: 1 });
    await expect(sender.send(threadId, 'Salam')).rejects.toMatchObject({
      code: 'recipient_unavailable',
    });
  });
});

it("exports a member's own messages only", async () => {
  const { sender, recipient, threadId } = await createChatPair(server);
  await sender.send(threadId, 'Own words');
  await recipient.send(threadId, 'Other words');
  const exportText = JSON.stringify(await sender.get('/me/export'));
  expect(exportText).toContain('Own words');
  expect(exportText).not.toContain('Other words');
});
