import type { ListingCategory, ListingKind } from '@eloba/contract/listings';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { ChipGroup } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { PillSwitch } from '@/components/ui/pill-switch';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import type { EmptyStateProps } from '@/components/ui/states';
import { useAccount } from '@/hooks/common/use-account';
import { getLocalCurrency } from '@/lib/listings/local-currency';
import { type MarketplaceFilter, NO_PRICE_FILTER } from '@/schema/listing-filter.schema';
import { ActiveFilters } from './active-filters';
import { FilterForm } from './filter-form';
import { getCategoryOptions, getKindOptions } from './listing-options';
import { ListingResults } from './listing-results';

export function MarketplaceScreen() {
  const { t } = useTranslation();
  const currency = getLocalCurrency(useAccount().homeCity);
  const emptyFilter: MarketplaceFilter = { ...NO_PRICE_FILTER, city: null, currency };
  const [kind, setKind] = useState<ListingKind>('job');
  const [category, setCategory] = useState<ListingCategory>();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(emptyFilter);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { city, pricePeriod, ...priceRange } = filter;
  const filterCount = [city, filter.minPrice, filter.maxPrice, pricePeriod].filter(
    (value) => value !== null,
  ).length;
  const isFiltered = filterCount > 0 || category !== undefined;

  const openEditor = () => router.push(`/listings/new?kind=${kind}`);

  function selectKind(selectedKind: ListingKind) {
    if (selectedKind === kind) return;
    setKind(selectedKind);
    setCategory(undefined);
    setFilter({ ...filter, ...NO_PRICE_FILTER });
  }

  function applyFilter(nextFilter: MarketplaceFilter) {
    setFilter(nextFilter);
    setIsFilterOpen(false);
  }

  function resetFilter() {
    setCategory(undefined);
    applyFilter(emptyFilter);
  }

  const noMatchState: EmptyStateProps = {
    icon: 'search-outline',
    title: t('common.noResults'),
    message: t(isFiltered ? 'listings.filter.noMatchHint' : 'common.noResultsHint'),
    action: isFiltered ? { label: t('listings.filter.reset'), onPress: resetFilter } : undefined,
  };
  const emptyState: EmptyStateProps = {
    icon: 'storefront-outline',
    title: t(`listings.empty.${kind}`),
    message: t('listings.empty.hint'),
    action: { label: t('listings.postFirst'), icon: 'add', onPress: openEditor },
  };

  const actions = (
    <>
      <IconButton
        icon="pricetags-outline"
        label={t('common.menu.listings.title')}
        onPress={() => router.push('/listings/mine')}
      />
      <IconButton
        icon="add"
        tone="onAccent"
        label={t('listings.editor.newTitle')}
        onPress={openEditor}
      />
    </>
  );
  const listHeader = (
    <View className="gap-2">
      <ChipGroup
        isScrollable
        label={t('listings.fields.category')}
        options={[
          { value: undefined, label: t('listings.allCategories') },
          ...getCategoryOptions(kind),
        ]}
        value={category}
        onChange={setCategory}
      />
      {filterCount > 0 && <ActiveFilters filter={filter} onChange={setFilter} />}
    </View>
  );

  return (
    <Screen title={t('common.tabs.marketplace')} isRoot actions={actions}>
      <View className="gap-2 px-gutter pb-2">
        <PillSwitch options={getKindOptions()} value={kind} onChange={selectKind} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField label={t('listings.search')} onSearch={setSearchText} />
          </View>
          <IconButton
            icon="options-outline"
            size={48}
            label={t('listings.filter.title')}
            badgeCount={filterCount}
            onPress={() => setIsFilterOpen(true)}
          />
        </View>
      </View>
      <ListingResults
        filter={{
          ...priceRange,
          pricePeriod: pricePeriod ?? undefined,
          kind,
          category,
          cityId: city?.id,
          q: searchText,
        }}
        header={listHeader}
        empty={isFiltered || searchText ? noMatchState : emptyState}
      />
      <Sheet
        title={t('listings.filter.title')}
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      >
        <FilterForm kind={kind} filter={filter} onApply={applyFilter} onReset={resetFilter} />
      </Sheet>
    </Screen>
  );
}
