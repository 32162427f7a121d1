import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { usePreference } from '@/hooks/common/use-preference';
import { formatMoney } from '@/lib/format-number';
import type { MarketplaceFilter } from '@/schema/listing-filter.schema';

interface ActiveFiltersProps {
  filter: MarketplaceFilter;
  onChange(filter: MarketplaceFilter): void;
}

/** One removable chip for each filter that is set. */
export function ActiveFilters({ filter, onChange }: ActiveFiltersProps) {
  const { t } = useTranslation();
  const language = usePreference('language');

  function formatBound(name: 'minPrice' | 'maxPrice') {
    if (filter[name] === null) return null;
    return t(`listings.filter.bounds.${name}`, {
      amount: formatMoney(filter[name], filter.currency),
    });
  }

  const labels = {
    city: filter.city?.names[language],
    minPrice: formatBound('minPrice'),
    maxPrice: formatBound('maxPrice'),
    pricePeriod: filter.pricePeriod && t(`listings.periods.${filter.pricePeriod}`),
  };
  return (
    <View className="flex-row flex-wrap gap-2 px-gutter">
      {Object.entries(labels).map(([name, label]) =>
        label ? (
          <Chip
            key={name}
            label={label}
            icon="close"
            accessibilityLabel={t('listings.filter.remove', { label })}
            onPress={() => onChange({ ...filter, [name]: null })}
          />
        ) : null,
      )}
    </View>
  );
}
