import type { Message } from '@eloba/contract/messages';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { lockThreads } from './chats.access';
import { type MessageRow, messages } from './chats.tables';
import { toMessage } from './messages.format';
import {
  getInsertMessagesQuery,
  MAX_CITY_MESSAGES_PER_MINUTE,
  type RefusalCode,
  type StatementResult,
} from './messages.statement';

const REFUSAL_MESSAGES: Record<RefusalCode, string> = {
  not_thread_member: 'The sender is not a member of threadId.',
  account_banned: 'The account is banned.',
  recipient_unavailable: 'The other account of the direct thread is deleted or banned.',
  blocked: 'A block exists between the two members.',
  invalid_request: 'replyToSeq is not a message of the thread.',
  rate_limited: `A city thread takes ${MAX_CITY_MESSAGES_PER_MINUTE} messages a minute per sender.`,
};

export type MessageDraft = Omit<MessageRow, 'seq' | 'sentAt' | 'deletionSeq'> & {
  senderId: string;
};

export interface StoredMessage {
  message: Message;
  /** Who receives `message:new`, the sender included. Empty when the draft was a retry. */
  audienceIds: string[];
}

export async function insertDrafts(
  context: ServerContext,
  drafts: MessageDraft[],
): Promise<StatementResult[]> {
  const rows = await getInsertMessagesQuery(context.db).execute({
    drafts: JSON.stringify(drafts),
    now: context.clock.now().toISOString(),
  });
  return requireRow(rows, 'Result').results;
}

/** Returns the message that an earlier attempt with the same `clientId` stored, if any. */
export async function findEarlierAttempts(
  context: ServerContext,
  { senderId, threadId, clientId }: MessageDraft,
): Promise<StoredMessage[]> {
  const rows = await context.db
    .select({ row: messages, sender: userSummaryColumns })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.senderId, senderId),
        eq(messages.threadId, threadId),
        eq(messages.clientId, clientId),
      ),
    );
  return rows.map(({ row, sender }) => ({
    message: toMessage(context, row, sender),
    audienceIds: [],
  }));
}

/** Converts the statement's result for `draft` to a message, or throws its refusal. */
export async function resolveResult(
  context: ServerContext,
  draft: MessageDraft,
  { outcome, seq, sentAtMs, displayName, avatarKey, recipientIds }: StatementResult,
): Promise<StoredMessage> {
  if (outcome === 'duplicate') {
    return requireRow(await findEarlierAttempts(context, draft), 'Message');
  }
  if (outcome === 'contended') throw new Error(`Thread ${draft.threadId} is not locked.`);
  if (outcome !== 'stored') throw new ApiError(outcome, REFUSAL_MESSAGES[outcome]);

  const row = { seq, sentAt: new Date(sentAtMs), deletionSeq: null, ...draft };
  return {
    message: toMessage(context, row, { id: draft.senderId, displayName, avatarKey }),
    audienceIds: [draft.senderId, ...recipientIds],
  };
}

/** Stores one message, waiting for any other writer of its thread. */
export async function storeMessage(
  transaction: ServerContext,
  draft: MessageDraft,
): Promise<StoredMessage> {
  await lockThreads(transaction, [draft.threadId]);
  const results = await insertDrafts(transaction, [draft]);
  return resolveResult(transaction, draft, requireRow(results, 'Result'));
}
