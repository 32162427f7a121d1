import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { useSlideIndex } from '@/hooks/posts/use-nearest-index';

const MAX_DOT_COUNT = 9;

export function SlideDots({ progress, total }: { progress: SharedValue<number>; total: number }) {
  const { t } = useTranslation();
  const slideIndex = useSlideIndex(progress, total);
  const dotCount = Math.min(total, MAX_DOT_COUNT);
  const firstIndex = Math.max(0, Math.min(slideIndex - Math.floor(dotCount / 2), total - dotCount));
  return (
    <View
      accessible
      role="img"
      aria-label={t('posts.photoPosition', { position: slideIndex + 1, total })}
      className="flex-row items-center justify-center gap-1.5"
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          className={`h-[7px] rounded-full ${firstIndex + index === slideIndex ? 'w-[22px] bg-white' : 'w-[7px] bg-white/50'}`}
        />
      ))}
      {total > dotCount && (
        <Text
          variant="caption"
          tone="onMedia"
          allowFontScaling={false}
        >{`${slideIndex + 1}/${total}`}</Text>
      )}
    </View>
  );
}

export function VideoProgress({
  positionSec,
  durationSec,
}: {
  positionSec: SharedValue<number>;
  durationSec: number;
}) {
  const fillStyle = useAnimatedStyle(() => ({
    transformOrigin: 'left',
    transform: [{ scaleX: Math.min(1, positionSec.get() / durationSec) }],
  }));
  return (
    <View className="overflow-hidden rounded-full bg-white/30">
      <Animated.View style={fillStyle}>
        <View className="h-[3px] bg-white" />
      </Animated.View>
    </View>
  );
}
