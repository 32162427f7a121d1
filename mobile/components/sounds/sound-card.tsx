import type { Sound } from '@eloba/contract/sounds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAudioClip } from '@/hooks/sounds/use-audio-clip';
import { formatDuration } from '@/lib/format-time';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { PreviewButton } from './preview-button';
import { Waveform } from './waveform';

export function SoundCard({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const { positionSec } = useAudioClip(sound.audioUrl);
  const title = getSoundTitle(sound);
  return (
    <Card className="mx-gutter mb-4 mt-2 gap-4 rounded-sheet">
      <View className="flex-row items-center gap-4">
        <IconCircle name="disc" size={72} tone="onAccent" />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text tone="muted">{sound.artist}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {sound.isOriginal ? (
          <Badge icon="mic-outline" label={t('sounds.original')} />
        ) : (
          <Badge icon="ribbon-outline" label={t('sounds.licensed.badge')} />
        )}
        <Badge icon="albums-outline" label={t('posts.postCount', { count: sound.useCount })} />
      </View>
      <View className="flex-row items-center gap-3">
        <PreviewButton url={sound.audioUrl} title={title} />
        <View className="flex-1">
          <Waveform peaks={sound.waveform} endFraction={positionSec / sound.durationSec} />
        </View>
        <Text variant="caption" tone="muted">
          {formatDuration(sound.durationSec)}
        </Text>
      </View>
    </Card>
  );
}
