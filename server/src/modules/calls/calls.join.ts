import {
  type AcceptCallInput,
  type CallAdmission,
  type CallDeviceInput,
  MAX_CALL_PARTICIPANTS,
  type StartCallInput,
} from '@eloba/contract/calls';
import { MINUTE_MS } from '@eloba/contract/durations';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { lockThreads, listThreadMemberIds, requireThreadAccess } from '../chats/chats.access';
import { createIceConfiguration } from './calls.ice';
import { getLeaseExpiry } from './calls.lease';
import { removeParticipants, settleCall } from './calls.leave';
import { getCall, getCallRow, listParticipantCalls, listParticipants } from './calls.queries';
import { createCall } from './calls.ring';
import { callParticipants, type CallRow, calls } from './calls.tables';

const START_LIMIT: RateLimit = { name: 'call_start', max: 20, windowMs: 10 * MINUTE_MS };

async function addParticipant(
  transaction: ServerContext,
  userId: string,
  call: CallRow,
  { clientId, isMuted, isCameraOn }: CallDeviceInput,
): Promise<CallAdmission> {
  const { meetingId } = call;
  const { joined, joinedIds } = await listParticipants(transaction, meetingId);
  const peerIds = joinedIds.filter((id) => id !== userId);
  const unblockedIds = await listThreadMemberIds(transaction, call.threadId, userId);
  if (peerIds.some((id) => !unblockedIds.includes(id))) {
    throw new ApiError('call_not_allowed', 'The member cannot share a call with a participant.');
  }
  if (peerIds.length >= MAX_CALL_PARTICIPANTS) {
    throw new ApiError('call_full', `A call has at most ${MAX_CALL_PARTICIPANTS} participants.`);
  }
  if (joined.some((peer) => peer.clientId === clientId && peer.userId !== userId)) {
    throw new ApiError('conflict', 'Another participant has this clientId.');
  }

  const previous = joined.find((participant) => participant.clientId === clientId);
  const joinOrder = previous?.joinOrder ?? (joined.at(-1)?.joinOrder ?? 0) + 1;
  const values = {
    clientId,
    isMuted,
    isCameraOn,
    joinOrder,
    expiresAt: getLeaseExpiry(transaction),
  };
  const { rowCount } = await transaction.db
    .insert(callParticipants)
    .values({ ...values, userId, meetingId })
    .onConflictDoUpdate({
      target: callParticipants.userId,
      set: values,
      setWhere: eq(callParticipants.meetingId, meetingId),
    });
  if (!rowCount) throw new ApiError('conflict', 'The member is in another call.');

  if (peerIds.length > 0 && !call.answeredAt) {
    const answeredAt = transaction.clock.now();
    await transaction.db.update(calls).set({ answeredAt }).where(eq(calls.id, call.id));
  }
  await settleCall(transaction, call, 'busy');
  return {
    call: await getCall(transaction, userId, meetingId),
    iceConfiguration: createIceConfiguration(transaction, userId),
  };
}

/** Joins the thread's call, creating it first if need be, so that two dials make one call. */
export async function startCall(
  context: ServerContext,
  userId: string,
  { threadId, mode, ...device }: StartCallInput,
): Promise<CallAdmission> {
  const thread = await requireThreadAccess(context, userId, threadId);
  if (thread.kind === 'city') throw new ApiError('call_not_allowed', 'City threads have no calls.');
  await consumeRateLimit(context, START_LIMIT, userId);

  // A member is in one call at a time, so dialling ends the previous one.
  const isOngoing = and(eq(calls.threadId, threadId), isNull(calls.endedAt));
  const ongoingMeeting = context.db.select({ id: calls.meetingId }).from(calls).where(isOngoing);
  const isInAnotherCall = and(
    eq(callParticipants.userId, userId),
    notInArray(callParticipants.meetingId, ongoingMeeting),
  );

  // One transaction, so that a refused dial does not end the member's current call.
  return runInTransaction(context, async (transaction) => {
    const otherCalls = await listParticipantCalls(transaction, isInAnotherCall);
    await lockThreads(transaction, [threadId, ...otherCalls.map((call) => call.threadId)]);
    await removeParticipants(transaction, isInAnotherCall, 'calledElsewhere');
    const [ongoingCall] = await transaction.db.select().from(calls).where(isOngoing);
    const call = ongoingCall ?? (await createCall(transaction, userId, thread, mode));
    return addParticipant(transaction, userId, call, device);
  });
}

export async function acceptCall(
  context: ServerContext,
  userId: string,
  { meetingId, ...device }: AcceptCallInput,
): Promise<CallAdmission> {
  const { threadId } = await getCallRow(context, meetingId);
  await requireThreadAccess(context, userId, threadId);

  return runInTransaction(context, async (transaction) => {
    await lockThreads(transaction, [threadId]);
    const call = await getCallRow(transaction, meetingId);
    if (call.endedAt) throw new ApiError('call_ended', 'The call has ended.');
    const { joined } = await listParticipants(transaction, meetingId);
    if (joined.some((row) => row.userId === userId && row.clientId !== device.clientId)) {
      throw new ApiError('call_answered_elsewhere', 'Another device has accepted the call.');
    }
    return addParticipant(transaction, userId, call, device);
  });
}
