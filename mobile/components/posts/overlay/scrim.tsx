import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

const SCRIMS = {
  top: { colors: ['#000000b3', '#00000066', '#00000000'], classes: 'top-0 h-40' },
  bottom: { colors: ['#00000000', '#00000099', '#000000d9'], classes: 'bottom-0 h-1/2' },
} as const;

/** Darkens an edge of the media, so that white text stays readable on it. */
export function Scrim({ edge }: { edge: keyof typeof SCRIMS }) {
  const { colors, classes } = SCRIMS[edge];
  return (
    <View className={`pointer-events-none absolute inset-x-0 ${classes}`}>
      <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
    </View>
  );
}
