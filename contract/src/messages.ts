import { z } from 'zod';
import { CALL_MODES, CALL_OUTCOMES } from './calls';
import { clientIdSchema, idSchema, pageQuerySchema } from './common';
import { mediaKeySchema, visualMediaSchema } from './media';
import { userSummarySchema } from './people';
import type { ClientEvent, ServerEvent } from './socket-events';
import { createTextSchema } from './text';

export const MAX_MESSAGE_LENGTH = 4096;
export const messageTextSchema = createTextSchema({ min: 1, max: MAX_MESSAGE_LENGTH });

/** A card's `body` is the id of a record, which each reader fetches with their own access. */
const CARD_TYPES = ['post', 'listing', 'help'] as const;
export type CardType = (typeof CARD_TYPES)[number];

export const MESSAGE_TYPES = ['text', 'image', 'voice', 'call', ...CARD_TYPES] as const;

export const seqSchema = z.int32().min(0);

/** The sender of a call line is the caller. */
const callLineSchema = z.object({
  mode: z.enum(CALL_MODES),
  outcome: z.enum(CALL_OUTCOMES),
  durationSec: z.number(),
});
export type CallLine = z.infer<typeof callLineSchema>;

const voiceNoteSchema = z.object({
  url: z.string(),
  durationSec: z.number(),
  waveform: z.array(z.number()),
});
export type VoiceNote = z.infer<typeof voiceNoteSchema>;

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Counts from 1 in each thread, without gaps, in the order of `sentAt`. */
  seq: z.number(),
  senderId: z.string().nullable(),
  sender: userSummarySchema.nullable(),
  clientId: z.string(),
  type: z.enum(MESSAGE_TYPES),
  body: z.string(),
  sentAt: z.string(),
  readBy: z.array(z.string()),
  /** A deleted message, or one hidden from the reader, keeps only its position. */
  isDeleted: z.boolean().optional(),
  replyToSeq: z.number().optional(),
  image: visualMediaSchema.optional(),
  voice: voiceNoteSchema.optional(),
  call: callLineSchema.optional(),
});
export type Message = z.infer<typeof messageSchema>;

export function toDeletedMessage(
  message: Pick<Message, 'id' | 'threadId' | 'seq' | 'sentAt'>,
): Message {
  const { id, threadId, seq, sentAt } = message;
  const content = { senderId: null, sender: null, clientId: '', body: '', readBy: [] };
  return { id, threadId, seq, sentAt, type: 'text', isDeleted: true, ...content };
}

const envelopeSchema = z.object({
  clientId: clientIdSchema,
  threadId: idSchema,
  replyToSeq: seqSchema.min(1).optional(),
});

const sendMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({
    type: z.literal('text'),
    body: messageTextSchema,
  }),
  envelopeSchema.extend({ type: z.enum(['image', 'voice']), body: mediaKeySchema }),
  envelopeSchema.extend({ type: z.enum(CARD_TYPES), body: idSchema }),
]);
export type SendMessageInput = z.infer<typeof sendMessageSchema>;

export const sendMessageEvent: ClientEvent<typeof sendMessageSchema, { message: Message }> = {
  name: 'message:send',
  schema: sendMessageSchema,
};
export const messageNewEvent: ServerEvent<Message> = { name: 'message:new' };
export const messageDeletedEvent: ServerEvent<Pick<Message, 'id' | 'threadId' | 'seq'>> = {
  name: 'message:deleted',
};

const seqParameterSchema = z.coerce.number().pipe(seqSchema).optional();

/** With `after`, messages come oldest first; otherwise newest first. */
export const messageQuerySchema = pageQuerySchema.extend({
  after: seqParameterSchema,
  before: seqParameterSchema,
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

/** `after` is the last `seq` that the device holds, and `cursor` is from its previous catch-up. */
export const threadChangesQuerySchema = messageQuerySchema.pick({ after: true, cursor: true });
export type ThreadChangesQuery = z.infer<typeof threadChangesQuerySchema>;

export const threadChangesSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  deletedSeqs: z.array(z.number()),
  /** True when `messages` is the newest page and replaces the device's copy. */
  isReset: z.boolean(),
  cursor: z.string(),
});
export type ThreadChanges = z.infer<typeof threadChangesSchema>;
