import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

// Black at 55% gives white text a contrast of 4.7:1 on white media.
const FADE_COLORS = ['#0000008c', '#00000076', '#00000046', '#00000016', '#00000000'] as const;

const FADES = {
  top: { classes: '-bottom-24 h-24', start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  bottom: { classes: '-top-32 h-32', start: { x: 0.5, y: 1 }, end: { x: 0.5, y: 0 } },
};

/** Darkens the media behind its whole parent, which lies on the screen's `edge`, then fades out. */
export function Scrim({ edge }: { edge: keyof typeof FADES }) {
  const { classes, ...direction } = FADES[edge];
  return (
    <View className="pointer-events-none absolute inset-0 bg-black/55">
      <View className={`absolute inset-x-0 ${classes}`}>
        <LinearGradient {...direction} colors={FADE_COLORS} style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}
