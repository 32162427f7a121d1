import { useState } from 'react';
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
  onDrag(positionSec: number): void;
  onSeek(positionSec: number): void;
}

export function VideoScrubber({ positionSec, durationSec, onDrag, onSeek }: VideoScrubberProps) {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);
  const roundedSec = useRoundedValue(positionSec);
  const times = { position: formatDuration(roundedSec), duration: formatDuration(durationSec) };
  // A transform, because a width would cost a layout pass on every update.
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${Math.min(1, positionSec.get() / durationSec) * 100 - 100}%` }],
  }));

  function handleDrag(targetSec: number) {
    setIsDragging(true);
    onDrag(targetSec);
  }

  function handleChange(targetSec: number) {
    setIsDragging(false);
    onSeek(targetSec);
  }

  return (
    <View>
      <TimeSlider
        label={t('posts.videoPosition')}
        valueText={t('posts.videoTime', times)}
        positionSec={roundedSec}
        durationSec={durationSec}
        stepSec={Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT)}
        onDrag={handleDrag}
        onChange={handleChange}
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
        <View className="pointer-events-none absolute inset-x-0 bottom-20 items-center">
          <View className="rounded-full border border-border bg-surface px-5 py-2">
            <Text variant="title">{`${times.position} / ${times.duration}`}</Text>
          </View>
        </View>
      )}
    </View>
  );
}
