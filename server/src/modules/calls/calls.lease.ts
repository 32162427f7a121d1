import { type Call, callUpdatedEvent, type SyncCallInput } from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import { eq, lte, or, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { publishEvent } from '../../platform/realtime/publisher';
import { threadMembers } from '../chats/chats.tables';
import { removeParticipants } from './calls.leave';
import { findEndedCall, getCall } from './calls.queries';
import { callParticipants, calls } from './calls.tables';

/** How long a participant stays without a socket: enough for a network change or an API restart. */
export const LEASE_DURATION_MS = 35 * SECOND_MS;

export interface JoinedDevice {
  userId: string;
  clientId: string;
}

export function getLeaseExpiry(context: ServerContext): Date {
  return addMilliseconds(context.clock.now(), LEASE_DURATION_MS);
}

/** `staleDevices` are those of `devices` that are no longer in a call. */
export async function renewLeases(context: ServerContext, devices: JoinedDevice[]) {
  if (devices.length === 0) return { staleDevices: [] };
  const userIds = sql.param(devices.map(({ userId }) => userId));
  const clientIds = sql.param(devices.map(({ clientId }) => clientId));
  const isListed = sql`(user_id, client_id) in (
    select * from unnest(${userIds}::uuid[], ${clientIds}::text[]))`;
  // Waiting for a locked row could deadlock with a transaction that is ending its call.
  const isUnlocked = sql`user_id in (
    select user_id from ${callParticipants} where ${isListed} for update skip locked)`;
  const expiresAt = getLeaseExpiry(context);
  await context.db.update(callParticipants).set({ expiresAt }).where(isUnlocked);

  const rows = await context.db.select().from(callParticipants).where(isListed);
  const joinedClientIds = new Set(rows.map(({ clientId }) => clientId));
  return { staleDevices: devices.filter(({ clientId }) => !joinedClientIds.has(clientId)) };
}

/** Removes the participants whose ring or lease is over, or who are no longer in the thread. */
export async function removeExpiredParticipants(context: ServerContext): Promise<void> {
  const isExpired = lte(callParticipants.expiresAt, context.clock.now());
  const hasLeftThread = sql`not exists (
    select from ${calls} join ${threadMembers} using (thread_id)
    where calls.meeting_id = call_participants.meeting_id
      and thread_members.user_id = call_participants.user_id)`;
  await removeParticipants(context, or(isExpired, hasLeftThread), 'expired');
}

/** Returns the member's current call. When `input` is from the device that joined, stores it. */
export async function syncCall(
  context: ServerContext,
  userId: string,
  input: SyncCallInput,
): Promise<Call | null> {
  const { clientId, isMuted, isCameraOn } = input;
  const isOwnRow = eq(callParticipants.userId, userId);
  const [participant] = await context.db.select().from(callParticipants).where(isOwnRow);
  if (!participant) return input.meetingId ? findEndedCall(context, userId, input.meetingId) : null;
  const { meetingId } = participant;
  if (participant.clientId !== clientId) return getCall(context, userId, meetingId);

  const expiresAt = getLeaseExpiry(context);
  await context.db.update(callParticipants).set({ isMuted, isCameraOn, expiresAt }).where(isOwnRow);
  const call = await getCall(context, userId, meetingId);
  if (participant.isMuted !== isMuted || participant.isCameraOn !== isCameraOn) {
    const peerIds = call.participants.map(({ user }) => user.id).filter((id) => id !== userId);
    await publishEvent(context, peerIds, callUpdatedEvent, { meetingId });
  }
  return call;
}
