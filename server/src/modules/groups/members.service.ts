import type { Page } from '@eloba/contract/common';
import type { GroupMember, GroupMemberQuery, GroupRole } from '@eloba/contract/groups';
import { and, desc, eq, not, or } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { buildSearchFilter } from '../../platform/search';
import type { Viewer } from '../../platform/viewer';
import { sendNotification } from '../notifications/notifications.service';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { requireCity } from './cities.service';
import { assertGroupMember, buildMembershipFilter } from './groups.access';
import { memberships } from './groups.tables';

/** Lists the newest members first. Moderators can read the list too, to appoint admins from it. */
export async function listGroupMembers(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
  query: GroupMemberQuery,
): Promise<Page<GroupMember>> {
  const isModerator = viewer.role === 'moderator';
  if (!isModerator) await assertGroupMember(context, viewer, groupId);

  const isListed = and(
    or(not(memberships.isHidden), eq(memberships.userId, viewer.id)),
    buildVisibleUserFilter(viewer.id),
  );
  // Hiding, or blocking a moderator, must not make an admin's role irrevocable.
  const includesUnlisted = isModerator && query.role === 'admin';
  const rows = await context.db
    .select({ user: userSummaryColumns, role: memberships.role, joinedAt: memberships.joinedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.groupId, groupId),
        query.role && eq(memberships.role, query.role),
        includesUnlisted ? undefined : isListed,
        buildSearchFilter(users.searchText, query.q),
        buildCursorFilter(query.cursor, memberships.joinedAt, memberships.userId),
      ),
    )
    .orderBy(desc(memberships.joinedAt), desc(memberships.userId))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.joinedAt, row.user.id],
    ({ user, role, joinedAt }) => ({
      ...toUserSummary(context, user),
      role,
      joinedAt: joinedAt.toISOString(),
    }),
  );
}

async function notifyNewAdmin(transaction: ServerContext, groupId: string, userId: string) {
  const { names } = await requireCity(transaction, groupId);
  await sendNotification(transaction, {
    recipients: [userId],
    category: 'moderation',
    kind: 'group_admin_appointed',
    targetId: groupId,
    path: `/groups/${groupId}`,
    texts: {
      az: {
        title: `${names.az} qrupunun admini oldunuz`,
        body: 'Örtük şəklini dəyişə, qaydaları pozan paylaşım, mesaj və tədbirləri silə bilərsiniz.',
      },
      en: {
        title: `You are now an admin of ${names.en}`,
        body: 'You can change the cover and remove posts, messages and events that break the rules.',
      },
      ru: {
        title: `Вы теперь администратор группы «${names.ru}»`,
        body: 'Вы можете менять обложку и удалять публикации, сообщения и события, нарушающие правила.',
      },
    },
  });
}

export function setGroupRole(
  context: ServerContext,
  groupId: string,
  userId: string,
  role: GroupRole,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const isMembership = buildMembershipFilter(groupId, userId);
    const rows = await transaction.db.select().from(memberships).where(isMembership).for('update');
    if (requireRow(rows, 'Membership').role === role) return;
    await transaction.db.update(memberships).set({ role }).where(isMembership);
    if (role === 'admin') await notifyNewAdmin(transaction, groupId, userId);
  });
}
