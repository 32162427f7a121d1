import type { City } from '@eloba/contract/cities';
import type { GroupRole } from '@eloba/contract/groups';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { recordAuditEntry } from '../moderation/audit.service';
import { sendNotification } from '../notifications/notifications.service';
import { requireCity } from './cities.service';
import { buildMembershipFilter } from './groups.access';
import { memberships } from './groups.tables';

async function notifyNewAdmin(transaction: ServerContext, { id, names }: City, userId: string) {
  await sendNotification(transaction, {
    recipients: [userId],
    category: 'moderation',
    kind: 'group_admin_appointed',
    targetId: id,
    path: `/groups/${id}`,
    texts: {
      az: {
        title: `${names.az} qrupunun admini oldunuz`,
        body: 'Örtük şəklini dəyişə, qaydaları pozan paylaşım, mesaj və tədbirləri silə bilərsiniz.',
      },
      en: {
        title: `You are now an admin of the ${names.en} group`,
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
  moderator: Viewer,
  groupId: string,
  userId: string,
  role: GroupRole,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const isMembership = buildMembershipFilter(groupId, userId);
    const rows = await transaction.db.select().from(memberships).where(isMembership).for('update');
    if (requireRow(rows, 'Membership').role === role) return;
    await transaction.db.update(memberships).set({ role }).where(isMembership);
    const city = await requireCity(transaction, groupId);
    if (role === 'admin') await notifyNewAdmin(transaction, city, userId);
    await recordAuditEntry(transaction, moderator, {
      action: role === 'admin' ? 'appoint' : 'demote',
      targetType: 'city',
      targetId: groupId,
      ownerId: userId,
      excerpt: city.name,
    });
  });
}
