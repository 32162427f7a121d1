import type { Call, SignalInput } from '@eloba/contract/calls';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { threadMembers, threads } from '../chats/chats.tables';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { callParticipants, type CallRow, calls } from './calls.tables';

export async function getCallRow(context: ServerContext, meetingId: string): Promise<CallRow> {
  const rows = await context.db.select().from(calls).where(eq(calls.meetingId, meetingId));
  return requireRow(rows, 'Call');
}

/** Lists the members who have joined, in that order, and those who are still rung. */
export async function listParticipants(context: ServerContext, meetingId: string) {
  const rows = await context.db
    .select({ ...getTableColumns(callParticipants), user: userSummaryColumns })
    .from(callParticipants)
    .innerJoin(users, eq(users.id, callParticipants.userId))
    .where(eq(callParticipants.meetingId, meetingId))
    .orderBy(callParticipants.joinOrder);
  const joined = rows.flatMap(({ clientId, ...row }) => (clientId ? { ...row, clientId } : []));
  return {
    joined,
    joinedIds: joined.map(({ userId }) => userId),
    ringingIds: rows.filter(({ clientId }) => !clientId).map(({ userId }) => userId),
  };
}

/** Lists the calls that have a `callParticipants` row that matches `filter`. */
export function listParticipantCalls(context: ServerContext, filter: SQL | undefined) {
  return context.db
    .selectDistinct({ meetingId: calls.meetingId, threadId: calls.threadId })
    .from(callParticipants)
    .innerJoin(calls, eq(calls.meetingId, callParticipants.meetingId))
    .where(filter);
}

export async function getCall(
  context: ServerContext,
  viewerId: string,
  meetingId: string,
): Promise<Call> {
  const rows = await context.db
    .select({ call: calls, kind: threads.kind, name: threads.name })
    .from(calls)
    .innerJoin(threads, eq(threads.id, calls.threadId))
    .where(eq(calls.meetingId, meetingId));
  const { call, kind, name } = requireRow(rows, 'Call');
  const { joined, ringingIds } = await listParticipants(context, meetingId);
  return {
    id: call.id,
    threadId: call.threadId,
    meetingId,
    mode: call.mode,
    startedAt: call.startedAt.toISOString(),
    endedAt: call.endedAt?.toISOString() ?? null,
    outcome: call.outcome,
    isRinging: ringingIds.includes(viewerId),
    groupName: kind === 'group' ? name : null,
    participants: joined.map(({ user, clientId, isMuted, isCameraOn }) => ({
      user: toUserSummary(context, user),
      clientId,
      isMuted,
      isCameraOn,
    })),
  };
}

export async function findEndedCall(
  context: ServerContext,
  viewerId: string,
  meetingId: string,
): Promise<Call | null> {
  const [row] = await context.db
    .select({ endedAt: calls.endedAt })
    .from(calls)
    .innerJoin(threadMembers, eq(threadMembers.threadId, calls.threadId))
    .where(and(eq(calls.meetingId, meetingId), eq(threadMembers.userId, viewerId)));
  return row?.endedAt ? getCall(context, viewerId, meetingId) : null;
}

/** Signals pass only between members who have joined, so none passes before a call is accepted. */
export async function listSignalRecipients(
  context: ServerContext,
  senderId: string,
  { meetingId, toUserId }: SignalInput,
): Promise<string[]> {
  const { joinedIds } = await listParticipants(context, meetingId);
  const recipientIds = joinedIds.filter((id) => id !== senderId && (!toUserId || id === toUserId));
  if (!joinedIds.includes(senderId) || recipientIds.length === 0) {
    throw new ApiError('forbidden', 'The sender and the recipient must both have joined the call.');
  }
  return recipientIds;
}
