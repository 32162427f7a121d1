import type { CreateMissionInput, Mission } from '@eloba/contract/missions';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useFormDraft } from '@/hooks/common/use-form-draft';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { missionFormSchema } from '@/schema/mission.schema';
import { useCreateMissionMutation, useUpdateMissionMutation } from '@/store/api/missions-api';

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
  const [createMission] = useCreateMissionMutation();
  const [updateMission] = useUpdateMissionMutation();
  const missionForm = useZodForm(missionFormSchema, buildDefaultValues(mission), saveMission);
  const { deleteDraft } = useFormDraft(missionForm.form, {
    key: `mission/${mission?.id ?? 'new'}`,
  });

  async function saveMission(input: CreateMissionInput): Promise<void> {
    await (mission ? updateMission({ ...input, id: mission.id }) : createMission(input)).unwrap();
    await deleteDraft();
    showToast(t('common.saved'));
    navigateBack();
  }

  return missionForm;
}
