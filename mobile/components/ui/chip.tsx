import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import type { SingleChoiceProps } from './options';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSelectionScroll } from './use-selection-scroll';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({ label, icon, isSelected = false, role = 'button', ...props }: ChipProps) {
  const colors = isSelected ? 'border-accent bg-accent' : 'border-border bg-surface';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => props.onPress()}
      onLayout={props.onLayout}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-2 ${colors}`}
    >
      {icon && <Icon name={icon} size={16} tone={isSelected ? 'onAccent' : 'accent'} />}
      <Text variant="label" tone={isSelected ? 'onAccent' : 'default'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  label: string;
  /** Scrolls sideways from edge to edge instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const { scrollRef, handleOptionLayout } = useSelectionScroll(selectedLabel);
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${isScrollable ? 'px-gutter' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={isScrollable ? (event) => handleOptionLayout(option.label, event) : undefined}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}
