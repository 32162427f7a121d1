import type { SoundSummary } from '@eloba/contract/sounds';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { IconCircle } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { getSoundTitle } from '@/lib/sounds/sound-title';

const ROTATION_TIMING = { duration: 5000, easing: Easing.linear };

export function SoundDisc({ sound, isSpinning }: { sound: SoundSummary; isSpinning: boolean }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const angle = useSharedValue(0);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    if (!isSpinning || isMotionReduced) return;
    angle.set(withRepeat(withTiming(angle.get() + 360, ROTATION_TIMING), -1));
    return () => cancelAnimation(angle);
  }, [angle, isSpinning, isMotionReduced]);

  return (
    <Touchable
      aria-label={t('posts.openSound', { title: getSoundTitle(sound) })}
      onPress={() => router.push(`/sounds/${sound.id}`)}
    >
      <Animated.View style={discStyle}>
        <View className="size-12 items-center justify-center rounded-full border border-white/40 bg-black">
          <View className="size-9 items-center justify-center rounded-full border border-white/25">
            <IconCircle name="musical-notes" size={26} tone="onAccent" />
          </View>
        </View>
      </Animated.View>
    </Touchable>
  );
}
