import { type CallMode, RING_TIMEOUT_MS } from '@eloba/contract/calls';
import type { Language } from '@eloba/contract/common';
import { and, eq, ne } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { acceptThread } from '../chats/chats.direct';
import { threadMembers, type ThreadRow } from '../chats/chats.tables';
import { buildTexts } from '../notifications/notifications.texts';
import { sendPush } from '../notifications/push.service';
import { getUserSummary } from '../people/people.summary';
import { users } from '../people/people.tables';
import { assertNotBlocked, buildVisibleUserFilter } from '../people/people.visibility';
import { callParticipants, type CallRow, calls } from './calls.tables';

const PUSH_BODIES: Record<CallMode, Record<Language, string>> = {
  voice: { az: 'Gələn səsli zəng', en: 'Incoming voice call', ru: 'Входящий аудиозвонок' },
  video: { az: 'Gələn görüntülü zəng', en: 'Incoming video call', ru: 'Входящий видеозвонок' },
};

/** Lists the members whom `callerId` may ring, or throws. A muted group chat does not ring. */
async function listCalleeIds(context: ServerContext, callerId: string, thread: ThreadRow) {
  const members = await context.db
    .select({
      id: users.id,
      isMuted: threadMembers.isMuted,
      isReachable: buildVisibleUserFilter(callerId).mapWith(Boolean),
    })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.userId))
    .where(and(eq(threadMembers.threadId, thread.id), ne(users.id, callerId)));

  const isDirect = thread.kind === 'direct';
  if (isDirect && members[0]) await assertNotBlocked(context, callerId, members[0].id);
  const reachable = members.filter(({ isReachable }) => isReachable);
  if (reachable.length === 0) {
    throw new ApiError('call_not_allowed', 'The thread has no other member who can be called.');
  }
  if (!thread.isAccepted && thread.creatorId === callerId) {
    throw new ApiError('call_chat_not_accepted', 'The recipient has not accepted the thread.');
  }
  return reachable.filter(({ isMuted }) => isDirect || !isMuted).map(({ id }) => id);
}

async function sendRingPush(
  context: ServerContext,
  callerId: string,
  { threadId, mode }: CallRow,
  recipients: string[],
) {
  const { displayName } = await getUserSummary(context, callerId);
  await sendPush(context, {
    recipients,
    actorId: callerId,
    category: 'chats',
    path: `/chats/${threadId}`,
    texts: buildTexts(displayName, PUSH_BODIES[mode]),
  });
}

/** Creates the thread's call, with a row for the caller and for each member who is not busy. */
export async function createCall(
  transaction: ServerContext,
  callerId: string,
  thread: ThreadRow,
  mode: CallMode,
): Promise<CallRow> {
  const calleeIds = await listCalleeIds(transaction, callerId, thread);
  // Calling the sender of a request accepts it, as a reply does.
  if (!thread.isAccepted) await acceptThread(transaction, callerId, thread.id);

  const startedAt = transaction.clock.now();
  const rows = await transaction.db
    .insert(calls)
    .values({ threadId: thread.id, callerId, mode, startedAt })
    .returning();
  const call = requireRow(rows, 'Call');
  const expiresAt = addMilliseconds(startedAt, RING_TIMEOUT_MS);
  // Sorted, so that concurrent calls to the same members cannot deadlock.
  const userIds = [callerId, ...calleeIds].sort();
  const inserted = await transaction.db
    .insert(callParticipants)
    .values(userIds.map((userId) => ({ userId, meetingId: call.meetingId, expiresAt })))
    .onConflictDoNothing()
    .returning();
  const recipients = inserted.map(({ userId }) => userId);
  await sendRingPush(transaction, callerId, call, recipients);
  return call;
}
