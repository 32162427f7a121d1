import { View } from 'react-native';
import type { SingleChoiceProps } from './options';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export function PillSwitch<Value>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const shapeClasses = useIsLargeText() ? 'flex-wrap rounded-sheet' : 'rounded-full';
  return (
    <View role="tablist" className={`flex-row border border-border bg-surface p-1 ${shapeClasses}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`shrink grow items-center justify-center rounded-full px-2 ${isSelected ? 'bg-accent' : 'bg-surface'}`}
          >
            <Text
              variant="label"
              tone={isSelected ? 'onAccent' : 'muted'}
              className="text-center text-[13px] leading-[18px]"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
