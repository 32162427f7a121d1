import type { SoundSummary } from '@eloba/contract/sounds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/common/use-preference';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

/** The mute switch, and the name of the sound when the post's audio is one. */
export function SoundLine({ sound }: { sound: SoundSummary | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isMuted = usePreference('isMuted');
  return (
    <View className="-ml-1 flex-row items-center gap-1">
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        tone="onMedia"
        size={36}
        label={t(isMuted ? 'posts.unmute' : 'posts.mute')}
        onPress={() => dispatch(preferencesChanged({ isMuted: !isMuted }))}
      />
      {sound && (
        <Text variant="caption" tone="onMedia" numberOfLines={1} className="shrink">
          {`${getSoundTitle(sound)} · ${sound.artist}`}
        </Text>
      )}
    </View>
  );
}
