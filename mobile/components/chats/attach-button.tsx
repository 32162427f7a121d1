import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useAccount } from '@/hooks/common/use-account';
import { CodedError } from '@/lib/api/app-error';
import { showComposerError } from '@/lib/chats/show-composer-error';
import type { LocalFile } from '@/lib/upload/file-store';
import { importPhoto, pickPhotos } from '@/lib/upload/pick-photos';

const MAX_PICKED_PHOTOS = 10;

async function takePhoto(accountId: string): Promise<LocalFile[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CodedError('permission_denied');
  const photo = (await launchCameraAsync()).assets?.[0];
  return photo ? [await importPhoto(accountId, photo)] : [];
}

export function AttachButton({ onPick }: { onPick(files: LocalFile[]): Promise<void> }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="add"
        label={t('chats.attach.title')}
        tone="accent"
        size={42}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('chats.attach.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('chats.attach.library'),
            icon: 'images-outline',
            onPress: () =>
              pickPhotos(account.id, MAX_PICKED_PHOTOS).then(onPick).catch(showComposerError),
          },
          {
            label: t('chats.attach.camera'),
            icon: 'camera-outline',
            onPress: () => takePhoto(account.id).then(onPick).catch(showComposerError),
          },
        ]}
      />
    </>
  );
}
