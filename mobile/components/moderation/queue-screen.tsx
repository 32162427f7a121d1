import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { formatQueueCount } from '@/lib/moderation/format-queue-count';
import { useGetQueueCountsQuery } from '@/store/api/moderation-api';
import { AuditLog } from './audit-log';
import { BannedUsers } from './banned-users';
import { ListingQueue } from './listing-queue';
import { QueueSheets } from './queue-sheets';
import { ReportQueue } from './report-queue';

const TAB_CONTENTS = {
  listings: ListingQueue,
  reports: ReportQueue,
  bans: BannedUsers,
  log: AuditLog,
};
type Tab = keyof typeof TAB_CONTENTS;

export function QueueScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('listings');
  const { data: counts } = useGetQueueCountsQuery();
  const TabContent = TAB_CONTENTS[tab];

  function buildOption(value: Tab, count = 0) {
    const title = t(`moderation.tabs.${value}.title`);
    return { value, label: count > 0 ? `${title} (${formatQueueCount(count)})` : title };
  }

  return (
    <Screen title={t('common.menu.queue.title')}>
      <View className="pb-1">
        <UnderlineTabs
          options={[
            buildOption('listings', counts?.listingCount),
            buildOption('reports', counts?.caseCount),
            buildOption('bans'),
            buildOption('log'),
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <QueueSheets>{(sheets) => <TabContent sheets={sheets} />}</QueueSheets>
    </Screen>
  );
}
