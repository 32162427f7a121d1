import type { Sound } from '@eloba/contract/sounds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useSoundActions } from '@/hooks/sounds/use-sound-actions';
import { formatDuration } from '@/lib/format-time';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { PreviewButton } from './preview-button';

interface SoundRowProps {
  sound: Sound;
  /** Replaces opening Sound Detail. */
  onPress?(): void;
  /** Replaces the save button. */
  actions?: ReactNode;
}

export function SaveSoundButton({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const { toggleSaved } = useSoundActions(sound);
  const title = getSoundTitle(sound);
  return (
    <IconButton
      icon={sound.isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(sound.isSaved ? 'sounds.unsaveNamed' : 'sounds.saveNamed', { title })}
      tone="accent"
      size={36}
      isPlain
      onPress={toggleSaved}
    />
  );
}

export function SoundRow({ sound, onPress, actions }: SoundRowProps) {
  const { t } = useTranslation();
  const title = getSoundTitle(sound);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const details = [
    formatDuration(sound.durationSec),
    t('posts.postCount', { count: sound.useCount }),
  ];
  return (
    <View className="flex-row items-center rounded-row border border-border bg-surface py-1.5 pl-3 pr-1">
      <PreviewButton url={sound.audioUrl} title={title} />
      <Touchable
        className="flex-1 justify-center py-1 pl-3"
        onPress={() => (onPress ? onPress() : router.push(`/sounds/${sound.id}`))}
      >
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {sound.artist}
        </Text>
        <Text variant="caption" tone="muted">
          {details.join(separator)}
        </Text>
      </Touchable>
      {actions ?? <SaveSoundButton sound={sound} />}
    </View>
  );
}
