import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A dark pill in the top right corner of a photo. */
export function PhotoCounter({ text }: { text: string }) {
  return (
    <View
      aria-hidden
      className="absolute right-2.5 top-2.5 flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5"
    >
      <Icon name="images-outline" size={12} tone="onMedia" />
      <Text variant="caption" tone="onMedia">
        {text}
      </Text>
    </View>
  );
}
