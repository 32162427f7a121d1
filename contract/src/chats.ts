import { z } from 'zod';
import { clientIdSchema, idSchema, localizedNamesSchema } from './common';
import { mediaKeySchema } from './media';
import { messageSchema, seqSchema } from './messages';
import { userSummarySchema } from './people';
import type { ClientEvent, ServerEvent } from './socket-events';
import { createTextSchema } from './text';

export const MAX_GROUP_CHAT_MEMBERS = 200;

/** A `city` thread has the id of its city group. */
export const THREAD_KINDS = ['direct', 'group', 'city'] as const;
export const THREAD_ROLES = ['member', 'admin'] as const;

const presenceSchema = z.object({ isOnline: z.boolean(), lastSeenAt: z.string().nullable() });
export type Presence = z.infer<typeof presenceSchema>;

/** A thread as one of its members sees it. */
export const threadSchema = z.object({
  id: z.string(),
  kind: z.enum(THREAD_KINDS),
  /** Empty for a city thread, whose members can hide. */
  memberIds: z.array(z.string()),
  memberCount: z.number(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  cityNames: localizedNamesSchema.nullable(),
  /** The other member of a direct thread; null when that account is deleted or banned. */
  peer: userSummarySchema.nullable(),
  presence: presenceSchema.nullable(),
  /** The viewer's side of a direct thread that its recipient has not accepted yet. */
  request: z.enum(['sent', 'received']).nullable(),
  /** A block exists between the members of a direct thread; `isBlocker` if the viewer made one. */
  isBlocked: z.boolean(),
  isBlocker: z.boolean(),
  isAdmin: z.boolean(),
  isMuted: z.boolean(),
  lastSeq: z.number(),
  readSeq: z.number(),
  /** The highest `seq` that another member is known to have read. */
  othersReadSeq: z.number(),
  unreadCount: z.number(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: z.string(),
});
export type Thread = z.infer<typeof threadSchema>;

export function canSendTo({ kind, peer, isBlocked }: Thread): boolean {
  return kind !== 'direct' || (peer !== null && !isBlocked);
}

export const threadMemberSchema = userSummarySchema.extend({ role: z.enum(THREAD_ROLES) });
export type ThreadMember = z.infer<typeof threadMemberSchema>;

export const threadNameSchema = createTextSchema({ min: 1, max: 60 });

export const addThreadMembersSchema = z.object({
  memberIds: z.array(idSchema).min(1).max(MAX_GROUP_CHAT_MEMBERS),
});

export const createThreadSchema = addThreadMembersSchema.extend({
  kind: z.enum(['direct', 'group']),
  name: threadNameSchema.optional(),
  photoKey: mediaKeySchema.nullish(),
  clientId: clientIdSchema.optional(),
});
export type CreateThreadInput = z.infer<typeof createThreadSchema>;

export const updateThreadSchema = createThreadSchema.pick({ name: true, photoKey: true });
export type UpdateThreadInput = z.infer<typeof updateThreadSchema>;

export const threadMemberParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const updateThreadMemberSchema = threadMemberSchema.pick({ role: true });

/** The thread's details, members or history changed, or the receiver is no longer a member. */
export const threadUpdatedEvent: ServerEvent<{ threadId: string }> = { name: 'thread:updated' };

/** Without `seq`, the whole thread is marked as read. */
const markReadSchema = z.object({ threadId: idSchema, seq: seqSchema.optional() });
export type MarkReadInput = z.infer<typeof markReadSchema>;
export const markReadEvent: ClientEvent<typeof markReadSchema, object> = {
  name: 'message:read',
  schema: markReadSchema,
};
export interface ReadReceipt {
  threadId: string;
  userId: string;
  seq: number;
}
export const messageReadEvent: ServerEvent<ReadReceipt> = { name: 'message:read' };

const sendTypingSchema = z.object({ threadId: idSchema });
export const sendTypingEvent: ClientEvent<typeof sendTypingSchema, object> = {
  name: 'typing',
  schema: sendTypingSchema,
};
export interface Typist {
  threadId: string;
  userId: string;
  displayName: string;
}
export const typingEvent: ServerEvent<Typist> = { name: 'typing' };

export const presenceEvent: ServerEvent<Presence & { userId: string }> = { name: 'presence' };
