import type { Currency } from '@eloba/contract/common';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/chip';

interface CurrencySwitchProps<Code> {
  label: string;
  currencies: readonly Code[];
  value: Code;
  onChange(currency: Code): void;
}

export function CurrencySwitch<Code extends Currency>({
  currencies,
  ...groupProps
}: CurrencySwitchProps<Code>) {
  const options = currencies.map((value) => ({ value, label: value }));
  return (
    <View className="-mx-gutter">
      <ChipGroup isScrollable options={options} {...groupProps} />
    </View>
  );
}
