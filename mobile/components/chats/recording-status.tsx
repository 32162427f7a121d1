import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/lib/format-time';

export function RecordingStatus({
  durationSec,
  onCancel,
}: {
  durationSec: number;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('chats.voice.cancel')}
        tone="danger"
        size={42}
        onPress={onCancel}
      />
      <View role="timer" className="min-h-11 flex-1 flex-row items-center gap-2 px-3">
        <View className="size-2.5 rounded-full bg-danger" />
        <Text variant="label">{formatDuration(durationSec)}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1 text-right">
          {t('chats.types.voice')}
        </Text>
      </View>
    </>
  );
}
