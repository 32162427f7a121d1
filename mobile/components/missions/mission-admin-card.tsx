import type { Mission } from '@eloba/contract/missions';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { usePreference } from '@/hooks/common/use-preference';
import { runConfirmedAction } from '@/lib/confirmation';
import { listMissingDetails } from '@/lib/missions/directory';
import { showErrorToast } from '@/lib/toast';
import { useDeleteMissionMutation, useUpdateMissionMutation } from '@/store/api/missions-api';
import { MissionRow } from './mission-row';
import { MissionStatus } from './mission-status';

export function MissionAdminCard({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const [updateMission, update] = useUpdateMissionMutation();
  const [deleteMission] = useDeleteMissionMutation();
  const missingNames = listMissingDetails(mission).map((name) => t(`missions.fields.${name}`));

  function confirmDeletion() {
    const confirmation = {
      title: t('missions.admin.deleteTitle', { city: mission.cityNames[language] }),
      message: t('missions.admin.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => deleteMission(mission.id).unwrap());
  }

  return (
    <Card className="gap-2.5 pt-2">
      <MissionRow mission={mission} onPress={() => router.push(`/admin/missions/${mission.id}`)} />
      {missingNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('missions.notOnRecord')}
          message={missingNames.join(', ')}
        />
      )}
      <MissionStatus mission={mission} />
      <View className="flex-row items-center gap-2">
        <Button
          variant="tinted"
          isCompact
          className="flex-1"
          icon="checkmark"
          label={t('missions.admin.markChecked')}
          isLoading={update.isLoading && update.originalArgs?.id === mission.id}
          onPress={() =>
            updateMission({ id: mission.id, isChecked: true }).unwrap().catch(showErrorToast)
          }
        />
        <IconButton
          icon="trash-outline"
          tone="danger"
          size={44}
          label={t('missions.admin.delete')}
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
}
