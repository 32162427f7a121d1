import { useState } from 'react';
import { CodedError } from '@/lib/api/app-error';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { uploadAndProcessFile } from '@/lib/upload/upload-and-process';
import { soundFormSchema } from '@/schema/sound.schema';
import { useCreateSoundMutation } from '@/store/api/sounds-api';
import { useFormDraft } from '../common/use-form-draft';
import { useZodForm } from '../common/use-zod-form';

export function useSoundForm(isLicensed: boolean, onCreated: (soundId: string) => void) {
  const [createSound] = useCreateSoundMutation();
  const [progress, setProgress] = useState(0);

  const soundForm = useZodForm(
    soundFormSchema,
    { file: null, title: '', ...(isLicensed && { artist: '' }) },
    async ({ file, ...texts }) => {
      const audioKey = await uploadAndProcessFile(file, {
        onProgress: (uploadedBytes) => setProgress(uploadedBytes / file.size),
      });
      const sound = await createSound({ ...texts, audioKey }).unwrap();
      if (sound.failureCode) throw new CodedError(sound.failureCode);
      await Promise.all([deleteDraft(), deleteLocalFile(file)]);
      onCreated(sound.id);
    },
  );
  const { deleteDraft } = useFormDraft(soundForm.form, {
    key: isLicensed ? 'licensed-sound' : 'sound',
  });

  return { ...soundForm, progress };
}
