import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { useRefreshOnReturn } from '@/hooks/common/use-refresh-on-return';
import { refetchJoinedGroupsAndEvents } from '@/store/api/groups-api';
import { useAppDispatch } from '@/store/hooks';
import { CityList } from './city-list';
import { CommunitiesOverview } from './communities-overview';
import { GroupCard } from './group-card';

export function CommunitiesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refreshOverview = () => dispatch(refetchJoinedGroupsAndEvents());
  useRefreshOnReturn(refreshOverview);

  return (
    <Screen
      isRoot
      title={t('common.tabs.communities')}
      actions={<NotificationBell tone="default" />}
    >
      <CityList
        header={<CommunitiesOverview />}
        renderCity={(group) => <GroupCard group={group} />}
        onRefresh={refreshOverview}
      />
    </Screen>
  );
}
