import { randomUUID } from 'node:crypto';
import {
  type CallLine,
  type CardType,
  type Message,
  messageNewEvent,
} from '@eloba/contract/messages';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { publishEvent } from '../../platform/realtime/publisher';
import { publishThreadUpdate } from './chats.membership';
import { storeMessage } from './messages.store';

// The payload limit of publishEvent.
const MAX_PUBLISHED_BYTES = 3900;

type AppendMessageInput = { threadId: string; senderId: string; clientId: string } & (
  { type: 'text' | CardType; body: string } | { type: 'call'; call: CallLine }
);

/**
 * Adds a message on a member's behalf and delivers it on commit. It has the access checks and the
 * `clientId` deduplication of `message:send`, and sends no push.
 */
export function appendMessage(context: ServerContext, input: AppendMessageInput): Promise<Message> {
  const { threadId, senderId, clientId, type } = input;
  const content =
    input.type === 'call'
      ? { body: '', details: { call: input.call } }
      : { body: input.body, details: null };
  const draft = { id: randomUUID(), threadId, senderId, clientId, type, replyToSeq: null };

  return runInTransaction(context, async (transaction) => {
    const { message, audienceIds } = await storeMessage(transaction, { ...draft, ...content });
    if (Buffer.byteLength(JSON.stringify(message)) <= MAX_PUBLISHED_BYTES) {
      await publishEvent(transaction, audienceIds, messageNewEvent, message);
    } else {
      await publishThreadUpdate(transaction, threadId, audienceIds);
    }
    return message;
  });
}
