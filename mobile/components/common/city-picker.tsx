import type { City } from '@eloba/contract/cities';
import { getCountryName } from '@eloba/contract/countries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/choice-card';
import { SearchField } from '@/components/ui/search-field';
import { usePreference } from '@/hooks/common/use-preference';
import { useListGroupsInfiniteQuery } from '@/store/api/groups-api';
import { PagedList } from './paged-list';

export function CityPicker({
  selectedId,
  onSelect,
}: {
  selectedId?: string;
  onSelect(city: City): void;
}) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const [searchText, setSearchText] = useState('');
  const query = useListGroupsInfiniteQuery({ q: searchText });

  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('common.searchCities')} onSearch={setSearchText} />
      </View>
      <PagedList
        query={query}
        empty={{
          icon: 'search-outline',
          title: t('common.noResults'),
          message: t('common.noCityHint'),
        }}
        renderItem={({ item: city }) => (
          <ChoiceCard
            title={city.names[language]}
            subtitle={getCountryName(city.countryCode, language)}
            icon="location-outline"
            isSelected={city.id === selectedId}
            onPress={() => onSelect(city)}
          />
        )}
      />
    </>
  );
}
