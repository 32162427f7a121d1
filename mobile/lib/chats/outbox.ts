import type { SendMessageInput } from '@eloba/contract/messages';
import type { LocalFile } from '../upload/file-store';
import { createTaskQueue } from '../task-queue';

export const RETRY_DELAY_MS = 3000;

export interface OutboxEntry extends Pick<SendMessageInput, keyof SendMessageInput> {
  /** The photo or recording whose media key becomes `body`. */
  file?: LocalFile;
  durationSec?: number;
  queuedAt: string;
  /** The error code of a refusal. A refused entry waits for its author and blocks no other. */
  refusalCode?: string;
}

interface OutboxOptions {
  readEntries(): Promise<OutboxEntry[]>;
  writeEntries(entries: OutboxEntry[]): Promise<void>;
  deliverEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void>;
  deleteFile(file: LocalFile): Promise<void>;
  /** Returns undefined for a failure that a retry can fix. */
  getRefusalCode(error: unknown): string | undefined;
  onChange(entries: OutboxEntry[]): void;
  reportError(error: unknown): void;
}

/** Stores each message before it is sent, then delivers each thread's messages one at a time. */
export function createOutbox(options: OutboxOptions) {
  const enqueueTask = createTaskQueue();
  const deliveriesByThread = new Map<string, { clientId: string; controller: AbortController }>();
  let entries: OutboxEntry[] | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let flushCount = 0;
  let isClosed = false;

  /** A change takes effect only once it is stored. */
  function changeEntries(change: (current: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    return enqueueTask(async () => {
      const nextEntries = change(entries ?? (await options.readEntries()));
      if (isClosed) return;
      await options.writeEntries(nextEntries);
      entries = nextEntries;
      if (!isClosed) options.onChange(entries);
    });
  }

  async function removeEntry({ clientId, file }: OutboxEntry): Promise<void> {
    await changeEntries((current) => current.filter((entry) => entry.clientId !== clientId));
    if (file) await options.deleteFile(file);
  }

  /** Returns false when `entry` must be retried. */
  async function attemptDelivery(entry: OutboxEntry, signal: AbortSignal): Promise<boolean> {
    try {
      await options.deliverEntry(entry, signal);
    } catch (error) {
      const refusalCode = signal.aborted ? undefined : options.getRefusalCode(error);
      if (!refusalCode) return false;
      await changeEntries((current) =>
        current.map((candidate) => (candidate === entry ? { ...entry, refusalCode } : candidate)),
      );
      return true;
    }
    await removeEntry(entry);
    return true;
  }

  async function startDelivery(entry: OutboxEntry): Promise<void> {
    const controller = new AbortController();
    const initialFlushCount = flushCount;
    deliveriesByThread.set(entry.threadId, { clientId: entry.clientId, controller });
    const isSettled = await attemptDelivery(entry, controller.signal).catch(options.reportError);
    deliveriesByThread.delete(entry.threadId);
    // A flush during the attempt, as after a reconnection, makes a retry worthwhile at once.
    if (isSettled || flushCount !== initialFlushCount) return startNextDeliveries();
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(startNextDeliveries, RETRY_DELAY_MS);
  }

  function startNextDeliveries(): void {
    if (isClosed) return;
    for (const entry of entries ?? []) {
      if (!entry.refusalCode && !deliveriesByThread.has(entry.threadId)) void startDelivery(entry);
    }
  }

  function flushEntries(): void {
    flushCount += 1;
    startNextDeliveries();
  }

  changeEntries((storedEntries) => storedEntries).then(flushEntries, options.reportError);

  return {
    flushEntries,

    /** Resolves once `entry` is stored. Adding a refused entry again retries it, from the back. */
    async addEntry(entry: OutboxEntry): Promise<void> {
      await changeEntries((current) => [
        ...current.filter(({ clientId }) => clientId !== entry.clientId),
        { ...entry, refusalCode: undefined },
      ]);
      flushEntries();
    },

    async discardEntry(entry: OutboxEntry): Promise<void> {
      const delivery = deliveriesByThread.get(entry.threadId);
      if (delivery?.clientId === entry.clientId) delivery.controller.abort();
      await removeEntry(entry);
      flushEntries();
    },

    close(): void {
      isClosed = true;
      clearTimeout(retryTimer);
      deliveriesByThread.forEach(({ controller }) => controller.abort());
    },
  };
}
