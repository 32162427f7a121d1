import { View } from 'react-native';
import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

/** A full-width radio option that fills with the accent colour when selected. */
export function ChoiceCard({ title, subtitle, icon, isSelected, onPress }: ChoiceCardProps) {
  const isLargeText = useIsLargeText();
  const colors = isSelected ? 'border-accent bg-accent' : 'border-border bg-surface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-[58px] flex-row items-center gap-3 rounded-card border px-4 py-3 ${colors}`}
    >
      {icon && !isLargeText && <IconCircle name={icon} />}
      <View className="flex-1">
        <Text variant="rowTitle" tone={isSelected ? 'onAccent' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone={isSelected ? 'onAccent' : 'muted'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        tone={isSelected ? 'onAccent' : 'muted'}
      />
    </Touchable>
  );
}
