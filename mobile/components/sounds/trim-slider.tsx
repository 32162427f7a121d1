import type { Sound } from '@eloba/contract/sounds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAudioClip } from '@/hooks/sounds/use-audio-clip';
import { formatDuration } from '@/lib/format-time';
import { Waveform } from './waveform';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimSliderProps {
  sound: Sound;
  startSec: number;
  onChange(startSec: number): void;
}

/** Chooses the second at which a sound starts, and plays it from there after every change. */
export function TrimSlider({ sound, startSec, onChange }: TrimSliderProps) {
  const { t } = useTranslation();
  const { playFrom } = useAudioClip(sound.audioUrl);
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const { durationSec } = sound;
  const shownSec = draggedSec ?? startSec;
  const startText = t('sounds.startsAt', { time: formatDuration(shownSec) });

  const clampSeconds = (seconds: number) => Math.max(0, Math.min(durationSec - 1, seconds));
  const convertToSeconds = (x: number) => clampSeconds(Math.round((x / width) * durationSec));

  function changeStart(seconds: number) {
    onChange(clampSeconds(seconds));
    playFrom(clampSeconds(seconds));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => setDraggedSec(convertToSeconds(x)))
    .onEnd(({ x }) => changeStart(convertToSeconds(x)))
    .onFinalize(() => setDraggedSec(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => changeStart(convertToSeconds(x)));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label={t('sounds.start')}
          aria-valuemin={0}
          aria-valuemax={durationSec - 1}
          aria-valuenow={shownSec}
          aria-valuetext={startText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            changeStart(startSec + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
          className="h-12 justify-center"
        >
          <Waveform peaks={sound.waveform} startFraction={shownSec / durationSec} endFraction={1} />
          <View
            className="absolute inset-y-0 -ml-1 w-2.5 rounded-full border-2 border-surface bg-foreground"
            style={{ left: `${(shownSec / durationSec) * 100}%` }}
          />
        </View>
      </GestureDetector>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="remove"
          label={t('sounds.startEarlier')}
          tone="accent"
          size={32}
          onPress={() => changeStart(startSec - 1)}
        />
        <Text variant="caption" tone="muted">
          {startText}
        </Text>
        <IconButton
          icon="add"
          label={t('sounds.startLater')}
          tone="accent"
          size={32}
          onPress={() => changeStart(startSec + 1)}
        />
      </View>
    </>
  );
}
