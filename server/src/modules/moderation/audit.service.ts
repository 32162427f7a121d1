import type { Page, PageQuery } from '@eloba/contract/common';
import type { AuditEntry } from '@eloba/contract/moderation';
import { truncateText } from '@eloba/contract/text';
import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { auditEntries } from './audit.tables';

const MAX_EXCERPT_CODE_POINTS = 140;

/** `moderator` can also be a group's admin. */
export async function recordAuditEntry(
  transaction: ServerContext,
  moderator: Pick<Viewer, 'id'>,
  { excerpt = '', ...entry }: Omit<typeof auditEntries.$inferInsert, 'createdAt'>,
): Promise<void> {
  await transaction.db.insert(auditEntries).values({
    ...entry,
    moderatorId: moderator.id,
    excerpt: truncateText(excerpt, MAX_EXCERPT_CODE_POINTS),
    createdAt: transaction.clock.now(),
  });
}

/** Keeps the decisions about a member who deletes their account, but not their text or id. */
export async function anonymizeAuditEntries(transaction: ServerContext, ownerId: string) {
  await transaction.db
    .update(auditEntries)
    .set({ excerpt: '', targetId: sql`nullif(${auditEntries.targetId}, ${ownerId})` })
    .where(eq(auditEntries.ownerId, ownerId));
}

/** A dismissed report can show the accused who filed it, as when it quotes a direct message. */
function buildOwnDismissalFilter(viewer: Viewer): SQL {
  const { action, ownerId, moderatorId } = auditEntries;
  return sql`(${action} = 'dismiss' and ${ownerId} is not distinct from ${viewer.id}
    and ${moderatorId} is distinct from ${viewer.id})`;
}

export async function listAuditEntries(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  const moderators = alias(users, 'moderators');
  const rows = await context.db
    .select({ entry: auditEntries, owner: userSummaryColumns, moderator: moderators })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.ownerId))
    .leftJoin(moderators, eq(moderators.id, auditEntries.moderatorId))
    .where(
      and(
        not(buildOwnDismissalFilter(viewer)),
        buildCursorFilter(query.cursor, auditEntries.createdAt, auditEntries.id),
      ),
    )
    .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    ({ entry }) => [entry.createdAt, entry.id],
    ({ entry, owner, moderator }) => ({
      ...entry,
      owner: owner && toUserSummary(context, owner),
      moderator: moderator && toUserSummary(context, moderator),
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}
