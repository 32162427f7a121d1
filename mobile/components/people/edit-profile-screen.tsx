import { MAX_BIO_LENGTH } from '@eloba/contract/people';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { CityField } from '@/components/form/city-field';
import { CountryField } from '@/components/form/country-field';
import { PhotoField } from '@/components/form/photo-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { IconButton } from '@/components/ui/icon-button';
import { useProfileForm } from '@/hooks/people/use-profile-form';
import { requestConfirmation } from '@/lib/confirmation';
import { CvFields } from './cv-fields';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { control, hasChanges, discardChanges, ...formState } = useProfileForm();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('people.edit.discardTitle'),
      confirmLabel: t('people.edit.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardChanges();
  }

  return (
    <Screen
      isScrollable
      title={t('people.edit.title')}
      actions={
        hasChanges && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('people.edit.undo')}
            onPress={confirmDiscard}
          />
        )
      }
      footer={<SubmitButton label={t('common.save')} formState={formState} />}
    >
      <PhotoField
        control={control}
        name="avatar"
        shape="avatar"
        label={t('people.edit.photo')}
        isOptional
      />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.onboarding.displayName.label')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="bio"
        label={t('people.edit.bio')}
        maxCharacters={MAX_BIO_LENGTH}
        multiline
        isOptional
      />
      <TextField
        control={control}
        name="skills"
        label={t('people.edit.skills')}
        hint={t('people.edit.skillsHint')}
        isOptional
      />
      <CityField control={control} name="homeCity" label={t('auth.onboarding.homeCityId.name')} />
      <CountryField
        control={control}
        name="countryCode"
        label={t('auth.onboarding.countryCode.name')}
        hint={t('auth.onboarding.countryCode.subtitle')}
      />
      <CvFields control={control} />
    </Screen>
  );
}
