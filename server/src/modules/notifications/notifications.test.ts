import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { connectNewMember } from '../../../test/chats';
import { listAllIds } from '../../../test/lists';
import { waitForBlockedQuery } from '../../../test/locks';
import { createMembers } from '../../../test/people';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { runInTransaction } from '../../platform/context';
import { setUserBanned } from '../people/people.account';
import { deleteAccount } from '../people/people.deletion';
import { NOTIFICATION_LIFETIME_MS } from './inbox.service';
import { sendNotification } from './notifications.service';
import { PUSH_BATCH_SIZE } from './push.service';

const server = useTestServer();

const CONTENT = {
  category: 'social',
  kind: 'test',
  path: '/search',
  texts: {
    az: { title: 'Salam', body: '' },
    en: { title: 'Hello', body: '' },
    ru: { title: 'Привет', body: '' },
  },
} as const;

const notifyMember = (member, fields = {}) =>
  sendNotification(server.context, { ...CONTENT, recipients: [member.id], ...fields });
const countUnread = async (member) => (await member.get('/notifications/unread')).unreadCount;

async function registerDevice(member, token: string = randomUUID()) {
  await member.put('/me/push-token', { token });
  return token;
}

async function listPushes(token) {
  await server.runQueuedJobs();
  return server.sentPushes.filter(({ tokens }) => tokens.includes(token));
}

describe('inbox', () => {
  it("delivers over the socket in the member's language", async () => {
    const member = await connectNewMember(server, { language: 'ru' });
    const received = waitForEvent(member.socket, 'notification:new');
    await notifyMember(member);
    expect(await received).toMatchObject({ title: 'Привет', path: '/search', isRead: false });
  });

  it('pages through every notification', async () => {
    const member = await server.createMember();
    await Promise.all([1, 2, 3].map(() => notifyMember(member)));
    expect(new Set(await listAllIds(member, '/notifications?limit=2')).size).toBe(3);
  });

  it('marks a notification as read for one recipient only', async () => {
    const [reader, other] = await createMembers(server, 2);
    await notifyMember(reader, { recipients: [reader.id, other.id] });
    const [id] = await listAllIds(reader, '/notifications');
    await reader.post('/notifications/read', { id });
    expect([await countUnread(reader), await countUnread(other)]).toEqual([0, 1]);
  });

  it.each([
    [{ path: '/money' }, 1],
    [{}, 0],
  ])('marks %j as read and leaves %i unread', async (selection, unreadCount) => {
    const member = await server.createMember();
    await notifyMember(member);
    await notifyMember(member, { path: '/money' });
    await member.post('/notifications/read', selection);
    expect(await countUnread(member)).toBe(unreadCount);
  });

  it.each([
    ['blocked', (member, actor) => member.put(`/users/${actor.id}/block`)],
    ['banned', (_member, actor) => setUserBanned(server.context, actor.id, true)],
    ['deleted', (_member, actor) => actor.delete('/me')],
  ])('removes the notifications of a %s actor', async (_name, removeActor) => {
    const [member, actor] = await createMembers(server, 2);
    await notifyMember(member, { actorId: actor.id });
    await removeActor(member, actor);
    expect(await listAllIds(member, '/notifications')).toEqual([]);
  });

  it('reaches the other recipients while one account is being deleted', async () => {
    const [leaving, remaining] = await createMembers(server, 2);
    let sending;
    await runInTransaction(server.context, async (transaction) => {
      await deleteAccount(transaction, leaving.id);
      sending = notifyMember(remaining, { recipients: [leaving.id, remaining.id] });
      await waitForBlockedQuery(server.context);
    });
    await sending;
    expect(await countUnread(remaining)).toBe(1);
  });

  it('removes a notification after 90 days', async () => {
    const member = await server.createMember();
    await notifyMember(member);
    server.clock.advance(NOTIFICATION_LIFETIME_MS + 1);
    await server.runScheduledJob('notifications_delete_expired');
    expect(await listAllIds(member, '/notifications')).toEqual([]);
  });
});

describe('push', () => {
  it("reaches a registered device in the member's language", async () => {
    const member = await server.createMember({ language: 'az' });
    const token = await registerDevice(member);
    await notifyMember(member);
    expect(await listPushes(token)).toMatchObject([{ title: 'Salam', path: '/search' }]);
  });

  it('stores a muted category without a push', async () => {
    const member = await server.createMember();
    const token = await registerDevice(member);
    await member.patch('/me', { mutedCategories: ['social'] });
    await notifyMember(member);
    expect(await listPushes(token)).toEqual([]);
    expect(await countUnread(member)).toBe(1);
  });

  it('drops a queued push when the device signs out', async () => {
    const member = await server.createMember();
    const token = await registerDevice(member);
    await notifyMember(member);
    await member.delete('/auth/session');
    expect(await listPushes(token)).toEqual([]);
  });

  it("stops the first account's pushes when a second registers the device", async () => {
    const [first, second] = await createMembers(server, 2);
    const token = await registerDevice(second, await registerDevice(first));
    await notifyMember(first);
    expect(await listPushes(token)).toEqual([]);
  });

  it('moves the token to a new home city', async () => {
    const member = await server.createMember();
    const token = await registerDevice(member);
    const city = await server.findCity('London');
    await member.patch('/me', { homeCityId: city.id });
    const { rows } = await server.context.db.execute(
      sql`select city_id from push_tokens where token = ${token}`,
    );
    expect(rows).toEqual([{ city_id: city.id }]);
  });

  it('reaches 10,000 devices in batches', { timeout: 120_000 }, async () => {
    await server.context.db.execute(sql`
      with member as (
        insert into users (auth_subject, created_at)
        select 'bulk-' || number, now() from generate_series(1, 10000) as number returning id),
      session as (
        insert into sessions (user_id, token_hash, created_at)
        select id, id, now() from member returning id, user_id)
      insert into push_tokens (session_id, user_id, token) select id, user_id, id from session`);
    await server.context.db.execute(sql`analyze users, push_tokens`);
    const recipients = sql`select id from users where auth_subject like 'bulk-%'`;
    await sendNotification(server.context, { ...CONTENT, recipients, path: '/help' });
    await server.runQueuedJobs();

    const batches = server.sentPushes.filter(({ path }) => path === '/help');
    expect(batches).toHaveLength(10_000 / PUSH_BATCH_SIZE);
    expect(new Set(batches.flatMap(({ tokens }) => tokens)).size).toBe(10_000);
  });
});
