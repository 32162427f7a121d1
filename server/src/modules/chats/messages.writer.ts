import { randomUUID } from 'node:crypto';
import type { SendMessageInput } from '@eloba/contract/messages';
import { createBatcher } from '../../platform/batcher';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { attachReadyMedia } from '../media/media.service';
import { pickVisualFields } from '../media/media.urls';
import { lockThreads } from './chats.access';
import type { MessageDetails } from './chats.tables';
import { createSenderQueue } from './messages.sender-queue';
import {
  findEarlierAttempts,
  insertDrafts,
  type MessageDraft,
  resolveResult,
  type StoredMessage,
  storeMessage,
} from './messages.store';

// Small batches let PostgreSQL store one while this process delivers the previous one.
const MAX_BATCH_SIZE = 25;

/** Keeps two batches in flight. They never share a thread, so neither finds the other's locks. */
function createBatchInserter(context: ServerContext) {
  const insertBatch = (drafts: MessageDraft[]) => insertDrafts(context, drafts);
  const insertInEvenThread = createBatcher(MAX_BATCH_SIZE, insertBatch);
  const insertInOddThread = createBatcher(MAX_BATCH_SIZE, insertBatch);

  return function insertInBatch(draft: MessageDraft) {
    const isEvenThreadId = parseInt(draft.threadId.slice(-1), 16) % 2 === 0;
    return isEvenThreadId ? insertInEvenThread(draft) : insertInOddThread(draft);
  };
}

async function attachMessageMedia(
  transaction: ServerContext,
  { id, senderId, type, body }: MessageDraft,
): Promise<MessageDetails> {
  const kind = type === 'image' ? 'image' : 'audio';
  const rows = await attachReadyMedia(transaction, senderId, [body], { type: 'message', id }, kind);
  const row = requireRow(rows, 'Media');
  if (kind === 'image') return { image: pickVisualFields(row) };
  return { voice: { durationSec: row.durationSec ?? 0, waveform: row.waveform ?? [] } };
}

function storeMediaMessage(context: ServerContext, draft: MessageDraft): Promise<StoredMessage> {
  return runInTransaction(context, async (transaction) => {
    await lockThreads(transaction, [draft.threadId]);
    // A retry must not fail because its first attempt has already attached the file.
    const [earlierAttempt] = await findEarlierAttempts(transaction, draft);
    if (earlierAttempt) return earlierAttempt;
    const details = await attachMessageMedia(transaction, draft);
    return storeMessage(transaction, { ...draft, details });
  });
}

/** Returns the write path of `message:send`. Its promise resolves after the commit. */
export function createMessageWriter(context: ServerContext) {
  const enqueueTask = createSenderQueue();
  const insertInBatch = createBatchInserter(context);

  async function storeDraft(draft: MessageDraft): Promise<StoredMessage> {
    if (draft.type === 'image' || draft.type === 'voice') return storeMediaMessage(context, draft);
    const result = await insertInBatch(draft);
    if (result.outcome !== 'contended') return resolveResult(context, draft, result);
    // A batch never waits for a lock, so one busy thread cannot delay the others.
    return runInTransaction(context, (transaction) => storeMessage(transaction, draft));
  }

  return function writeMessage(senderId: string, input: SendMessageInput) {
    const { threadId, clientId, type, body, replyToSeq = null } = input;
    const id = randomUUID();
    const draft = { id, threadId, senderId, clientId, type, body, replyToSeq, details: null };
    return enqueueTask(senderId, () => storeDraft(draft));
  };
}
