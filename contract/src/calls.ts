import { z } from 'zod';
import { clientIdSchema, idSchema } from './common';
import { SECOND_MS } from './durations';
import type { UserSummary } from './people';
import type { ClientEvent, ServerEvent } from './socket-events';

export const MAX_CALL_PARTICIPANTS = 4;
export const RING_TIMEOUT_MS = 45 * SECOND_MS;

export const CALL_MODES = ['voice', 'video'] as const;
export type CallMode = (typeof CALL_MODES)[number];

export const CALL_OUTCOMES = ['completed', 'missed', 'declined', 'busy', 'failed'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export interface CallParticipant {
  user: UserSummary;
  /** Identifies the device that joined. It changes when the member joins again. */
  clientId: string;
  isMuted: boolean;
  isCameraOn: boolean;
}

export interface Call {
  id: string;
  threadId: string;
  meetingId: string;
  mode: CallMode;
  startedAt: string;
  endedAt: string | null;
  outcome: CallOutcome | null;
  /** True while the member who receives this is rung and has not joined. */
  isRinging: boolean;
  /** The name of the group chat, or null in a direct chat. */
  groupName: string | null;
  /** In the order of joining. Each participant sends the offers to those after it. */
  participants: CallParticipant[];
}

export interface IceConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface CallAdmission {
  call: Call;
  iceConfiguration: IceConfiguration;
}

const deviceSchema = z.object({
  clientId: clientIdSchema,
  isMuted: z.boolean().default(false),
  isCameraOn: z.boolean().default(false),
});
export type CallDeviceInput = z.infer<typeof deviceSchema>;

const startSchema = deviceSchema.extend({ threadId: idSchema, mode: z.enum(CALL_MODES) });
export type StartCallInput = z.infer<typeof startSchema>;

/** Rings the thread's members, or joins the thread's call when there is one. */
export const callStartEvent: ClientEvent<typeof startSchema, CallAdmission> = {
  name: 'call:start',
  schema: startSchema,
};

const acceptSchema = deviceSchema.extend({ meetingId: idSchema });
export type AcceptCallInput = z.infer<typeof acceptSchema>;

export const callAcceptEvent: ClientEvent<typeof acceptSchema, CallAdmission> = {
  name: 'call:accept',
  schema: acceptSchema,
};

const syncSchema = acceptSchema.partial({ clientId: true, meetingId: true });
export type SyncCallInput = z.infer<typeof syncSchema>;

/**
 * Returns the call that the member is in or is rung for, or else the ended call of `meetingId`.
 * A participant's device also reports its media state with it, and enters the meeting's room again
 * after a reconnection.
 */
export const callSyncEvent: ClientEvent<typeof syncSchema, { call: Call | null }> = {
  name: 'call:sync',
  schema: syncSchema,
};

const endSchema = z.object({
  meetingId: idSchema,
  /** When set, a call that another device of the member joined is left alone. */
  clientId: clientIdSchema.optional(),
  hasFailed: z.boolean().default(false),
});
export type EndCallInput = z.infer<typeof endSchema>;

/** Declines, cancels or leaves a call. */
export const callEndEvent: ClientEvent<typeof endSchema, object> = {
  name: 'call:end',
  schema: endSchema,
};

/** The member's call began ringing or has changed. `call:sync` returns it. */
export const callUpdatedEvent: ServerEvent<{ meetingId: string }> = { name: 'call:updated' };

export interface CallEnd {
  meetingId: string;
  outcome: CallOutcome;
}

/** The call is over for the member who receives this. */
export const callEndedEvent: ServerEvent<CallEnd> = { name: 'call:end' };

function createAsciiSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .regex(/^[ -~\r\n]*$/);
}

const signalSchema = z.object({
  meetingId: idSchema,
  /** Without it, the signal goes to every other participant. */
  toUserId: idSchema.optional(),
  /** Counts the offers of one peer connection, so that late signals can be told apart. */
  generation: z.number().int().min(0).max(1_000_000).default(0),
});
export type SignalInput = z.infer<typeof signalSchema>;

const descriptionSchema = signalSchema.extend({ sdp: createAsciiSchema(64_000) });
const candidateSchema = z.object({
  candidate: createAsciiSchema(1000),
  sdpMid: createAsciiSchema(100).nullish(),
  sdpMLineIndex: z.number().int().min(0).max(100).nullish(),
});
export type IceCandidate = z.infer<typeof candidateSchema>;
const iceSchema = signalSchema.extend({ candidate: candidateSchema });

/** An event that the server relays between participants, adding the sender's id. */
export type SignalEvent<Schema extends z.ZodType> = ClientEvent<Schema, object> &
  ServerEvent<z.output<Schema> & { fromUserId: string }>;

export const callOfferEvent: SignalEvent<typeof descriptionSchema> = {
  name: 'call:offer',
  schema: descriptionSchema,
};
export const callAnswerEvent: SignalEvent<typeof descriptionSchema> = {
  name: 'call:answer',
  schema: descriptionSchema,
};
export const callIceEvent: SignalEvent<typeof iceSchema> = { name: 'call:ice', schema: iceSchema };
