import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimeSlider } from '@/components/playback/time-slider';
import { formatDuration } from '@/lib/format-time';

// The server computes the levels, so a note that is still in the outbox has none.
const FLAT_LEVELS = new Array<number>(40).fill(0);
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;
const SEEK_STEP_SEC = 5;

interface WaveformSliderProps {
  /** Peak levels from 0 to 100. */
  levels?: number[];
  positionSec: number;
  durationSec: number;
  isOwn: boolean;
  onSeek(positionSec: number): void;
}

export function WaveformSlider({
  levels = FLAT_LEVELS,
  positionSec,
  durationSec,
  isOwn,
  onSeek,
}: WaveformSliderProps) {
  const { t } = useTranslation();
  const [draggedSec, setDraggedSec] = useState<number>();
  const playedBarCount = ((draggedSec ?? positionSec) / durationSec) * levels.length;

  function seekTo(targetSec: number) {
    setDraggedSec(undefined);
    onSeek(targetSec);
  }

  return (
    <View className="flex-1">
      <TimeSlider
        label={t('chats.voice.position')}
        valueText={formatDuration(positionSec)}
        positionSec={positionSec}
        durationSec={durationSec}
        stepSec={SEEK_STEP_SEC}
        onDrag={setDraggedSec}
        onChange={seekTo}
      >
        <View className="flex-row items-center justify-between">
          {levels.map((level, index) => (
            <View
              key={index}
              className={`w-0.5 rounded-full ${isOwn ? 'bg-accent-foreground' : 'bg-accent'} ${index < playedBarCount ? '' : 'opacity-50'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT) }}
            />
          ))}
        </View>
      </TimeSlider>
    </View>
  );
}
