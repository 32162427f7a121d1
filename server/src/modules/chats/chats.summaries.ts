import type { Thread } from '@eloba/contract/chats';
import { eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { buildMediaUrl } from '../media/media.urls';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { blocks, users } from '../people/people.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';
import { isThreadAdmin, sharesActivity } from './chats.access';
import { messages, threadMembers, threads } from './chats.tables';
import { toMessage } from './messages.format';
import { buildVisibleSenderFilter, selectMessages } from './messages.queries';
import { presenceColumns, toPresence } from './presence.queries';

// Only this many newest messages are searched, so a thread's cost does not grow with its length.
export const MAX_UNREAD_COUNT = 100;

export function selectThreadRows(context: ServerContext, viewerId: string) {
  const recentMessages = sql`
    ${messages} where ${messages.threadId} = ${threads.id}
    and ${messages.seq} > ${threads.lastSeq} - ${MAX_UNREAD_COUNT}
    and ${messages.deletionSeq} is null
    and (select true from ${users} where ${buildVisibleSenderFilter(viewerId)})`;
  return context.db
    .select({
      thread: threads,
      city: groups,
      readSeq: threadMembers.readSeq,
      isMuted: threadMembers.isMuted,
      isAdmin: isThreadAdmin,
      lastMessageId: sql<string | null>`(
        select ${messages.id} from ${recentMessages} order by ${messages.seq} desc limit 1)`,
      unreadCount: sql<number>`(
        select count(*)::integer from ${recentMessages}
        and ${messages.seq} > ${threadMembers.readSeq} and ${messages.senderId} <> ${viewerId})`,
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .leftJoin(groups, eq(groups.id, threads.id));
}

type SelectedThread = Awaited<ReturnType<typeof selectThreadRows>>[number];

function listMembers(context: ServerContext, viewerId: string, threadIds: string[]) {
  return context.db
    .select({
      ...userSummaryColumns,
      ...presenceColumns,
      threadId: threadMembers.threadId,
      readSeq: threadMembers.readSeq,
      banned: users.banned,
      isBlocked: sql<boolean>`not ${buildNotBlockedFilter(viewerId, users.id)}`,
      isBlocker: sql<boolean | null>`(
        select true from ${blocks} where blocker_id = ${viewerId} and blocked_id = ${users.id})`,
    })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.userId))
    .where(inArray(threadMembers.threadId, threadIds));
}

/** Adds members, presence and last messages to `rows`, with two queries in all. */
export async function buildThreads(
  context: ServerContext,
  viewerId: string,
  rows: SelectedThread[],
): Promise<Thread[]> {
  const privateThreadIds = rows.filter(({ city }) => !city).map(({ thread }) => thread.id);
  const lastMessageIds = rows.flatMap(({ lastMessageId }) => lastMessageId ?? []);
  const allMembers = await listMembers(context, viewerId, privateThreadIds);
  const lastMessages = await selectMessages(context, viewerId).where(
    inArray(messages.id, lastMessageIds),
  );

  return rows.map(({ thread, city, lastMessageId, ...viewerState }) => {
    const members = allMembers.filter(({ threadId }) => threadId === thread.id);
    const others = members.filter(({ id, banned }) => id !== viewerId && !banned);
    const visibleOthers = others.filter(({ isBlocked }) => sharesActivity(thread) && !isBlocked);
    const peer = thread.kind === 'direct' ? others[0] : undefined;
    const presence = peer && visibleOthers.includes(peer) ? toPresence(peer) : null;
    const lastMessage = lastMessages.find(({ row }) => row.id === lastMessageId);
    const requestSide = thread.creatorId === viewerId ? 'sent' : 'received';
    return {
      ...viewerState,
      id: thread.id,
      kind: thread.kind,
      memberIds: members.map(({ id }) => id),
      memberCount: thread.memberCount,
      name: thread.name,
      photoUrl: thread.photoKey && buildMediaUrl(context, thread.photoKey, 'thumbnail'),
      cityNames: city && toCity(city).names,
      peer: peer ? toUserSummary(context, peer) : null,
      presence,
      request: thread.isAccepted ? null : requestSide,
      isBlocked: peer?.isBlocked ?? false,
      isBlocker: peer?.isBlocker ?? false,
      lastSeq: thread.lastSeq,
      othersReadSeq: Math.max(0, ...visibleOthers.map(({ readSeq }) => readSeq)),
      lastMessage: lastMessage ? toMessage(context, lastMessage.row, lastMessage.sender) : null,
      lastMessageAt: thread.lastMessageAt.toISOString(),
    };
  });
}
