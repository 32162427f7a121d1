import type { Mission } from '@eloba/contract/missions';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { showToast } from '@/lib/toast';
import { missionFormSchema } from '@/schema/mission.schema';
import { useCreateMissionMutation, useUpdateMissionMutation } from '@/store/api/missions-api';
import { useScreenRouter } from '../common/use-screen-router';

function buildDefaultValues(mission: Mission | undefined) {
  if (!mission)
    return { type: 'embassy', coordPrecision: 'city-centre', clientId: randomUUID() } as const;
  const { cityNames, lat, lng } = mission;
  return {
    ...mission,
    cityAz: cityNames.az,
    cityRu: cityNames.ru,
    lat: String(lat),
    lng: String(lng),
  };
}

/** The form that edits `mission`, or creates an entry when there is none. */
export function useMissionForm(mission: Mission | undefined) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [createMission] = useCreateMissionMutation();
  const [updateMission] = useUpdateMissionMutation();
  return useDraftForm({
    schema: missionFormSchema,
    defaultValues: buildDefaultValues(mission),
    draft: { key: `mission/${mission?.id ?? 'new'}` },
    onSubmit: (input) =>
      (mission ? updateMission({ ...input, id: mission.id }) : createMission(input)).unwrap(),
    onSuccess() {
      showToast(t('common.saved'));
      screenRouter.goBack();
    },
  });
}
