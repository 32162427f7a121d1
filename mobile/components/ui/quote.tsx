import { View } from 'react-native';
import { Text } from './text';

/** A member's own words inside a card. Renders nothing for empty text. */
export function Quote({ text }: { text: string }) {
  if (!text) return null;
  return (
    <View className="rounded-[14px] border border-border bg-surface-secondary p-3">
      <Text selectable>{text}</Text>
    </View>
  );
}
