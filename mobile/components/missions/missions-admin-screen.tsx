import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { listMissingDetails } from '@/lib/missions/directory';
import { useListMissionsQuery } from '@/store/api/missions-api';
import { MissionAdminCard } from './mission-admin-card';
import { MissionList } from './mission-list';

export function MissionsAdminScreen() {
  const { t } = useTranslation();
  const query = useListMissionsQuery();
  const addButton = (
    <Button
      icon="add"
      label={t('missions.admin.add')}
      onPress={() => router.push('/admin/missions/new')}
    />
  );
  return (
    <Screen title={t('common.menu.adminMissions.title')} footer={addButton}>
      <QueryView query={query}>
        {(missions) => (
          <MissionList
            missions={missions}
            getPriority={(mission) => listMissingDetails(mission).length}
            ItemComponent={MissionAdminCard}
          />
        )}
      </QueryView>
    </Screen>
  );
}
