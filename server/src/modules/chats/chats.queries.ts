import type { Thread } from '@eloba/contract/chats';
import type { Page, SearchQuery } from '@eloba/contract/common';
import { and, desc, eq, gt, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { groups } from '../groups/cities.tables';
import { users } from '../people/people.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';
import { buildMemberFilter, createNotMemberError } from './chats.access';
import { buildThreads, selectThreadRows } from './chats.summaries';
import { threadMembers, threads } from './chats.tables';

/** Hides a direct thread that someone else left empty, and a blocked or deleted sender's request. */
function buildListedFilter(viewerId: string): SQL | undefined {
  const hasActiveCreator = and(
    isNotNull(threads.creatorId),
    buildNotBlockedFilter(viewerId, threads.creatorId),
  );
  return or(
    ne(threads.kind, 'direct'),
    eq(threads.creatorId, viewerId),
    and(gt(threads.lastSeq, 0), or(threads.isAccepted, hasActiveCreator)),
  );
}

function buildTitleFilter(viewerId: string, query: string): SQL | undefined {
  return or(
    buildSearchFilter(threads.searchText, query),
    buildSearchFilter(groups.searchText, query),
    sql`(${threads.kind} = 'direct' and (
      select ${buildSearchFilter(users.searchText, query)}
      from ${threadMembers} peer join ${users} on ${users.id} = peer.user_id
      where peer.thread_id = ${threads.id} and peer.user_id <> ${viewerId} limit 1))`,
  );
}

/** Sorts the viewer's own threads, because an index would cost one write per member and message. */
export async function listThreads(
  context: ServerContext,
  viewer: Viewer,
  { q, cursor, limit }: SearchQuery,
): Promise<Page<Thread>> {
  const rows = await selectThreadRows(context, viewer.id)
    .where(
      and(
        eq(threadMembers.userId, viewer.id),
        buildListedFilter(viewer.id),
        q ? buildTitleFilter(viewer.id, q) : undefined,
        buildCursorFilter(cursor, threads.lastMessageAt, threads.id),
      ),
    )
    .orderBy(desc(threads.lastMessageAt), desc(threads.id))
    .limit(limit + 1);
  return buildPage(
    await buildThreads(context, viewer.id, rows),
    limit,
    (thread) => [thread.lastMessageAt, thread.id],
    (thread) => thread,
  );
}

export async function getThread(
  context: ServerContext,
  viewer: Viewer,
  threadId: string,
): Promise<Thread> {
  const rows = await selectThreadRows(context, viewer.id).where(
    buildMemberFilter(threadId, viewer.id),
  );
  const [thread] = await buildThreads(context, viewer.id, rows);
  if (!thread) throw createNotMemberError();
  return thread;
}
