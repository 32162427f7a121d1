import { MINUTE_MS } from '@eloba/contract/durations';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  connectDevice,
  connectNewMember,
  createChatPair,
  createDirectThread,
  createGroupThread,
  listMessages,
} from '../../../test/chats';
import { createGroupAdmin, createGroupMember } from '../../../test/groups';
import { listItemIds } from '../../../test/lists';
import { useTestServer } from '../../../test/use-test-server';
import { runInTransaction } from '../../platform/context';
import { users } from '../people/people.tables';
import { MIN_FOLLOWERS_FOR_NAME_SCAN } from './chats.contacts';
import { deleteMember } from './chats.membership';
import { MAX_CITY_MESSAGES_PER_MINUTE } from './messages.statement';

const server = useTestServer();

async function createGroup() {
  const admin = await connectNewMember(server);
  const member = await connectNewMember(server);
  const threadId = await createGroupThread(admin, [member]);
  return { admin, member, threadId, path: `/threads/${threadId}` };
}

async function createCityChat(city: string) {
  const admin = await createGroupAdmin(server, { city });
  const member = await connectDevice(await createGroupMember(server, { city }));
  const threadId = admin.groupId;
  return { admin: await connectDevice(admin), member, threadId, path: `/threads/${threadId}` };
}

describe('a group thread', () => {
  it('is created once per clientId', async () => {
    const { sender, recipient } = await createChatPair(server);
    const input = { kind: 'group', memberIds: [recipient.id], clientId: 'same' };
    const { id } = await sender.post('/threads', input);
    expect(await sender.post('/threads', input)).toMatchObject({ id, memberCount: 2 });
  });

  it('lets only an admin manage it', async () => {
    const { admin, member, path } = await createGroup();
    const responses = await Promise.all([
      member.request('PATCH', path, { name: 'Mine' }),
      member.request('POST', `${path}/members`, { memberIds: [admin.id] }),
      member.request('PATCH', `${path}/members/${member.id}`, { role: 'admin' }),
      member.request('DELETE', `${path}/members/${admin.id}`),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    expect(await admin.patch(path, { name: 'Ours' })).toMatchObject({ name: 'Ours' });
  });

  it('lets an admin add a follower, who starts with nothing unread', async () => {
    const { admin, threadId, path } = await createGroup();
    const follower = await server.createMember();
    await follower.put(`/users/${admin.id}/follow`);
    await admin.send(threadId, 'Earlier');
    await admin.post(`${path}/members`, { memberIds: [follower.id] });
    expect(await follower.get(path)).toMatchObject({ memberCount: 3, unreadCount: 0 });
  });

  it('does not let an admin add someone who has blocked them', async () => {
    const { admin, path } = await createGroup();
    const blocker = await server.createMember();
    await createDirectThread(admin, blocker);
    await blocker.put(`/users/${admin.id}/block`);
    await expect(admin.post(`${path}/members`, { memberIds: [blocker.id] })).rejects.toMatchObject({
      code: 'invitation_not_allowed',
    });
  });

  it.each([0, MIN_FOLLOWERS_FOR_NAME_SCAN])(
    'pages contacts by name at %i followers',
    async (followerCount) => {
      const member = await server.createMember();
      await server.context.db.update(users).set({ followerCount }).where(eq(users.id, member.id));
      const zaur = await server.createMember({ displayName: 'Zaur' });
      const anar = await server.createMember({ displayName: 'Anar' });
      await createDirectThread(member, zaur);
      await anar.put(`/users/${member.id}/follow`);
      const { items, nextCursor } = await member.get('/chat-contacts?limit=1');
      expect(items).toMatchObject([{ id: anar.id }]);
      expect(await listItemIds(member, `/chat-contacts?cursor=${nextCursor}`)).toEqual([zaur.id]);
    },
  );

  it('gives a removed member nothing further', async () => {
    const { admin, member, threadId, path } = await createGroup();
    await admin.delete(`${path}/members/${member.id}`);
    await admin.socket.emitWithAck('typing', { threadId });
    await admin.send(threadId, 'Secret');
    expect(await member.listEvents('typing')).toEqual([]);
    expect(await member.listEvents('message:new')).toEqual([]);
    await expect(listMessages(member, threadId)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses a message that races with the removal of its sender', async () => {
    const { member, threadId } = await createGroup();
    const { outcome } = await runInTransaction(server.context, async (transaction) => {
      await deleteMember(transaction, threadId, member.id);
      const outcome = member.send(threadId, 'Late').catch((error) => error);
      await member.listEvents('message:new');
      return { outcome };
    });
    expect(await outcome).toMatchObject({ code: 'not_thread_member' });
  });

  it('promotes a member when the last admin leaves', async () => {
    const { admin, member, path } = await createGroup();
    await admin.delete(`${path}/members/${admin.id}`);
    expect(await member.get(path)).toMatchObject({ isAdmin: true, memberIds: [member.id] });
  });

  it('refuses to demote the last admin', async () => {
    const { admin, path } = await createGroup();
    await expect(
      admin.patch(`${path}/members/${admin.id}`, { role: 'member' }),
    ).rejects.toMatchObject({ code: 'last_chat_admin' });
  });
});

describe('a city thread', () => {
  it('starts muted', async () => {
    const { member, path } = await createCityChat('Berlin');
    expect(await member.get(path)).toMatchObject({ kind: 'city', isMuted: true });
  });

  it('writes no member row for a message', async () => {
    const { member, threadId } = await createCityChat('Paris');
    const listRowVersions = async () =>
      (await server.context.pool.query('select ctid from thread_members order by ctid')).rows;
    const initialVersions = await listRowVersions();
    await member.send(threadId, 'Salam');
    expect(await listRowVersions()).toEqual(initialVersions);
  });

  it('reveals no member who has not written', async () => {
    const { admin, member, threadId, path } = await createCityChat('London');
    await admin.send(threadId, 'Salam');
    await member.socket.emitWithAck('message:read', { threadId });
    await member.socket.emitWithAck('typing', { threadId });
    const observations = [
      await admin.get(path),
      await listMessages(admin, threadId),
      (await admin.request('GET', `${path}/members`)).body,
      ...(await Promise.all(['message:read', 'typing', 'presence'].map(admin.listEvents))),
    ];
    expect(JSON.stringify(observations)).not.toContain(member.id);
  });

  it("lets the group's admin, but no other member, delete someone's message", async () => {
    const { admin, member, threadId } = await createCityChat('Moscow');
    const adminMessage = await admin.send(threadId, 'Rules');
    const memberMessage = await member.send(threadId, 'Spam');
    await expect(member.delete(`/messages/${adminMessage.id}`)).rejects.toMatchObject({
      status: 403,
    });
    await admin.delete(`/messages/${memberMessage.id}`);
    expect(await listMessages(member, threadId)).toMatchObject([{ body: 'Rules' }, { body: '' }]);
  });

  it('hides the messages of two members with a block from each other', async () => {
    const { admin, member, threadId, path } = await createCityChat('Istanbul');
    await member.put(`/users/${admin.id}/block`);
    await member.send(threadId, 'A');
    await admin.send(threadId, 'B');
    expect(await member.listEvents('message:new')).toEqual([]);
    expect(await member.get(path)).toMatchObject({ unreadCount: 0, lastMessage: { body: 'A' } });
    expect(await listMessages(admin, threadId)).toMatchObject([
      { seq: 1, body: '', senderId: null },
      { body: 'B' },
    ]);
  });

  it("limits a sender's messages per minute", async () => {
    const { member, threadId } = await createCityChat('Baku');
    for (let count = 0; count < MAX_CITY_MESSAGES_PER_MINUTE; count++)
      await member.send(threadId, 'A');
    await expect(member.send(threadId, 'B')).rejects.toMatchObject({ code: 'rate_limited' });
    server.clock.advance(MINUTE_MS);
    expect(await member.send(threadId, 'B')).toMatchObject({ body: 'B' });
  });
});
