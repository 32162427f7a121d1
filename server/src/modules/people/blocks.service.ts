import type { Page, PageQuery } from '@eloba/contract/common';
import type { UserSummary } from '@eloba/contract/people';
import { and, desc, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { dispatchDomainEvent } from '../../platform/module';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { deleteFollow, lockUserPair } from './follows.service';
import { toUserSummary, userSummaryColumns } from './people.summary';
import { blocks, users } from './people.tables';

export async function blockUser(context: ServerContext, viewer: Viewer, blockedId: string) {
  const block = { blockerId: viewer.id, blockedId };
  await runInTransaction(context, async (transaction) => {
    await lockUserPair(transaction, viewer.id, blockedId);
    const insertedRows = await transaction.db
      .insert(blocks)
      .values({ ...block, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length === 0) return;
    await deleteFollow(transaction, viewer.id, blockedId);
    await deleteFollow(transaction, blockedId, viewer.id);
    await dispatchDomainEvent(transaction, 'userBlocked', block);
  });
}

export async function unblockUser(context: ServerContext, viewer: Viewer, blockedId: string) {
  await context.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, blockedId)));
}

export async function listBlockedUsers(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<UserSummary>> {
  const rows = await context.db
    .select({ ...userSummaryColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        buildCursorFilter(query.cursor, blocks.createdAt, blocks.blockedId),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.blockedAt, row.id],
    (row) => toUserSummary(context, row),
  );
}
