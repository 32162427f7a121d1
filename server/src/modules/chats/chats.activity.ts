import { type MarkReadInput, messageReadEvent, typingEvent } from '@eloba/contract/chats';
import { and, lt } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { SocketGateway } from '../../platform/realtime/socket-gateway';
import type { Viewer } from '../../platform/viewer';
import { getUserSummary } from '../people/people.summary';
import {
  buildMemberFilter,
  listThreadMemberIds,
  requireThreadAccess,
  sharesActivity,
} from './chats.access';
import { threadMembers } from './chats.tables';

/** Moves the viewer's read cursor forward. Their own devices always get the receipt. */
export async function markRead(
  context: ServerContext,
  gateway: SocketGateway,
  { id: userId }: Viewer,
  { threadId, seq: requestedSeq = Infinity }: MarkReadInput,
): Promise<void> {
  const thread = await requireThreadAccess(context, userId, threadId);
  const seq = Math.min(requestedSeq, thread.lastSeq);
  const { rowCount } = await context.db
    .update(threadMembers)
    .set({ readSeq: seq })
    .where(and(buildMemberFilter(threadId, userId), lt(threadMembers.readSeq, seq)));
  if (!rowCount) return;
  const audienceIds = sharesActivity(thread)
    ? await listThreadMemberIds(context, threadId, userId)
    : [userId];
  gateway.emitToUsers(audienceIds, messageReadEvent, { threadId, userId, seq });
}

export async function relayTyping(
  context: ServerContext,
  gateway: SocketGateway,
  { id: userId }: Viewer,
  threadId: string,
): Promise<void> {
  if (!sharesActivity(await requireThreadAccess(context, userId, threadId))) return;
  const memberIds = await listThreadMemberIds(context, threadId, userId);
  const { displayName } = await getUserSummary(context, userId);
  const otherIds = memberIds.filter((id) => id !== userId);
  gateway.emitToUsers(otherIds, typingEvent, { threadId, userId, displayName });
}
