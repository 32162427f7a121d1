import { createMemoryFileStore } from '@/test/memory-file-store';
import { createRealtimeEmitter } from '@/test/realtime-emitter';
import { installTestServices } from '@/test/test-services';
import { installUploadServer } from '@/test/upload-server';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/http-client';
import { RETRY_DELAY_MS } from '@/lib/chats/outbox';
import { realtime } from '@/lib/realtime/realtime';
import { hasUnsentData } from '@/lib/storage/account-storage';
import { openReadCache } from '@/lib/storage/read-cache';
import { createAppStore } from '..';
import { selectMessages, selectOutbox } from '../slices/chats';
import { sessionStarted } from '../slices/session';
import { startChatSync } from './chat-events';
import { getChatSession, markThreadRead, queueMessage } from './chat-session';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const ACCOUNT = { id: 'aysel', mutedCategories: [] };
const THREAD_ID = 'thread';

let stopSync: (() => void) | undefined;

const settleTasks = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds);
const listBodies = (messages) => messages?.map(({ body }) => body);

function createFixture() {
  const server = { messages: [], deletedSeqs: [], readSeq: 0 };
  const storeMessage = (fields) => {
    const seq = server.messages.length + 1;
    server.messages.push({ id: `${seq}`, threadId: THREAD_ID, seq, type: 'text', ...fields });
    return server.messages[seq - 1];
  };
  const socket = createRealtimeEmitter((name, input) => {
    if (name === 'message:read') return Object.assign(server, { readSeq: input.seq });
    if (input.body === 'refused') return { error: { code: 'blocked' } };
    return { message: storeMessage({ ...input, senderId: ACCOUNT.id }) };
  });
  const files = createMemoryFileStore();
  const services = installTestServices({ files, connectRealtime: socket.connectRealtime });
  const http = installUploadServer({
    handleOtherRequest({ url, params }) {
      if (!url.endsWith('/changes')) return 'not_found';
      const messages = server.messages.slice(params.after);
      return {
        data: { messages, deletedSeqs: server.deletedSeqs, isReset: false, cursor: 'next' },
      };
    },
  });

  function launchApp() {
    stopSync?.();
    const { dispatch, getState } = createAppStore();
    openReadCache(ACCOUNT.id);
    dispatch(sessionStarted(ACCOUNT));
    realtime.open('token', {});
    stopSync = dispatch(startChatSync());
    return {
      dispatch,
      queueText: (body) => dispatch(queueMessage(THREAD_ID, { type: 'text', body })),
      getOutbox: () => selectOutbox(getState()),
      getHistory: () => listBodies(selectMessages(getState(), THREAD_ID)),
    };
  }

  async function sendFromPeer(body: string) {
    socket.emit('message:new', storeMessage({ body, senderId: 'rashad' }));
    await settleTasks();
  }

  async function connect() {
    socket.connect();
    await settleTasks();
  }

  return {
    app: launchApp(),
    server,
    socket,
    http,
    files,
    services,
    launchApp,
    sendFromPeer,
    connect,
  };
}

beforeEach(() => jest.useFakeTimers());

describe('receiving', () => {
  it('shows A, B, C after being offline for B', async () => {
    const { app, socket, connect, sendFromPeer } = createFixture();
    await connect();
    await sendFromPeer('A');
    socket.disconnect();
    await sendFromPeer('B');
    await connect();
    await sendFromPeer('C');
    expect(app.getHistory()).toEqual(['A', 'B', 'C']);
  });

  it('catches a visible thread up on a deletion when it reconnects', async () => {
    const { app, server, connect, sendFromPeer } = createFixture();
    app.dispatch(getChatSession()).visibleThreadIds.add(THREAD_ID);
    await connect();
    await sendFromPeer('A');
    server.deletedSeqs.push(1);
    await connect();
    expect(app.getHistory()).toEqual(['']);
  });

  it('keeps received messages for an offline restart', async () => {
    const { connect, sendFromPeer, launchApp } = createFixture();
    await connect();
    await sendFromPeer('A');
    const restartedApp = launchApp();
    restartedApp.dispatch(getChatSession()).getHistory(THREAD_ID);
    await settleTasks();
    expect(restartedApp.getHistory()).toEqual(['A']);
  });

  it('deletes its copy of a thread from which the member was removed', async () => {
    const { app, socket, http, connect, sendFromPeer } = createFixture();
    await connect();
    await sendFromPeer('A');
    http.getFault = () => 'not_thread_member';
    socket.emit('thread:updated', { threadId: THREAD_ID });
    await settleTasks();
    expect(app.getHistory()).toBeUndefined();
  });

  it('sends a read cursor that was set offline', async () => {
    const { app, server, connect } = createFixture();
    await app.dispatch(markThreadRead(THREAD_ID, 7));
    await connect();
    expect(server.readSeq).toBe(7);
  });
});

describe('sending', () => {
  it('delivers one copy of a message that was queued before the app was killed', async () => {
    const { app, server, connect, launchApp } = createFixture();
    await app.queueText('A');
    launchApp();
    await connect();
    expect(listBodies(server.messages)).toEqual(['A']);
    expect(await hasUnsentData(ACCOUNT.id)).toBe(false);
  });

  it('keeps 1, 2, 3 pending on a silently dead connection, then delivers them in order', async () => {
    const { app, server, socket } = createFixture();
    socket.failSilently();
    for (const body of ['1', '2', '3']) await app.queueText(body);
    await settleTasks();
    expect(listBodies(app.getOutbox())).toEqual(['1', '2', '3']);

    await settleTasks(REQUEST_TIMEOUT_MS + RETRY_DELAY_MS);
    expect(listBodies(server.messages)).toEqual(['1', '2', '3']);
    expect(app.getOutbox()).toEqual([]);
  });

  it('keeps a refused message with its reason, and sends the next one', async () => {
    const { app, connect } = createFixture();
    for (const body of ['refused', 'next']) await app.queueText(body);
    await connect();
    expect(app.getOutbox()).toMatchObject([{ body: 'refused', refusalCode: 'blocked' }]);
    expect(app.getHistory()).toEqual(['next']);
  });

  it('sends nothing that it could not store', async () => {
    const { app, server, services, connect } = createFixture();
    await connect();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await expect(app.queueText('A')).rejects.toThrow('Disk full');
    await settleTasks();
    expect(server.messages).toEqual([]);
  });

  it('uploads a photo ahead of the text behind it, then deletes the local file', async () => {
    const { app, http, files, connect } = createFixture();
    const file = files.writeFile('photo.jpg', new Uint8Array(10));
    await app.dispatch(queueMessage(THREAD_ID, { type: 'image', body: '', file }));
    await app.queueText('Caption');
    await connect();
    expect(app.getHistory()).toEqual([...http.uploads.keys(), 'Caption']);
    expect(files.hasFile(file.path)).toBe(false);
  });

  it('sends the next message when a stalled upload is discarded', async () => {
    const { app, server, http, files, connect } = createFixture();
    http.getFault = ({ method }) => (method === 'patch' ? 'stall' : undefined);
    const file = files.writeFile('photo.jpg', new Uint8Array(10));
    await app.dispatch(queueMessage(THREAD_ID, { type: 'image', body: '', file }));
    await app.queueText('Urgent');
    await connect();
    await app.dispatch(getChatSession()).outbox.discardEntry(app.getOutbox()[0]);
    await settleTasks(RETRY_DELAY_MS);
    expect(listBodies(server.messages)).toEqual(['Urgent']);
  });
});
