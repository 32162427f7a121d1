import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/store/hooks';
import { selectUpload } from '@/store/slices/uploads';

// Clears the feed's header and the offline banner.
const TOP_OFFSET = 112;

/** Floats over the feed while a post is on its way, and leads back to the upload screen. */
export function UploadPill() {
  const { t } = useTranslation();
  const upload = useAppSelector(selectUpload);
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  if (!upload) return null;
  const title = t(`composer.phases.${upload.phase.name}.title`);
  const hasFailed = upload.phase.name === 'failed';
  return (
    <Touchable
      aria-label={title}
      onPress={() => router.push('/posts/upload')}
      className="absolute left-gutter max-w-[70%] justify-center gap-1 rounded-row border border-border bg-surface px-3.5 py-2 shadow-floating"
      style={{ top }}
    >
      <Text variant="caption" tone={hasFailed ? 'danger' : 'default'} className="font-semibold">
        {title}
      </Text>
      {!hasFailed && <ProgressBar fraction={upload.progress} label={t('composer.progress')} />}
    </Touchable>
  );
}
