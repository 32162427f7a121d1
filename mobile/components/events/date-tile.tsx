import dayjs from 'dayjs';
import { View } from 'react-native';
import { Eyebrow } from '@/components/ui/eyebrow';
import { Text } from '@/components/ui/text';

export function DateTile({ time }: { time: string }) {
  const date = dayjs(time);
  return (
    <View className="min-h-14 min-w-14 items-center justify-center self-start rounded-2xl bg-tint px-1.5 py-1">
      <Eyebrow text={date.format('MMM').replace('.', '')} />
      <Text variant="title">{date.date()}</Text>
    </View>
  );
}
