import type { Group } from '@eloba/contract/groups';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { SearchField } from '@/components/ui/search-field';
import { useListGroupsInfiniteQuery } from '@/store/api/groups-api';

interface CityListProps {
  renderCity(city: Group): ReactElement;
  /** Scrolls with the list, and is hidden during a search. */
  header?: ReactElement;
  /** Runs on pull to refresh, for data that `header` shows. */
  onRefresh?(): void;
}

/** All cities by distance from the home city, under a search field. */
export function CityList({ renderCity, header, onRefresh }: CityListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListGroupsInfiniteQuery({ q: searchText });

  const refetch: typeof query.refetch = (options) => {
    onRefresh?.();
    return query.refetch(options);
  };

  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('common.searchCities')} onSearch={setSearchText} />
      </View>
      <PagedList
        key={searchText}
        query={{ ...query, refetch }}
        ListHeaderComponent={searchText ? null : header}
        empty={{
          icon: 'search-outline',
          title: t('common.noResults'),
          message: t('common.noCityHint'),
        }}
        renderItem={({ item }) => renderCity(item)}
      />
    </>
  );
}
