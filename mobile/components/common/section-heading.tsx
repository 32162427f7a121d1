import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

export function SectionHeading({ title, action }: { title: string; action?: ButtonProps }) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <Text role="heading" variant="rowTitle" className="max-w-full py-2 font-bold">
        {title}
      </Text>
      {action && (
        <Button
          isCompact
          variant="ghost"
          className="min-w-11 px-1"
          accessibilityLabel={`${action.label}: ${title}`}
          {...action}
        />
      )}
    </View>
  );
}
