import { ScrollView, View } from 'react-native';
import type { SingleChoiceProps } from './options';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSelectionScroll } from './use-selection-scroll';

export function UnderlineTabs<Value>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const { scrollRef, handleOptionLayout } = useSelectionScroll(selectedLabel);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0 border-b border-border"
      contentContainerClassName="grow"
    >
      <View role="tablist" className="grow flex-row">
        {options.map(({ value: optionValue, label }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={optionValue === value}
            onPress={() => onChange(optionValue)}
            onLayout={(event) => handleOptionLayout(label, event)}
            className={`min-h-12 grow items-center justify-center border-b-[3px] px-3 ${optionValue === value ? 'border-accent' : 'border-transparent'}`}
          >
            <Text variant="label" tone={optionValue === value ? 'default' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}
