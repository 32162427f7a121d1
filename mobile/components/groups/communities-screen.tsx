import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { groupsApi } from '@/store/api/groups-api';
import { useAppDispatch } from '@/store/hooks';
import { CityList } from './city-list';
import { CommunitiesOverview } from './communities-overview';
import { GroupCard } from './group-card';

export function CommunitiesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wasFocusedRef = useRef(false);

  const refreshLists = useCallback(() => {
    dispatch(groupsApi.util.invalidateTags(['Group', 'Event']));
  }, [dispatch]);

  // A tab stays mounted, so it would miss new events and a changed home city.
  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) refreshLists();
      wasFocusedRef.current = true;
    }, [refreshLists]),
  );

  return (
    <Screen
      isRoot
      title={t('common.tabs.communities')}
      actions={<NotificationBell tone="default" />}
    >
      <CityList
        header={<CommunitiesOverview />}
        renderCity={(group) => <GroupCard group={group} />}
        onRefresh={refreshLists}
      />
    </Screen>
  );
}
