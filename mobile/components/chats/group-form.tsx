import type { Thread, UpdateThreadInput } from '@eloba/contract/chats';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/form/photo-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { saveWithPhoto } from '@/lib/upload/save-with-photo';
import { groupChatSchema, type GroupChatValues } from '@/schema/group-chat.schema';

interface GroupFormProps {
  draftKey: string;
  defaultValues: GroupChatValues;
  submitLabel: string;
  onSave(details: UpdateThreadInput): Promise<Thread>;
  onSaved(thread: Thread): void;
}

export function GroupForm({
  draftKey,
  defaultValues,
  submitLabel,
  onSave,
  onSaved,
}: GroupFormProps) {
  const { t } = useTranslation();
  const { control, ...formState } = useDraftForm({
    schema: groupChatSchema,
    defaultValues,
    draft: { key: draftKey },
    onSubmit: ({ name, photo }) => saveWithPhoto(photo, (photoKey) => onSave({ name, photoKey })),
    onSuccess: onSaved,
  });
  return (
    <>
      <PhotoField
        control={control}
        name="photo"
        label={t('chats.group.photo')}
        shape="avatar"
        isOptional
      />
      <TextField control={control} name="name" label={t('chats.group.name')} />
      <SubmitButton label={submitLabel} formState={formState} />
    </>
  );
}
