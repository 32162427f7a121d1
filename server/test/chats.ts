import { randomUUID } from 'node:crypto';
import type { Thread } from '@eloba/contract/chats';
import type { Message, SendMessageInput } from '@eloba/contract/messages';
import { sql } from 'drizzle-orm';
import type { Socket } from 'socket.io-client';
import type { ServerContext } from '../src/platform/context';
import { emitRequest } from './api-client';
import type { MemberOptions, TestMember } from './members';
import type { TestServer } from './test-server';

type MessageFields = Partial<SendMessageInput>;

async function emitMessage(
  socket: Socket,
  threadId: string,
  body: string,
  fields: MessageFields = {},
): Promise<Message> {
  const input = { clientId: randomUUID(), threadId, type: 'text', body, ...fields };
  return (await emitRequest(socket, 'message:send', input)).message;
}

/** Connects one device of `member`, which records every event that it receives. */
export async function connectDevice(member: TestMember) {
  const socket = await member.connect();
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  return {
    ...member,
    socket,
    send: (threadId: string, body: string, fields?: MessageFields) =>
      emitMessage(socket, threadId, body, fields),
    /** A round trip comes first, so that events which the server has already emitted are in. */
    async listEvents(eventName: string) {
      await socket.emitWithAck('message:read', { threadId: randomUUID() });
      return events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
    },
  };
}

export async function connectNewMember(
  server: Pick<TestServer, 'createMember'>,
  options?: MemberOptions,
) {
  return connectDevice(await server.createMember(options));
}

export function createChatRequest(sender: TestMember, recipient: TestMember): Promise<Thread> {
  return sender.post('/threads', { kind: 'direct', memberIds: [recipient.id] });
}

/** Creates a direct thread that its recipient has accepted, and returns its id. */
export async function createDirectThread(sender: TestMember, recipient: TestMember) {
  const { id } = await createChatRequest(sender, recipient);
  await recipient.post(`/threads/${id}/accept`);
  return id;
}

export async function createGroupThread(
  admin: TestMember,
  members: TestMember[],
  name = 'Friends',
) {
  for (const member of members) await createDirectThread(admin, member);
  const memberIds = members.map(({ id }) => id);
  const thread: Thread = await admin.post('/threads', { kind: 'group', memberIds, name });
  return thread.id;
}

/** Two connected members and their accepted direct thread. */
export async function createChatPair(server: Pick<TestServer, 'createMember'>) {
  const sender = await connectNewMember(server);
  const recipient = await connectNewMember(server);
  return { sender, recipient, threadId: await createDirectThread(sender, recipient) };
}

/** Returns the first 200 messages of a thread, oldest first. */
export async function listMessages(member: TestMember, threadId: string): Promise<Message[]> {
  return (await member.get(`/threads/${threadId}/messages?after=0&limit=200`)).items;
}

/** Sends one message over a short-lived socket, having read the thread first as a person would. */
export async function sendMessage(
  member: TestMember,
  threadId: string,
  body: string,
  fields?: MessageFields,
): Promise<Message> {
  const socket = await member.connect();
  await socket.emitWithAck('message:read', { threadId });
  return emitMessage(socket, threadId, body, fields).finally(() => socket.close());
}

/** Fills an empty thread with "Message 1" to "Message `count`", faster than the API can. */
export async function insertHistory(
  context: ServerContext,
  threadId: string,
  senderId: string,
  count: number,
): Promise<void> {
  await context.db.execute(sql`
    with thread as (update threads set last_seq = ${count} where id = ${threadId} returning *)
    insert into messages (thread_id, seq, sender_id, client_id, type, body, sent_at)
    select id, seq, ${senderId}, seq, 'text', 'Message ' || seq,
      last_message_at - (last_seq - seq) * interval '1 minute'
    from thread, generate_series(1, last_seq) seq`);
}
