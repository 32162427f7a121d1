import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../../test/api-client';
import {
  connectDevice,
  connectNewMember,
  createChatPair,
  createChatRequest,
  listMessages,
} from '../../../test/chats';
import type { TestMember } from '../../../test/members';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { startApi } from '../../api';
import { presences } from './chats.tables';
import { PRESENCE_TIMEOUT_MS } from './presence.tracker';

const server = useTestServer({ settings: { SOCKET_ADAPTER: 'postgres' } });
let secondApi: Awaited<ReturnType<typeof startApi>>;

beforeAll(async () => {
  secondApi = await startApi({ ...server.context, config: { ...server.context.config, PORT: 0 } });
});
afterAll(() => secondApi.close());

function connectToSecondApi(member: TestMember) {
  const { connect } = createApiClient(secondApi.app.listeningOrigin, member.token);
  return connectDevice({ ...member, connect });
}

/** Waits until `processCount` API processes have stored that they hold the member's sockets. */
function waitUntilOnline(member: TestMember, processCount = 1) {
  return vi.waitUntil(async () => {
    const rows = await server.context.db
      .select()
      .from(presences)
      .where(eq(presences.userId, member.id));
    return rows.filter(({ isOnline }) => isOnline).length === processCount;
  }, 30_000);
}

async function createOnlinePair() {
  const { sender: watcher, recipient: partner, threadId } = await createChatPair(server);
  await Promise.all([waitUntilOnline(watcher), waitUntilOnline(partner)]);
  const getPresence = async () => (await watcher.get(`/threads/${threadId}`)).presence;
  const waitForPresence = (isOnline: boolean) =>
    waitForEvent(watcher.socket, 'presence', (event) => event.isOnline === isOnline);
  return { watcher, partner, getPresence, waitForPresence };
}

describe('two API processes', () => {
  it('deliver a message from one to the other', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const delivery = waitForEvent((await connectToSecondApi(recipient)).socket, 'message:new');
    expect(await sender.send(threadId, 'ə'.repeat(4096))).toEqual(await delivery);
  });

  it('keep one gapless order when both receive the same messages', async () => {
    const { sender, recipient, threadId } = await createChatPair(server);
    const devices = [
      sender,
      recipient,
      await connectToSecondApi(sender),
      await connectToSecondApi(recipient),
    ];
    const clientIds = Array.from({ length: 25 }, (_, index) => String(index));
    await Promise.all(
      devices.flatMap((device) =>
        clientIds.map((clientId) => device.send(threadId, 'A', { clientId })),
      ),
    );

    const messages = await listMessages(sender, threadId);
    const ownMessages = messages.filter(({ senderId }) => senderId === sender.id);
    expect([messages.length, messages.at(-1).seq]).toEqual([50, 50]);
    expect(ownMessages.map(({ clientId }) => clientId)).toEqual(clientIds);
  });
});

describe('presence', () => {
  it('tells a partner when a member leaves and returns on another process', async () => {
    const { partner, waitForPresence } = await createOnlinePair();
    partner.socket.close();
    await waitForPresence(false);
    const arrival = waitForPresence(true);
    await connectToSecondApi(partner);
    expect(await arrival).toMatchObject({ userId: partner.id });
  });

  it('stays online while another process holds a device', async () => {
    const { partner, getPresence } = await createOnlinePair();
    await connectToSecondApi(partner);
    await waitUntilOnline(partner, 2);
    partner.socket.close();
    await waitUntilOnline(partner, 1);
    expect(await getPresence()).toMatchObject({ isOnline: true });
  });

  it('expires when its process stops sending heartbeats', async () => {
    const { getPresence } = await createOnlinePair();
    server.clock.advance(PRESENCE_TIMEOUT_MS + 1);
    await server.runScheduledJob('chats_expire_presences');
    expect(await getPresence()).toMatchObject({ isOnline: false });
  });

  it('is hidden by showsPresence', async () => {
    const { partner, getPresence, waitForPresence } = await createOnlinePair();
    const update = waitForPresence(false);
    await partner.patch('/me', { showsPresence: false });
    expect(await update).toMatchObject({ lastSeenAt: null });
    expect(await getPresence()).toBeNull();
  });

  it('is hidden by a block', async () => {
    const { watcher, partner, getPresence } = await createOnlinePair();
    await partner.put(`/users/${watcher.id}/block`);
    expect(await getPresence()).toBeNull();
  });

  it('is hidden from the sender of a request', async () => {
    const { watcher, partner, waitForPresence } = await createOnlinePair();
    const stranger = await connectNewMember(server);
    await waitUntilOnline(stranger);
    expect(await createChatRequest(watcher, stranger)).toMatchObject({ presence: null });

    const firstDeparture = waitForPresence(false);
    stranger.socket.close();
    await waitUntilOnline(stranger, 0);
    partner.socket.close();
    expect(await firstDeparture).toMatchObject({ userId: partner.id });
  });
});
