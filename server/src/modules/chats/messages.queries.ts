import type { Page } from '@eloba/contract/common';
import { type Message, type MessageQuery, seqSchema } from '@eloba/contract/messages';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildPage, decodeCursor } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildNotBlockedFilter, buildVisibleUserFilter } from '../people/people.visibility';
import { requireThreadAccess, sharesActivity } from './chats.access';
import { messages, threadMembers, type ThreadRow, threads } from './chats.tables';
import { toMessage } from './messages.format';

const seqCursorSchema = z.tuple([seqSchema]);

/** Joins a message's sender if visible. A direct thread keeps its history, as evidence to report. */
export function buildVisibleSenderFilter(viewerId: string): SQL {
  return sql`${users.id} = ${messages.senderId}
    and (${threads.kind} = 'direct' or ${buildVisibleUserFilter(viewerId)})`;
}

export function selectMessages(context: ServerContext, viewerId: string) {
  return context.db
    .select({ row: messages, sender: userSummaryColumns })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .leftJoin(users, buildVisibleSenderFilter(viewerId));
}

async function listReadCursors(context: ServerContext, viewerId: string, thread: ThreadRow) {
  if (!sharesActivity(thread)) return [];
  const isVisible = buildNotBlockedFilter(viewerId, threadMembers.userId);
  return context.db
    .select({ userId: threadMembers.userId, readSeq: threadMembers.readSeq })
    .from(threadMembers)
    .where(and(eq(threadMembers.threadId, thread.id), isVisible));
}

/** Reads up to `limit` messages: oldest first with `after`, otherwise newest first. */
export async function readMessages(
  context: ServerContext,
  viewerId: string,
  thread: ThreadRow,
  { after, before, limit }: Omit<MessageQuery, 'cursor'>,
): Promise<Message[]> {
  const rows = await selectMessages(context, viewerId)
    .where(
      and(
        eq(messages.threadId, thread.id),
        after === undefined ? undefined : gt(messages.seq, after),
        before === undefined ? undefined : lt(messages.seq, before),
      ),
    )
    .orderBy(after === undefined ? desc(messages.seq) : asc(messages.seq))
    .limit(limit);
  const readCursors = await listReadCursors(context, viewerId, thread);
  return rows.map(({ row, sender }) => {
    const readBy = readCursors
      .filter(({ userId, readSeq }) => readSeq >= row.seq && userId !== row.senderId)
      .map(({ userId }) => userId);
    return toMessage(context, row, sender, readBy);
  });
}

export async function listMessages(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  { cursor, ...range }: MessageQuery,
): Promise<Page<Message>> {
  const thread = await requireThreadAccess(context, viewer.id, threadId);
  const cursorBound = range.after === undefined ? 'before' : 'after';
  const items = await readMessages(context, viewer.id, thread, {
    ...range,
    ...(cursor && { [cursorBound]: decodeCursor(cursor, seqCursorSchema)[0] }),
    limit: range.limit + 1,
  });
  return buildPage(
    items,
    range.limit,
    ({ seq }) => [seq],
    (message) => message,
  );
}
