import { useState } from 'react';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { CodedError } from '@/lib/api/app-error';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { uploadAndProcessFile } from '@/lib/upload/upload-and-process';
import { soundFormSchema } from '@/schema/sound.schema';
import { useCreateSoundMutation } from '@/store/api/sounds-api';

export function useSoundForm(isLicensed: boolean, onCreated: (soundId: string) => void) {
  const [createSound] = useCreateSoundMutation();
  const [progress, setProgress] = useState(0);

  const soundForm = useDraftForm({
    schema: soundFormSchema,
    defaultValues: { file: null, title: '', ...(isLicensed && { artist: '' }) },
    draft: { key: isLicensed ? 'licensed-sound' : 'sound' },
    async onSubmit({ file, ...texts }) {
      const audioKey = await uploadAndProcessFile(file, {
        onProgress: (uploadedBytes) => setProgress(uploadedBytes / file.size),
      });
      const sound = await createSound({ ...texts, audioKey }).unwrap();
      if (sound.failureCode) throw new CodedError(sound.failureCode);
      await deleteLocalFile(file);
      return sound.id;
    },
    onSuccess: onCreated,
  });

  return { ...soundForm, progress };
}
