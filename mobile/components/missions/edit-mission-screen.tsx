import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/not-found-screen';
import { QueryScreen } from '@/components/common/query-screen';
import { useListMissionsQuery } from '@/store/api/missions-api';
import { MissionEditor } from './mission-editor';

export function EditMissionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListMissionsQuery();
  return (
    <QueryScreen title={t('missions.admin.edit')} query={query}>
      {(missions) => {
        const mission = missions.find((candidate) => candidate.id === id);
        if (!mission) return <NotFoundScreen />;
        // The key replaces a form that opened on a cached copy which has since changed.
        return <MissionEditor key={mission.updatedAt} mission={mission} />;
      }}
    </QueryScreen>
  );
}
