import {
  callEndedEvent,
  type CallOutcome,
  callUpdatedEvent,
  type EndCallInput,
} from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { DomainEvents } from '../../platform/module';
import { publishEvent } from '../../platform/realtime/publisher';
import { lockThreads } from '../chats/chats.access';
import { appendMessage } from '../chats/messages.append';
import { getCallRow, listParticipantCalls, listParticipants } from './calls.queries';
import { callParticipants, type CallRow, calls } from './calls.tables';

type RemovalCause = 'hungUp' | 'expired' | 'failed' | 'calledElsewhere';

const RINGING_OUTCOMES: Record<RemovalCause, CallOutcome> = {
  hungUp: 'declined',
  expired: 'missed',
  failed: 'failed',
  calledElsewhere: 'busy',
};

function getOutcome(call: CallRow, cause: RemovalCause, hadJoined: boolean): CallOutcome {
  if (!call.answeredAt) return hadJoined ? 'missed' : RINGING_OUTCOMES[cause];
  return hadJoined && (cause === 'failed' || cause === 'expired') ? 'failed' : 'completed';
}

async function finishCall(transaction: ServerContext, call: CallRow, outcome: CallOutcome) {
  const endedAt = transaction.clock.now();
  const { id, meetingId, threadId, callerId, mode } = call;
  await transaction.db.delete(callParticipants).where(eq(callParticipants.meetingId, meetingId));
  await transaction.db.update(calls).set({ endedAt, outcome }).where(eq(calls.id, id));
  if (!callerId) return;

  const durationMs = endedAt.getTime() - (call.answeredAt ?? endedAt).getTime();
  await appendMessage(transaction, {
    threadId,
    senderId: callerId,
    clientId: `call:${id}`,
    type: 'call',
    call: { mode, outcome, durationSec: Math.round(durationMs / SECOND_MS) },
  }).catch((error) => {
    // A caller who has been blocked, banned or removed leaves no line, but the call still ends.
    if (!(error instanceof ApiError)) throw error;
  });
}

/**
 * Announces a change of `call`'s participants. When no joined member has a peer or a ringing
 * callee left, ends the call with `outcome` instead.
 */
export async function settleCall(transaction: ServerContext, call: CallRow, outcome: CallOutcome) {
  const { meetingId } = call;
  const { joinedIds, ringingIds } = await listParticipants(transaction, meetingId);
  const userIds = [...joinedIds, ...ringingIds];
  if (joinedIds.length > 0 && userIds.length > 1) {
    await publishEvent(transaction, userIds, callUpdatedEvent, { meetingId });
  } else {
    await publishEvent(transaction, userIds, callEndedEvent, { meetingId, outcome });
    await finishCall(transaction, call, outcome);
  }
}

/** Removes the `callParticipants` rows that match `filter`, and settles their calls. */
export async function removeParticipants(
  context: ServerContext,
  filter: SQL | undefined,
  cause: RemovalCause,
): Promise<void> {
  for (const { meetingId, threadId } of await listParticipantCalls(context, filter)) {
    await runInTransaction(context, async (transaction) => {
      await lockThreads(transaction, [threadId]);
      const removed = await transaction.db
        .delete(callParticipants)
        .where(and(eq(callParticipants.meetingId, meetingId), filter))
        .returning();
      if (removed.length === 0) return;

      const call = await getCallRow(transaction, meetingId);
      const hadJoined = removed.some(({ clientId }) => clientId !== null);
      const outcome = getOutcome(call, cause, hadJoined);
      const removedIds = removed.map(({ userId }) => userId);
      await publishEvent(transaction, removedIds, callEndedEvent, {
        meetingId,
        outcome: hadJoined ? outcome : RINGING_OUTCOMES[cause],
      });
      await settleCall(transaction, call, outcome);
    });
  }
}

export async function leaveCall(context: ServerContext, userId: string, input: EndCallInput) {
  const { clientId } = callParticipants;
  const filter = and(
    eq(callParticipants.userId, userId),
    eq(callParticipants.meetingId, input.meetingId),
    input.clientId ? or(isNull(clientId), eq(clientId, input.clientId)) : undefined,
  );
  await removeParticipants(context, filter, input.hasFailed ? 'failed' : 'hungUp');
}

export async function leaveAnyCall(context: ServerContext, { userId }: { userId: string }) {
  await removeParticipants(context, eq(callParticipants.userId, userId), 'hungUp');
}

/** A blocked member stops being rung. If they have joined, it is the blocker who leaves. */
export async function separateBlockedMembers(
  context: ServerContext,
  { blockerId, blockedId }: DomainEvents['userBlocked'],
): Promise<void> {
  const findParticipant = (userId: string) =>
    context.db.select().from(callParticipants).where(eq(callParticipants.userId, userId));
  const [blocker] = await findParticipant(blockerId);
  const [blocked] = await findParticipant(blockedId);
  if (!blocked || blocked.meetingId !== blocker?.meetingId) return;
  await leaveAnyCall(context, blocked.clientId ? blocker : blocked);
}
