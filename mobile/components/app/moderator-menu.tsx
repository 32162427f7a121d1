import { useRefreshOnReturn } from '@/hooks/common/use-refresh-on-return';
import { formatQueueCount } from '@/lib/moderation/format-queue-count';
import { useGetQueueCountsQuery } from '@/store/api/moderation-api';
import { MenuCards } from './menu-cards';

export function ModeratorMenu() {
  const { data: counts, refetch } = useGetQueueCountsQuery();
  useRefreshOnReturn(refetch);
  const queuedCount = counts ? counts.listingCount + counts.caseCount : 0;
  const value = queuedCount > 0 ? formatQueueCount(queuedCount) : undefined;
  return (
    <MenuCards
      entries={[
        { name: 'queue', icon: 'shield-checkmark-outline', path: '/admin/queue', value },
        { name: 'admin', icon: 'library-outline', path: '/admin' },
      ]}
    />
  );
}
