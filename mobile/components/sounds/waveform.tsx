import { View } from 'react-native';

const MIN_BAR_PERCENT = 10;

interface WaveformProps {
  /** Levels from 0 to 100. */
  peaks: number[];
  /** The highlighted range, as fractions of the duration. */
  startFraction?: number;
  endFraction: number;
}

export function Waveform({ peaks, startFraction = 0, endFraction }: WaveformProps) {
  return (
    <View aria-hidden className="h-9 flex-row items-center gap-0.5">
      {peaks.map((peak, index) => {
        const fraction = (index + 0.5) / peaks.length;
        const isHighlighted = fraction >= startFraction && fraction <= endFraction;
        return (
          <View
            key={index}
            className={`flex-1 rounded-full ${isHighlighted ? 'bg-accent' : 'bg-field-border'}`}
            style={{ height: `${Math.max(MIN_BAR_PERCENT, peak)}%` }}
          />
        );
      })}
    </View>
  );
}
