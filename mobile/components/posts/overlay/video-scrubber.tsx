import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { TimeSlider } from '@/components/playback/time-slider';
import { Text } from '@/components/ui/text';
import { useRoundedValue } from '@/hooks/posts/use-rounded-value';
import { formatDuration } from '@/lib/format-time';

const ACCESSIBILITY_STEP_COUNT = 10;

interface VideoScrubberProps {
  positionSec: SharedValue<number>;
  durationSec: number;
  isDragging: boolean;
  onDrag(positionSec: number): void;
  onSeek(positionSec: number): void;
}

export function VideoScrubber({
  positionSec,
  durationSec,
  isDragging,
  onDrag,
  onSeek,
}: VideoScrubberProps) {
  const { t } = useTranslation();
  const roundedSec = useRoundedValue(positionSec);
  const times = { position: formatDuration(roundedSec), duration: formatDuration(durationSec) };
  // A transform, because a width would cost a layout pass on every update.
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${Math.min(1, positionSec.get() / durationSec) * 100 - 100}%` }],
  }));

  return (
    <View>
      <TimeSlider
        label={t('posts.videoPosition')}
        valueText={t('posts.videoTime', times)}
        positionSec={roundedSec}
        durationSec={durationSec}
        stepSec={Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT)}
        onDrag={onDrag}
        onChange={onSeek}
      >
        <View className="overflow-hidden rounded-full bg-white/30">
          <Animated.View style={progressStyle}>
            <View className={`bg-white ${isDragging ? 'h-2' : 'h-[3px]'}`} />
          </Animated.View>
        </View>
        <View className="pointer-events-none absolute inset-0 justify-center">
          <Animated.View style={progressStyle}>
            <View
              className={`self-end rounded-full bg-white ${isDragging ? '-mr-2.5 size-5' : '-mr-[5px] size-2.5'}`}
            />
          </Animated.View>
        </View>
      </TimeSlider>
      {isDragging && (
        <View className="pointer-events-none absolute inset-x-0 bottom-14 items-center">
          <Text variant="display" tone="onMedia">{`${times.position} / ${times.duration}`}</Text>
        </View>
      )}
    </View>
  );
}
