import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/store/hooks';
import { selectUpload } from '@/store/slices/uploads';

/** Shows the state of the current upload on the feed, and opens the upload screen. */
export function UploadPill() {
  const { t } = useTranslation();
  const upload = useAppSelector(selectUpload);
  if (!upload) return null;
  const title = t(`composer.phases.${upload.phase.name}.title`);
  const hasFailed = upload.phase.name === 'failed';
  return (
    <Touchable
      aria-label={title}
      onPress={() => router.push('/posts/upload')}
      className="ml-gutter max-w-[74%] flex-row items-center gap-2.5 self-start rounded-row border border-border bg-surface px-3 py-2"
    >
      {hasFailed ? (
        <Icon name="alert-circle-outline" tone="danger" />
      ) : (
        <Icon name="cloud-upload-outline" />
      )}
      <View className="shrink gap-1">
        <Text variant="caption" numberOfLines={2} className="font-semibold">
          {title}
        </Text>
        {!hasFailed && <ProgressBar fraction={upload.progress} label={t('composer.progress')} />}
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}
