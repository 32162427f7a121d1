import { MAX_SOUND_TEXT_LENGTH } from '@eloba/contract/sounds';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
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
  const { form, control, submit, submitError, isSubmitting, progress } = useSoundForm(
    isLicensed,
    onCreated,
  );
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
        <AudioInput file={field.value} isLocked={isSubmitting} onChange={changeFile} />
      </Field>
      <TextField
        control={control}
        name="title"
        label={t('sounds.titleLabel')}
        maxCharacters={MAX_SOUND_TEXT_LENGTH}
      />
      {isLicensed && <TextField control={control} name="artist" label={t('sounds.artist')} />}
      {isSubmitting && <ProgressBar fraction={progress} label={t('composer.progress')} />}
      <ErrorNotice error={submitError} />
      <Button label={t('sounds.publish')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
