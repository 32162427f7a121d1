import { ScrollView, View } from 'react-native';
import type { SingleChoiceProps } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

export function UnderlineTabs<Value>({ options, value, onChange }: SingleChoiceProps<Value>) {
  return (
    <ScrollView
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
