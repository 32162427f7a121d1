import type { Page, PageQuery } from '@eloba/contract/common';
import type { BannedUser } from '@eloba/contract/moderation';
import { and, desc, eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { lockFollowNetwork } from '../people/follows.service';
import { setUserBanned } from '../people/people.account';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { recordAuditEntry } from './audit.service';
import { notifyUnbannedUser } from './moderation.notifications';

/** Bans a member, or unbans them when `reason` is null. Repeating either changes nothing. */
export function setBan(
  context: ServerContext,
  moderator: Viewer,
  userId: string,
  reason: string | null,
): Promise<void> {
  const banned = reason !== null;
  return runInTransaction(context, async (transaction) => {
    await lockFollowNetwork(transaction, userId);
    const rows = await transaction.db
      .select({ role: users.role, banned: users.banned })
      .from(users)
      .where(eq(users.id, userId));
    const user = requireRow(rows, 'User');
    if (user.banned === banned) return;
    if (banned && user.role === 'moderator') {
      throw new ApiError('cannot_ban_moderator', 'The user has the moderator role.');
    }

    await setUserBanned(transaction, userId, banned, reason ?? undefined);
    await recordAuditEntry(transaction, moderator, {
      action: banned ? 'ban' : 'unban',
      targetType: 'user',
      targetId: userId,
      ownerId: userId,
      reason: reason ?? '',
    });
    if (!banned) await notifyUnbannedUser(transaction, userId);
  });
}

export async function listBannedUsers(
  context: ServerContext,
  query: PageQuery,
): Promise<Page<BannedUser>> {
  const rows = await context.db
    .select({ ...userSummaryColumns, banReason: users.banReason, createdAt: users.createdAt })
    .from(users)
    .where(and(eq(users.banned, true), buildCursorFilter(query.cursor, users.createdAt, users.id)))
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...toUserSummary(context, row), banReason: row.banReason }),
  );
}
