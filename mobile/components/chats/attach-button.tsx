import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/hooks/common/use-account';
import { CodedError } from '@/lib/api/app-error';
import { MAX_ALBUM_SIZE } from '@/lib/chats/message-items';
import { showComposerError } from '@/lib/chats/show-composer-error';
import type { LocalFile } from '@/lib/upload/file-store';
import { importPhoto, pickPhotos } from '@/lib/upload/pick-photos';

interface AttachButtonProps {
  onPick(files: LocalFile[]): Promise<void>;
  onRecord(): void;
}

async function takePhoto(accountId: string): Promise<LocalFile[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CodedError('permission_denied');
  const photo = (await launchCameraAsync()).assets?.[0];
  return photo ? [await importPhoto(accountId, photo)] : [];
}

export function AttachButton({ onPick, onRecord }: AttachButtonProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  const options: { label: string; icon: IconName; onPress(): void }[] = [
    {
      label: t('chats.attach.library'),
      icon: 'images-outline',
      onPress: () => pickPhotos(account.id, MAX_ALBUM_SIZE).then(onPick).catch(showComposerError),
    },
    {
      label: t('chats.attach.camera'),
      icon: 'camera-outline',
      onPress: () => takePhoto(account.id).then(onPick).catch(showComposerError),
    },
    { label: t('chats.types.voice'), icon: 'mic-outline', onPress: onRecord },
  ];

  return (
    <>
      <IconButton
        icon="add"
        label={t('chats.attach.title')}
        tone="accent"
        size={42}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('chats.attach.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="flex-row flex-wrap justify-evenly gap-3 pt-1">
          {options.map(({ label, icon, onPress }) => (
            <Touchable
              key={icon}
              className="min-w-20 items-center gap-2"
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            >
              <IconCircle name={icon} size={54} />
              <Text variant="label">{label}</Text>
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
}
