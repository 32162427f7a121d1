import { COORD_PRECISIONS, type Mission, MISSION_TYPES } from '@eloba/contract/missions';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { ChoiceField } from '@/components/form/choice-field';
import { CountryField } from '@/components/form/country-field';
import { SubmitButton } from '@/components/form/submit-button';
import { SwitchField } from '@/components/form/switch-field';
import { TextField } from '@/components/form/text-field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { DEGREES_KEYBOARD } from '@/constants/keyboards';
import { useMissionForm } from '@/hooks/missions/use-mission-form';

const DETAIL_FIELDS = [
  { name: 'cityAz' },
  { name: 'cityRu' },
  { name: 'address' },
  { name: 'phone', keyboardType: 'phone-pad' },
  { name: 'emergencyPhone', keyboardType: 'phone-pad' },
  { name: 'hours', multiline: true },
  { name: 'email', keyboardType: 'email-address', autoCapitalize: 'none' },
  { name: 'website', keyboardType: 'url', autoCapitalize: 'none' },
] as const;

export function MissionEditor({ mission }: { mission?: Mission }) {
  const { t } = useTranslation();
  const { control, ...formState } = useMissionForm(mission);
  const footer = <SubmitButton label={t('common.save')} formState={formState} />;

  return (
    <Screen
      title={t(mission ? 'missions.admin.edit' : 'missions.admin.add')}
      isScrollable
      footer={footer}
    >
      <Notice message={t('missions.admin.sourceHint')} />
      <ChoiceField
        control={control}
        name="type"
        label={t('missions.fields.type')}
        options={MISSION_TYPES.map((value) => ({ value, label: t(`missions.types.${value}`) }))}
      />
      <CountryField control={control} name="countryCode" label={t('common.country')} />
      <TextField control={control} name="city" label={t('missions.fields.city')} />
      {DETAIL_FIELDS.map((field) => (
        <TextField
          key={field.name}
          control={control}
          label={t(`missions.fields.${field.name}`)}
          isOptional
          {...field}
        />
      ))}
      <TextField
        control={control}
        name="lat"
        label={t('missions.fields.lat')}
        keyboardType={DEGREES_KEYBOARD}
      />
      <TextField
        control={control}
        name="lng"
        label={t('missions.fields.lng')}
        keyboardType={DEGREES_KEYBOARD}
      />
      <ChoiceField
        control={control}
        name="coordPrecision"
        label={t('missions.fields.coordPrecision')}
        hint={t('missions.admin.precisionHint')}
        options={COORD_PRECISIONS.map((value) => ({
          value,
          label: t(`missions.precisions.${value}`),
        }))}
      />
      <Section>
        <SwitchField
          control={control}
          name="isChecked"
          label={t('missions.admin.isChecked')}
          hint={t('missions.admin.isCheckedHint')}
        />
      </Section>
    </Screen>
  );
}
