import { MAX_POST_PHOTOS } from '@eloba/contract/posts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, IconCircle, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDraftValue } from '@/hooks/composer/use-draft-value';
import type { MediaImport } from '@/hooks/composer/use-media-import';
import { pickPhotos } from '@/lib/upload/pick-photos';
import { pickVideo } from '@/lib/upload/pick-video';
import { DraftPhotoGrid } from './draft-photo-grid';
import { RemoveFileButton } from './remove-file-button';
import { VideoPreview } from './video-preview';

const openCamera = () => router.push('/posts/camera');

function SourceButton(props: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable className="grow items-center gap-1.5" onPress={() => props.onPress()}>
      <IconCircle name={props.icon} size={54} />
      <Text variant="label" className="text-center">
        {props.label}
      </Text>
    </Touchable>
  );
}

export function DraftMedia({ isImporting, importMedia }: MediaImport) {
  const { t } = useTranslation();
  const files = useDraftValue('files');
  const kind = useDraftValue('kind');
  const [firstFile] = files;
  const remainingCount = MAX_POST_PHOTOS - files.length;
  const addPhotos = () =>
    importMedia('photos', (accountId) => pickPhotos(accountId, remainingCount));
  const addVideo = () => importMedia('video', pickVideo);

  if (!firstFile) {
    return (
      <View className="gap-4 rounded-row border border-dashed border-accent bg-surface px-3 py-7">
        <View className="min-h-20 flex-row flex-wrap content-center items-center justify-center gap-3">
          {isImporting ? (
            <Spinner />
          ) : (
            <>
              <SourceButton
                icon="images-outline"
                label={t('composer.photos')}
                onPress={addPhotos}
              />
              <SourceButton
                icon="videocam-outline"
                label={t('composer.video')}
                onPress={addVideo}
              />
              <SourceButton
                icon="camera-outline"
                label={t('composer.camera')}
                onPress={openCamera}
              />
            </>
          )}
        </View>
        <Text variant="caption" tone="muted" className="text-center">
          {t('composer.mediaLimits', { limit: MAX_POST_PHOTOS })}
        </Text>
      </View>
    );
  }

  if (kind === 'video') {
    return (
      <View className="h-60 items-center justify-center overflow-hidden rounded-row bg-black">
        <Icon name="videocam-outline" size={32} tone="onMedia" />
        <VideoPreview file={firstFile} contentFit="contain" />
        <RemoveFileButton file={firstFile} label={t('composer.removeVideo')} />
      </View>
    );
  }

  return (
    <View className="gap-2">
      <DraftPhotoGrid files={files} />
      {remainingCount > 0 && (
        <View className="flex-row gap-2">
          <Button
            variant="tinted"
            isCompact
            className="flex-1"
            icon="images-outline"
            label={t('composer.photos')}
            isLoading={isImporting}
            onPress={addPhotos}
          />
          <Button
            variant="tinted"
            isCompact
            className="flex-1"
            icon="camera-outline"
            label={t('composer.camera')}
            isDisabled={isImporting}
            onPress={openCamera}
          />
        </View>
      )}
    </View>
  );
}
