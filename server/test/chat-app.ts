import type { Socket } from 'socket.io-client';
import { createOutbox, type OutboxEntry } from '../../mobile/lib/chats/outbox';
import { createThreadHistory, type HistorySnapshot } from '../../mobile/lib/chats/thread-history';
import type { TestMember } from './members';

type NetworkFault = 'lostRequest' | 'lostAcknowledgement' | 'lostEvent';

/** What a phone keeps when its app is killed. */
export interface DeviceStorage {
  entries: OutboxEntry[];
  snapshot?: HistorySnapshot;
}

function assertConnected(socket: Socket | undefined): asserts socket is Socket {
  if (!socket?.connected) throw new Error('The device is offline.');
}

/** Runs the app's own outbox and history for one thread. Each of `faults` occurs once. */
export function launchChatApp(member: TestMember, threadId: string, storage: DeviceStorage) {
  const faults = new Set<NetworkFault>();
  let connection: Promise<Socket> | undefined;
  let isKilled = false;

  const history = createThreadHistory({
    readSnapshot: async () => storage.snapshot,
    async writeSnapshot(snapshot) {
      if (!isKilled) storage.snapshot = snapshot;
    },
    async fetchChanges({ after, cursor = '' }) {
      assertConnected(await connection);
      return member.get(`/threads/${threadId}/changes?after=${after}&cursor=${cursor}`);
    },
    fetchOlderMessages: async (before) =>
      (await member.get(`/threads/${threadId}/messages?before=${before}`)).items,
    onChange() {},
  });

  const outbox = createOutbox({
    readEntries: async () => storage.entries,
    writeEntries: async (entries) => void (storage.entries = entries),
    async deliverEntry(entry) {
      const socket = await connection;
      assertConnected(socket);
      injectTimeout('lostRequest');
      const { message } = await socket.emitWithAck('message:send', entry);
      injectTimeout('lostAcknowledgement');
      await history.receiveMessage(message);
    },
    async deleteFile() {},
    getRefusalCode: () => undefined,
    onChange() {},
    reportError(error) {
      throw error;
    },
  });

  // The next connection catches up again.
  function ignoreFailure() {}

  /** Like the app's socket, answers a missing acknowledgement with a new connection. */
  function injectTimeout(fault: NetworkFault): void {
    if (!faults.delete(fault)) return;
    void connect();
    throw new Error('The acknowledgement timed out.');
  }

  function disconnect(): void {
    void connection?.then((socket) => socket.close());
    connection = undefined;
  }

  async function connect(): Promise<void> {
    disconnect();
    if (isKilled) return;
    connection = member.connect();
    const socket = await connection;
    socket.on('message:new', (message) => {
      if (!faults.delete('lostEvent')) history.receiveMessage(message).catch(ignoreFailure);
    });
    socket.on('message:deleted', ({ seq }) => history.receiveDeletion(seq).catch(ignoreFailure));
    outbox.flushEntries();
    history.catchUp().catch(ignoreFailure);
  }

  return {
    faults,
    outbox,
    connect,
    disconnect,
    isOffline: () => connection === undefined,
    kill(): void {
      isKilled = true;
      outbox.close();
      disconnect();
    },
  };
}
