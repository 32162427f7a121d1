import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  const widthRef = useRef(1);
  const playedBarCount = (positionSec / durationSec) * levels.length;
  const seekTo = (targetSec: number) => onSeek(Math.min(Math.max(targetSec, 0), durationSec));

  return (
    <View
      accessible
      role="slider"
      aria-label={t('chats.voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(positionSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC)
      }
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        seekTo((nativeEvent.locationX / widthRef.current) * durationSec)
      }
      pointerEvents="box-only"
      className="h-11 flex-1 flex-row items-center justify-between"
    >
      {levels.map((level, index) => (
        <View
          key={index}
          className={`w-0.5 rounded-full ${isOwn ? 'bg-accent-foreground' : 'bg-accent'} ${index < playedBarCount ? '' : 'opacity-50'}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}
