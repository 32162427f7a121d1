import { seqSchema, type ThreadChanges, type ThreadChangesQuery } from '@eloba/contract/messages';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { decodeCursor, encodeCursor } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { blocks } from '../people/people.tables';
import { requireThreadAccess } from './chats.access';
import { messages } from './chats.tables';
import { readMessages } from './messages.queries';

const NEWEST_PAGE_SIZE = 50;
// A device that is further behind gets the newest page instead, and pages back from there.
export const MAX_CHANGE_COUNT = 200;

const changesCursorSchema = z.tuple([seqSchema, z.string()]);

/** Changes when the member blocks or unblocks someone, which hides or restores old messages. */
async function getBlockListVersion(context: ServerContext, userId: string): Promise<string> {
  const rows = await context.db
    .select({ version: sql<string>`concat(count(*), ':', extract(epoch from max(created_at)))` })
    .from(blocks)
    .where(eq(blocks.blockerId, userId));
  return requireRow(rows, 'Block list').version;
}

async function listDeletedSeqs(context: ServerContext, threadId: string, afterDeletionSeq: number) {
  const rows = await context.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.threadId, threadId), gt(messages.deletionSeq, afterDeletionSeq)))
    .limit(MAX_CHANGE_COUNT + 1);
  return rows.map(({ seq }) => seq);
}

/** Returns what a device needs to bring its copy of a thread up to date, in one round trip. */
export async function getThreadChanges(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
  query: ThreadChangesQuery,
): Promise<ThreadChanges> {
  // The cursor is read before the messages, so a concurrent change is repeated, never skipped.
  const thread = await requireThreadAccess(context, viewer.id, threadId);
  const blockListVersion = await getBlockListVersion(context, viewer.id);
  const cursor = encodeCursor([thread.lastDeletionSeq, blockListVersion]);

  const [knownDeletionSeq, knownBlockListVersion] = query.cursor
    ? decodeCursor(query.cursor, changesCursorSchema)
    : [0, null];
  const { after = 0 } = query;
  // A device is ahead of the thread after the operator has restored a backup.
  if (knownBlockListVersion === blockListVersion && after <= thread.lastSeq) {
    const deletedSeqs = await listDeletedSeqs(context, threadId, knownDeletionSeq);
    const limit = MAX_CHANGE_COUNT + 1;
    const newMessages = await readMessages(context, viewer.id, thread, { after, limit });
    if (newMessages.length + deletedSeqs.length <= MAX_CHANGE_COUNT) {
      return { messages: newMessages, deletedSeqs, isReset: false, cursor };
    }
  }

  const newestFirst = await readMessages(context, viewer.id, thread, { limit: NEWEST_PAGE_SIZE });
  return { messages: newestFirst.reverse(), deletedSeqs: [], isReset: true, cursor };
}
