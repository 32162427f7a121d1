import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';

interface TopicCardProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
}

/** One heading and paragraph of a document, such as the privacy notice. */
export function TopicCard({ icon, title, text, tone }: TopicCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} size={36} tone={tone} />
        <Text role="heading" variant="rowTitle" className="flex-1">
          {title}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}
