import type { Mission } from '@eloba/contract/missions';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List } from '@/components/common/list';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { usePreference } from '@/hooks/common/use-preference';
import { searchMissions, sortMissions } from '@/lib/missions/directory';
import { DataCredits } from './data-credits';

interface MissionListProps {
  missions: Mission[];
  /** Entries with a higher value come first. */
  getPriority(mission: Mission): number;
  ItemComponent: ComponentType<{ mission: Mission }>;
}

export function MissionList({ missions, getPriority, ItemComponent }: MissionListProps) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('missions.search')} onSearch={setSearchText} />
      </View>
      <List
        // A new search starts at the top.
        key={searchText}
        data={sortMissions(searchMissions(missions, searchText), language, getPriority)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemComponent mission={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('common.noResults')}
            message={t('missions.noResultsHint')}
          />
        }
        ListFooterComponent={DataCredits}
      />
    </>
  );
}
