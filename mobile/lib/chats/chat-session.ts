import type { Page } from '@eloba/contract/common';
import { type Message, sendMessageEvent, type ThreadChanges } from '@eloba/contract/messages';
import { CodedError, isRetryableError, toAppError } from '../api/app-error';
import { httpClient } from '../api/http-client';
import { realtime } from '../realtime/realtime';
import { getServices } from '../services';
import { buildUnsentKey } from '../storage/account-storage';
import { getReadCache } from '../storage/read-cache';
import {
  deleteRecord,
  readRecord,
  type StorageRecord,
  writeRecord,
} from '../storage/versioned-storage';
import { deleteLocalFile } from '../upload/local-files';
import { uploadAndProcessFile } from '../upload/upload-and-process';
import { createOutbox, type OutboxEntry } from './outbox';
import { createThreadHistory, type ThreadHistory } from './thread-history';

const OLDER_PAGE_SIZE = 100;

interface ChatSessionListeners {
  onOutboxChange(entries: OutboxEntry[]): void;
  onHistoryChange(threadId: string, messages: Message[] | undefined): void;
  onMessageSent(message: Message): void;
}

/** Connects one account's outbox and thread histories to the device's storage and the server. */
export function createChatSession(accountId: string, listeners: ChatSessionListeners) {
  const cache = getReadCache();
  const outboxRecord: StorageRecord<OutboxEntry[]> = { key: buildUnsentKey(accountId, 'outbox') };
  const histories = new Map<string, ThreadHistory>();
  let isClosed = false;

  function createHistory(threadId: string): ThreadHistory {
    const path = `/threads/${threadId}`;
    return createThreadHistory({
      readSnapshot: async () => cache?.read(`messages/${threadId}`),
      writeSnapshot: async (snapshot) => cache?.write(`messages/${threadId}`, snapshot),
      async fetchChanges(params) {
        try {
          return (await httpClient.get<ThreadChanges>(`${path}/changes`, { params })).data;
        } catch (error) {
          if (toAppError(error).code === 'not_thread_member') return null;
          throw error;
        }
      },
      async fetchOlderMessages(before) {
        const params = { before, limit: OLDER_PAGE_SIZE };
        return (await httpClient.get<Page<Message>>(`${path}/messages`, { params })).data.items;
      },
      onChange(messages) {
        if (!isClosed) listeners.onHistoryChange(threadId, messages);
      },
    });
  }

  function getHistory(threadId: string): ThreadHistory {
    const history = histories.get(threadId) ?? createHistory(threadId);
    histories.set(threadId, history);
    return history;
  }

  async function deliverEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    if (!realtime.isConnected()) throw new CodedError('network_error');
    const { clientId, threadId, type, replyToSeq, file } = entry;
    const body = file ? await uploadAndProcessFile(file, { signal }) : entry.body;
    if (signal.aborted) return;
    const input = { clientId, threadId, type, body, replyToSeq };
    const { message } = await realtime.send(sendMessageEvent, input);
    if (!isClosed) listeners.onMessageSent(message);
    // The entry stays on screen until the history can show the stored message in its place.
    await getHistory(threadId).receiveMessage(message);
  }

  const outbox = createOutbox({
    readEntries: async () => (await readRecord(outboxRecord)) ?? [],
    writeEntries: (entries) =>
      entries.length > 0 ? writeRecord(outboxRecord, entries) : deleteRecord(outboxRecord),
    deliverEntry,
    deleteFile: deleteLocalFile,
    getRefusalCode: (error) => (isRetryableError(error) ? undefined : toAppError(error).code),
    onChange: listeners.onOutboxChange,
    reportError: getServices().reportError,
  });

  return {
    accountId,
    outbox,
    getHistory,
    /** The threads that the member is looking at. */
    visibleThreadIds: new Set<string>(),
    /** Read cursors, by thread id, that the server has not acknowledged yet. */
    unsentReadSeqs: new Map<string, number>(),
    close(): void {
      isClosed = true;
      outbox.close();
    },
  };
}

export type ChatSession = ReturnType<typeof createChatSession>;
