import type { Message } from '@eloba/contract/messages';
import { describe, expect, it } from 'vitest';
import {
  createChatPair,
  createGroupThread,
  insertHistory,
  listMessages,
} from '../../../test/chats';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { MAX_UNREAD_COUNT } from './chats.summaries';
import { MAX_CHANGE_COUNT } from './messages.changes';

const server = useTestServer();

const listSeqs = (messages: Message[]) => messages.map(({ seq }) => seq);

async function createHistory(messageCount: number) {
  const pair = await createChatPair(server);
  await insertHistory(server.context, pair.threadId, pair.sender.id, messageCount);
  return { ...pair, path: `/threads/${pair.threadId}` };
}

describe('history', () => {
  it.each([
    ['limit=2', [5, 4, 3, 2]],
    ['limit=2&after=1', [2, 3, 4, 5]],
    ['limit=2&before=5', [4, 3, 2, 1]],
  ])('pages with %s', async (query, expectedSeqs) => {
    const { recipient, path } = await createHistory(5);
    const page = await recipient.get(`${path}/messages?${query}`);
    const nextPage = await recipient.get(`${path}/messages?${query}&cursor=${page.nextCursor}`);
    expect(listSeqs([...page.items, ...nextPage.items])).toEqual(expectedSeqs);
  });

  it.each(['messages?after=-1', 'messages?after=1e30', 'messages?cursor=x', 'changes?cursor=x'])(
    'refuses %s',
    async (suffix) => {
      const { recipient, path } = await createHistory(1);
      await expect(recipient.get(`${path}/${suffix}`)).rejects.toMatchObject({ status: 400 });
    },
  );

  it('caps the unread count', async () => {
    const { recipient, path } = await createHistory(MAX_UNREAD_COUNT + 1);
    expect(await recipient.get(path)).toMatchObject({ unreadCount: MAX_UNREAD_COUNT });
  });
});

describe('deleting a message', () => {
  it('tells the members, and keeps only its position', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const { id } = await sender.send(threadId, 'Mistake');
    const deletion = waitForEvent(recipient.socket, 'message:deleted');
    await sender.delete(`/messages/${id}`);
    expect(await deletion).toEqual({ id, threadId, seq: 1 });
    expect(await listMessages(recipient, threadId)).toMatchObject([
      { seq: 1, body: '', isDeleted: true },
    ]);
  });

  it("takes it out of the thread's preview and unread count", async () => {
    const { sender, recipient, threadId, path } = await createHistory(1);
    await sender.delete(`/messages/${(await sender.send(threadId, 'Mistake')).id}`);
    expect(await recipient.get(path)).toMatchObject({ unreadCount: 1, lastMessage: { seq: 1 } });
  });

  it('is not undone by a retry of its clientId', async () => {
    const { sender, threadId } = await createChatPair(server);
    const { id, clientId } = await sender.send(threadId, 'Mistake');
    await sender.delete(`/messages/${id}`);
    expect(await sender.send(threadId, 'Mistake', { clientId })).toMatchObject({ id, body: '' });
  });

  it('is refused to the recipient', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const { id } = await sender.send(threadId, 'Salam');
    await expect(recipient.delete(`/messages/${id}`)).rejects.toMatchObject({ status: 403 });
  });
});

describe('catching up', () => {
  it('returns the messages and deletions since the cursor', async () => {
    const { sender, recipient, threadId, path } = await createHistory(2);
    const { cursor, messages } = await recipient.get(`${path}/changes`);
    await sender.delete(`/messages/${messages[0].id}`);
    await sender.send(threadId, 'New');
    expect(await recipient.get(`${path}/changes?after=2&cursor=${cursor}`)).toMatchObject({
      isReset: false,
      deletedSeqs: [1],
      messages: [{ seq: 3 }],
    });
  });

  it('gives a device that is far behind the newest page', async () => {
    const { recipient, path } = await createHistory(MAX_CHANGE_COUNT + 1);
    const { cursor } = await recipient.get(`${path}/changes`);
    const { isReset, messages } = await recipient.get(`${path}/changes?after=0&cursor=${cursor}`);
    expect([isReset, messages.at(-1).seq]).toEqual([true, MAX_CHANGE_COUNT + 1]);
  });

  it("replaces a device's copy after its member blocks someone", async () => {
    const { sender, recipient } = await createChatPair(server);
    const threadId = await createGroupThread(sender, [recipient]);
    await sender.send(threadId, 'Insult');
    const { cursor } = await recipient.get(`/threads/${threadId}/changes`);
    await recipient.put(`/users/${sender.id}/block`);
    const changes = await recipient.get(`/threads/${threadId}/changes?after=1&cursor=${cursor}`);
    expect(changes).toMatchObject({ isReset: true, messages: [{ body: '' }] });
  });
});
