import { MAX_SOUND_TEXT_LENGTH } from '@eloba/contract/sounds';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useSoundForm } from '@/hooks/sounds/use-sound-form';
import type { LocalFile } from '@/lib/upload/file-store';
import { AudioInput } from './audio-input';

interface SoundFormProps {
  /** Adds licensed music with an artist, which only a moderator may. */
  isLicensed?: boolean;
  onCreated(soundId: string): void;
}

export function SoundForm({ isLicensed = false, onCreated }: SoundFormProps) {
  const { t } = useTranslation();
  const { form, control, progress, ...formState } = useSoundForm(isLicensed, onCreated);
  const { field, fieldState } = useController({ control, name: 'file' });

  function changeFile(file: LocalFile | null, suggestedTitle?: string) {
    field.onChange(file);
    if (suggestedTitle && !form.getValues('title')) {
      form.setValue('title', suggestedTitle, { shouldValidate: true });
    }
  }

  return (
    <>
      <Field
        label={t('sounds.audio')}
        hint={t(isLicensed ? 'sounds.licensed.rightsHint' : 'sounds.rightsHint')}
        error={fieldState.error}
      >
        <AudioInput file={field.value} isLocked={formState.isSubmitting} onChange={changeFile} />
      </Field>
      <TextField
        control={control}
        name="title"
        label={t('sounds.titleLabel')}
        maxCharacters={MAX_SOUND_TEXT_LENGTH}
      />
      {isLicensed && <TextField control={control} name="artist" label={t('sounds.artist')} />}
      {formState.isSubmitting && <ProgressBar fraction={progress} label={t('composer.progress')} />}
      <SubmitButton label={t('sounds.publish')} formState={formState} />
    </>
  );
}
