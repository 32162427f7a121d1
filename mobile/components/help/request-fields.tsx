import { HELP_CATEGORIES, HELP_URGENCIES, MAX_HELP_TEXT_LENGTH } from '@eloba/contract/help';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/choice-field';
import { CityField } from '@/components/form/city-field';
import { TextField } from '@/components/form/text-field';
import type { HelpFormValues } from '@/schema/help-request.schema';
import { CATEGORY_ICONS } from './category-icons';
import { LocationField } from './location-field';

export function RequestFields({ control }: { control: Control<HelpFormValues, unknown> }) {
  const { t } = useTranslation();
  const sharesContact = useWatch({ control, name: 'sharesContact' });
  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('help.form.text')}
        hint={t('help.form.textHint')}
        multiline
        maxCharacters={MAX_HELP_TEXT_LENGTH}
      />
      <ChoiceField
        control={control}
        name="urgency"
        label={t('help.form.urgency')}
        hint={t('help.form.urgencyHint')}
        options={HELP_URGENCIES.map((value) => ({ value, label: t(`help.urgencies.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('help.form.category')}
        options={HELP_CATEGORIES.map((value) => ({
          value,
          label: t(`help.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <CityField control={control} name="city" label={t('common.city')} />
      <ChoiceField
        control={control}
        name="sharesContact"
        label={t('help.form.contact')}
        options={[
          { value: false, label: t('help.form.contactByChat'), icon: 'chatbubble-outline' },
          { value: true, label: t('help.form.contactByOther'), icon: 'call-outline' },
        ]}
      />
      {sharesContact && (
        <TextField
          control={control}
          name="contactPref"
          label={t('help.contactDetails')}
          hint={t('help.form.contactHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <LocationField control={control} />
    </>
  );
}
