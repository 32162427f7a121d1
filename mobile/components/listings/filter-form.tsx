import type { ListingKind } from '@eloba/contract/listings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { CityField } from '@/components/form/city-field';
import { Button } from '@/components/ui/button';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { formatNumberInput } from '@/lib/format-number';
import { listingFilterFormSchema, type MarketplaceFilter } from '@/schema/listing-filter.schema';
import { CURRENCY_OPTIONS, getPeriodOptions } from './listing-options';

interface FilterFormProps {
  kind: ListingKind;
  filter: MarketplaceFilter;
  onApply(filter: MarketplaceFilter): void;
  onReset(): void;
}

export function FilterForm({ kind, filter, onApply, onReset }: FilterFormProps) {
  const { t } = useTranslation();
  const { control, submit } = useZodForm(
    listingFilterFormSchema,
    {
      ...filter,
      minPrice: formatNumberInput(filter.minPrice),
      maxPrice: formatNumberInput(filter.maxPrice),
    },
    async (values) => onApply(values),
  );
  const currency = useWatch({ control, name: 'currency' });
  const periodOptions = getPeriodOptions(kind);

  return (
    <>
      <CityField control={control} name="city" label={t('common.city')} />
      <View className="flex-row gap-3">
        {(['minPrice', 'maxPrice'] as const).map((name) => (
          <View key={name} className="flex-1">
            <AmountField
              control={control}
              name={name}
              label={t(`listings.filter.${name}`)}
              currency={currency}
            />
          </View>
        ))}
      </View>
      <ChoiceField
        control={control}
        name="currency"
        label={t('common.currency')}
        hint={t('listings.filter.conversionHint')}
        options={CURRENCY_OPTIONS}
      />
      {periodOptions.length > 0 && (
        <ChoiceField
          control={control}
          name="pricePeriod"
          label={t('listings.fields.pricePeriod')}
          options={[{ value: null, label: t('listings.filter.anyPeriod') }, ...periodOptions]}
        />
      )}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button variant="outline" className="grow" label={t('common.clear')} onPress={onReset} />
        <Button className="grow-[3]" label={t('listings.filter.apply')} onPress={submit} />
      </View>
    </>
  );
}
