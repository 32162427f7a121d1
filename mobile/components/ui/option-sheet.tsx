import { View } from 'react-native';
import { ChoiceCard } from './choice-card';
import type { SingleChoiceProps } from './options';
import { Sheet, type SheetProps } from './sheet';

/** A sheet of radio options that closes on a choice. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SingleChoiceProps<Value> & Omit<SheetProps, 'children' | 'height'>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-2">
        {options.map((option) => (
          <ChoiceCard
            key={option.label}
            title={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
