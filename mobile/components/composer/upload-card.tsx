import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalImage } from '@/components/common/local-image';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useWakeLock } from '@/hooks/common/use-wake-lock';
import { useDraftValue } from '@/hooks/composer/use-draft-value';
import { translateError } from '@/lib/api/app-error';
import type { PostUpload } from '@/store/slices/uploads';
import { VideoPreview } from './video-preview';

export function UploadCard({ upload: { phase, progress } }: { upload: PostUpload }) {
  const { t } = useTranslation();
  const files = useDraftValue('files');
  const isVideo = useDraftValue('kind') === 'video';
  const failedIndex = phase.name === 'failed' && files.length > 1 ? phase.fileIndex : undefined;
  const shownFile = files[failedIndex ?? 0];
  useWakeLock(phase.name === 'uploading');

  return (
    <Card className="gap-4 rounded-sheet py-6">
      <View className="h-44 w-33 items-center justify-center self-center overflow-hidden rounded-row bg-tint">
        <Icon name={isVideo ? 'videocam-outline' : 'image-outline'} size={32} />
        {shownFile && isVideo && <VideoPreview file={shownFile} contentFit="cover" />}
        {shownFile && !isVideo && <LocalImage file={shownFile} className="absolute inset-0" />}
      </View>
      <View aria-live="polite" className="gap-1">
        <Text variant="title" className="text-center">
          {t(`composer.phases.${phase.name}.title`)}
        </Text>
        <Text tone="muted" className="text-center">
          {t(`composer.phases.${phase.name}.message`)}
        </Text>
      </View>
      {phase.name === 'failed' ? (
        <Notice
          tone="danger"
          title={
            failedIndex === undefined ? undefined : t('composer.photo', { number: failedIndex + 1 })
          }
          message={translateError(phase.error)}
        />
      ) : (
        <View className="min-h-6 flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar fraction={progress} label={t('composer.progress')} />
          </View>
          {phase.name === 'processing' ? (
            <Spinner />
          ) : (
            <Text variant="label" tone="accent">{`${Math.round(progress * 100)}%`}</Text>
          )}
        </View>
      )}
    </Card>
  );
}
