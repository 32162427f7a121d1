import { View } from 'react-native';
import { Text } from '@/components/ui/text';

export function FigureList({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <View className="gap-1 rounded-[14px] bg-background px-3 py-2.5">
      {figures.map(([label, value]) => (
        <View
          key={label}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3"
        >
          <Text variant="caption" tone="muted" className="shrink">
            {label}
          </Text>
          <Text variant="label" className="ml-auto">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
