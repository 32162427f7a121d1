import {
  type Message,
  type ThreadChanges,
  type ThreadChangesQuery,
  toDeletedMessage,
} from '@eloba/contract/messages';
import { coalesceTask, createTaskQueue } from '../task-queue';

const RETAINED_MESSAGE_COUNT = 100;

/** `messages` have consecutive `seq` values, oldest first. */
export interface HistorySnapshot {
  messages: Message[];
  cursor: string;
}

interface HistoryOptions {
  readSnapshot(): Promise<HistorySnapshot | undefined>;
  writeSnapshot(snapshot: HistorySnapshot | undefined): Promise<void>;
  /** Resolves with null when the account is not a member of the thread. */
  fetchChanges(query: ThreadChangesQuery): Promise<ThreadChanges | null>;
  /** Resolves with the messages just before `beforeSeq`, newest first. */
  fetchOlderMessages(beforeSeq: number): Promise<Message[]>;
  onChange(messages: Message[] | undefined): void;
}

export function getLastSeq(messages: Message[] | undefined): number {
  return messages?.at(-1)?.seq ?? 0;
}

function markDeleted(messages: Message[], deletedSeqs: number[]): Message[] {
  return messages.map((message) =>
    deletedSeqs.includes(message.seq) ? toDeletedMessage(message) : message,
  );
}

/** Applies the changes after `afterSeq`, and keeps what arrived live while they were fetched. */
function mergeChanges(messages: Message[], afterSeq: number, changes: ThreadChanges): Message[] {
  const olderMessages = changes.isReset ? [] : messages.filter(({ seq }) => seq <= afterSeq);
  const merged = [...markDeleted(olderMessages, changes.deletedSeqs), ...changes.messages];
  const mergedSeq = getLastSeq(merged);
  if (mergedSeq < afterSeq) return merged;
  return [...merged, ...messages.filter(({ seq }) => seq > mergedSeq)];
}

/** The device's gapless copy of the newest part of one thread. */
export function createThreadHistory(options: HistoryOptions) {
  const enqueueTask = createTaskQueue();
  let snapshot: HistorySnapshot | undefined;
  let retainCount = 0;

  const restoration = enqueueTask(async () => {
    // An unreadable copy is fetched again.
    snapshot = await options.readSnapshot().catch(() => undefined);
    options.onChange(snapshot?.messages);
  });

  const getRetainedSnapshot = () =>
    snapshot && { ...snapshot, messages: snapshot.messages.slice(-RETAINED_MESSAGE_COUNT) };
  const saveSnapshot = coalesceTask(() => options.writeSnapshot(getRetainedSnapshot()));

  function setSnapshot(nextSnapshot: HistorySnapshot | undefined): void {
    snapshot = nextSnapshot;
    options.onChange(snapshot?.messages);
    void saveSnapshot();
  }

  function changeMessages(change: (messages: Message[]) => Message[]): void {
    if (snapshot) setSnapshot({ ...snapshot, messages: change(snapshot.messages) });
  }

  const catchUp = coalesceTask(async () => {
    const after = getLastSeq(snapshot?.messages);
    const changes = await options.fetchChanges({ after, cursor: snapshot?.cursor });
    if (!changes) return setSnapshot(undefined);
    const messages = mergeChanges(snapshot?.messages ?? [], after, changes);
    setSnapshot({ messages, cursor: changes.cursor });
  }, enqueueTask);

  const trimMessages = coalesceTask(async () => {
    const isOversized = snapshot && snapshot.messages.length > RETAINED_MESSAGE_COUNT;
    if (isOversized && retainCount === 0) setSnapshot(getRetainedSnapshot());
  }, enqueueTask);

  return {
    catchUp,

    /** Resolves once the history includes `message`, and every message before it. */
    async receiveMessage(message: Message): Promise<void> {
      await restoration;
      const nextSeq = getLastSeq(snapshot?.messages) + 1;
      if (!snapshot || message.seq > nextSeq) return catchUp();
      if (message.seq === nextSeq) changeMessages((messages) => [...messages, message]);
      void trimMessages();
    },

    receiveDeletion(seq: number): Promise<void> {
      changeMessages((messages) => markDeleted(messages, [seq]));
      // A response that is in flight can still hold the message.
      return catchUp();
    },

    loadOlderMessages: coalesceTask(async () => {
      const firstSeq = snapshot?.messages[0]?.seq ?? 1;
      if (firstSeq === 1) return;
      const newestFirst = await options.fetchOlderMessages(firstSeq);
      changeMessages((messages) => [...newestFirst.reverse(), ...messages]);
    }, enqueueTask),

    /** Keeps older pages in memory until the returned function is called. */
    retainPages(): () => void {
      retainCount += 1;
      return () => {
        retainCount -= 1;
        void trimMessages();
      };
    },
  };
}

export type ThreadHistory = ReturnType<typeof createThreadHistory>;
