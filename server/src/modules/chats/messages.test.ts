import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@eloba/contract/messages';
import { describe, expect, it } from 'vitest';
import { connectDevice, connectNewMember, createChatPair, listMessages } from '../../../test/chats';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { runInTransaction } from '../../platform/context';
import { lockThreads } from './chats.access';
import { appendMessage } from './messages.append';
import { MAX_UNACKNOWLEDGED_MESSAGES } from './messages.sender-queue';

const server = useTestServer();

const createRange = (length: number) => Array.from({ length }, (_, index) => index + 1);

describe('message:send', () => {
  it('delivers the acknowledged message to the recipient', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const message = await sender.send(threadId, 'Salam "dost" \\ 🇦🇿');
    expect(message).toMatchObject({ seq: 1, senderId: sender.id, body: 'Salam "dost" \\ 🇦🇿' });
    expect(await recipient.listEvents('message:new')).toEqual([message]);
    expect(await listMessages(recipient, threadId)).toEqual([message]);
  });

  it("delivers to the sender's other devices", async () => {
    const { sender, threadId } = await createChatPair(server);
    const otherDevice = await connectDevice(sender);
    const message = await sender.send(threadId, 'Salam');
    expect(await otherDevice.listEvents('message:new')).toEqual([message]);
  });

  it('stores and delivers one copy when two sockets send the same clientId', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const devices = [sender, await connectDevice(sender)];
    const [message, retriedMessage] = await Promise.all(
      devices.map((device) => device.send(threadId, 'Salam', { clientId: 'same' })),
    );
    expect(retriedMessage).toEqual(message);
    expect(await recipient.listEvents('message:new')).toEqual([message]);
  });

  it('keeps the order of messages that were sent without waiting', async () => {
    const { sender, threadId } = await createChatPair(server);
    const messages = await Promise.all(createRange(30).map(() => sender.send(threadId, 'Salam')));
    expect(messages.map(({ seq }) => seq)).toEqual(createRange(30));
  });

  it('gives concurrent senders a gapless seq and a strictly increasing sentAt', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    await Promise.all(
      createRange(40).flatMap(() => [sender.send(threadId, 'A'), recipient.send(threadId, 'B')]),
    );
    const messages = await listMessages(sender, threadId);
    const times = messages.map(({ sentAt }) => sentAt);
    expect(messages.map(({ seq }) => seq)).toEqual(createRange(80));
    expect(times).toEqual([...new Set(times)].sort());
  });

  it('does not let a locked thread delay another thread', async () => {
    const lockedPair = await createChatPair(server);
    const freePair = await createChatPair(server);
    const { delayedMessage } = await runInTransaction(server.context, async (transaction) => {
      await lockThreads(transaction, [lockedPair.threadId]);
      const delayedMessage = lockedPair.sender.send(lockedPair.threadId, 'Delayed');
      expect(await freePair.sender.send(freePair.threadId, 'Prompt')).toMatchObject({ seq: 1 });
      return { delayedMessage };
    });
    expect(await delayedMessage).toMatchObject({ seq: 1 });
  });

  it('refuses an outsider', async () => {
    const { threadId } = await createChatPair(server);
    const outsider = await connectNewMember(server);
    await expect(outsider.send(threadId, 'Salam')).rejects.toMatchObject({
      code: 'not_thread_member',
    });
  });

  it.each([
    ['blank text', { body: '  ' }],
    ['too long text', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a NUL character', { body: 'a\0' }],
    ['an image without a media key', { type: 'image' }],
    ['a card without a record id', { type: 'post' }],
    ['a malformed threadId', { threadId: 'thread' }],
    ['a reply to a message that does not exist', { replyToSeq: 5 }],
  ] as const)('refuses %s without using a seq', async (_name, fields) => {
    const { sender, threadId } = await createChatPair(server);
    await expect(sender.send(threadId, 'Salam', fields)).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(await sender.send(threadId, 'Salam')).toMatchObject({ seq: 1 });
  });

  // An oversized packet closes the socket without a reply, so the app's outbox would resend it.
  it('acknowledges the largest text that the contract accepts', async () => {
    const { sender, threadId } = await createChatPair(server);
    // 16 code units of 3 bytes each. A longer or further character fails validation.
    const body = `€${'\u20d7'.repeat(15)}`.repeat(MAX_MESSAGE_LENGTH);
    expect(messageTextSchema.safeParse(`${body}\u20d7`).success).toBe(false);
    expect(await sender.send(threadId, body)).toMatchObject({ seq: 1 });
  });

  it('refuses a call line from a client', async () => {
    const { sender, threadId } = await createChatPair(server);
    const input = { clientId: 'call', threadId, type: 'call', body: 'missed' };
    const { error } = await sender.socket.emitWithAck('message:send', input);
    expect(error.code).toBe('invalid_request');
  });

  it('refuses a message beyond the limit of unacknowledged ones', async () => {
    const { sender, threadId } = await createChatPair(server);
    const backlog = await runInTransaction(server.context, async (transaction) => {
      await lockThreads(transaction, [threadId]);
      const backlog = createRange(MAX_UNACKNOWLEDGED_MESSAGES).map(() =>
        sender.send(threadId, 'A'),
      );
      await expect(sender.send(threadId, 'B')).rejects.toMatchObject({ code: 'rate_limited' });
      return backlog;
    });
    await Promise.all(backlog);
  });
});

describe('appendMessage', () => {
  it('delivers a call line', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const call = { mode: 'video', outcome: 'missed', durationSec: 0 } as const;
    const delivery = waitForEvent(recipient.socket, 'message:new');
    const envelope = { threadId, senderId: sender.id, clientId: 'call' };
    await appendMessage(server.context, { ...envelope, type: 'call', call });
    expect(await delivery).toMatchObject({ seq: 1, type: 'call', call });
  });

  it('announces a message that is too large to publish as a thread update', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const update = waitForEvent(recipient.socket, 'thread:updated');
    const envelope = { threadId, senderId: sender.id, clientId: 'long' };
    await appendMessage(server.context, { ...envelope, type: 'text', body: 'ə'.repeat(4000) });
    expect(await update).toEqual({ threadId });
  });
});
