import type { Group } from '@eloba/contract/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/form/photo-field';
import { SubmitButton } from '@/components/form/submit-button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { saveWithPhoto } from '@/lib/upload/save-with-photo';
import { groupCoverFormSchema } from '@/schema/group-cover.schema';
import { useSetGroupCoverMutation } from '@/store/api/groups-api';

function CoverForm({ group, onSaved }: { group: Group; onSaved(): void }) {
  const { t } = useTranslation();
  const [setGroupCover] = useSetGroupCoverMutation();
  const { control, ...formState } = useZodForm(
    groupCoverFormSchema,
    { cover: group.cover?.url ?? null },
    async ({ cover }) => {
      await saveWithPhoto(cover, async (coverKey) => {
        if (coverKey !== undefined) await setGroupCover({ groupId: group.id, coverKey }).unwrap();
      });
      onSaved();
    },
  );
  return (
    <>
      <PhotoField
        control={control}
        name="cover"
        shape="cover"
        label={t('groups.cover')}
        hint={t('groups.coverHint')}
      />
      <SubmitButton label={t('common.save')} formState={formState} />
    </>
  );
}

export function CoverEditor({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="camera-outline"
        tone="onMedia"
        label={t('groups.changeCover')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('groups.changeCover')} isOpen={isOpen} onClose={closeSheet}>
        <CoverForm group={group} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
