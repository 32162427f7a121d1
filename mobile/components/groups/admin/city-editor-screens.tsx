import type { City } from '@eloba/contract/cities';
import { LANGUAGES } from '@eloba/contract/common';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { CountryField } from '@/components/form/country-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { DEGREES_KEYBOARD } from '@/constants/keyboards';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { cityFormSchema, toCityFormValues } from '@/schema/city.schema';
import {
  useCreateCityMutation,
  useGetGroupQuery,
  useUpdateCityMutation,
} from '@/store/api/groups-api';

function CityForm({ title, city }: { title: string; city?: City }) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [createCity] = useCreateCityMutation();
  const [updateCity] = useUpdateCityMutation();
  const [clientId] = useState(() => randomUUID());
  const { control, ...formState } = useDraftForm({
    schema: cityFormSchema,
    defaultValues: toCityFormValues(city),
    draft: { key: `city/${city?.id ?? 'new'}` },
    onSubmit: (input) =>
      (city ? updateCity({ ...input, id: city.id }) : createCity({ ...input, clientId })).unwrap(),
    onSuccess: ({ id }) =>
      city ? screenRouter.goBack() : screenRouter.replace(`/admin/cities/${id}`),
  });

  return (
    <Screen
      isScrollable
      title={title}
      footer={<SubmitButton label={t('common.save')} formState={formState} />}
    >
      {LANGUAGES.map((language) => (
        <TextField
          key={language}
          control={control}
          name={`names.${language}`}
          label={t(`groups.admin.names.${language}`)}
          autoCorrect={false}
        />
      ))}
      <CountryField control={control} name="countryCode" label={t('common.country')} />
      {(['lat', 'lng'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`groups.admin.${name}`)}
          hint={t(`groups.admin.${name}Hint`)}
          keyboardType={DEGREES_KEYBOARD}
        />
      ))}
      <TextField
        control={control}
        name="timeZone"
        label={t('groups.admin.timeZone')}
        hint={t('groups.admin.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}

export function NewCityScreen() {
  const { t } = useTranslation();
  return <CityForm title={t('groups.admin.addCity')} />;
}

export function EditCityScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('groups.admin.editCity');
  return (
    <QueryScreen title={title} query={useGetGroupQuery(id)}>
      {(city) => <CityForm title={title} city={city} />}
    </QueryScreen>
  );
}
