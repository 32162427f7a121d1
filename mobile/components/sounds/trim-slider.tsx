import type { Sound } from '@eloba/contract/sounds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimeSlider } from '@/components/playback/time-slider';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAudioClip } from '@/hooks/sounds/use-audio-clip';
import { formatDuration } from '@/lib/format-time';
import { Waveform } from './waveform';

interface TrimSliderProps {
  sound: Sound;
  startSec: number;
  onChange(startSec: number): void;
}

/** Chooses the second at which a sound starts, and plays it from there after every change. */
export function TrimSlider({ sound, startSec, onChange }: TrimSliderProps) {
  const { t } = useTranslation();
  const { playFrom } = useAudioClip(sound.audioUrl);
  const [draggedSec, setDraggedSec] = useState<number>();
  const { durationSec } = sound;
  const shownSec = draggedSec ?? startSec;
  const startText = t('sounds.startsAt', { time: formatDuration(shownSec) });

  const toStartSec = (seconds: number) =>
    Math.max(0, Math.min(durationSec - 1, Math.round(seconds)));

  function changeStart(seconds: number) {
    setDraggedSec(undefined);
    onChange(toStartSec(seconds));
    playFrom(toStartSec(seconds));
  }

  return (
    <>
      <TimeSlider
        label={t('sounds.start')}
        valueText={startText}
        positionSec={shownSec}
        durationSec={durationSec}
        stepSec={1}
        onDrag={(seconds) => setDraggedSec(toStartSec(seconds))}
        onChange={changeStart}
      >
        <Waveform peaks={sound.waveform} startFraction={shownSec / durationSec} endFraction={1} />
        <View
          className="absolute inset-y-0 -ml-1 w-2.5 rounded-full border-2 border-surface bg-foreground"
          style={{ left: `${(shownSec / durationSec) * 100}%` }}
        />
      </TimeSlider>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="remove"
          label={t('sounds.startEarlier')}
          tone="accent"
          size={32}
          onPress={() => changeStart(startSec - 1)}
        />
        <Text variant="caption" tone="muted" className="shrink text-center">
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
