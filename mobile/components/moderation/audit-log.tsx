import type { AuditEntry } from '@eloba/contract/moderation';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Card } from '@/components/ui/card';
import { Quote } from '@/components/ui/quote';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/lib/format-time';
import { useListAuditEntriesInfiniteQuery } from '@/store/api/moderation-api';

const ACTION_STYLES = {
  approve: { icon: 'checkmark-outline' },
  dismiss: { icon: 'flag-outline' },
  unban: { icon: 'lock-open-outline' },
  reject: { icon: 'close-outline', isDestructive: true },
  remove: { icon: 'trash-outline', isDestructive: true },
  ban: { icon: 'ban-outline', isDestructive: true },
  create: { icon: 'add-outline' },
  update: { icon: 'create-outline' },
  confirm: { icon: 'checkmark-done-outline' },
  delete: { icon: 'trash-outline', isDestructive: true },
  appoint: { icon: 'person-add-outline' },
  demote: { icon: 'person-remove-outline', isDestructive: true },
} as const;

function AuditEntryCard({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const { action, targetType, owner, moderator, reason } = entry;
  const name = moderator?.displayName ?? t('moderation.deletedAccount');
  return (
    <Card className="gap-2 pt-2">
      <Row
        {...ACTION_STYLES[action]}
        title={t(`moderation.outcomes.${action}`)}
        subtitle={[t(`moderation.targets.${targetType}`), owner?.displayName]
          .filter(Boolean)
          .join(' · ')}
      />
      <Quote text={entry.excerpt} />
      {reason ? <Text>{t('moderation.givenReason', { reason })}</Text> : null}
      <Text variant="caption" tone="muted">
        {t('moderation.decidedBy', { name, time: formatDateTime(entry.createdAt) })}
      </Text>
    </Card>
  );
}

export function AuditLog() {
  const { t } = useTranslation();
  const query = useListAuditEntriesInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={{
        icon: 'reader-outline',
        title: t('moderation.tabs.log.empty'),
        message: t('moderation.tabs.log.emptyHint'),
      }}
      renderItem={({ item }) => <AuditEntryCard entry={item} />}
    />
  );
}
