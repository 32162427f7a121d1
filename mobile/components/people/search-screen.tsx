import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ChipGroup } from '@/components/ui/chip';
import { BackButton } from '@/components/ui/header';
import { SearchField } from '@/components/ui/search-field';
import type { EmptyStateProps } from '@/components/ui/states';
import { useRecentSearches } from '@/hooks/people/use-recent-searches';
import { RecentSearches } from './recent-searches';
import { SearchOverview } from './search-overview';
import { type SearchKind, useSearchSources } from './search-sources';

type SearchFilter = SearchKind | 'all';

export function SearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recents = useRecentSearches();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  // The field owns its text, so choosing a recent query remounts it.
  const [fieldKey, setFieldKey] = useState(0);
  const sources = useSearchSources(text);
  const source = sources.find(({ kind }) => kind === filter);
  const filters: SearchFilter[] = ['all', ...sources.map(({ kind }) => kind)];

  // Saving when the screen loses focus keeps half-typed words out of the recent queries.
  const saveQuery = useEffectEvent(() => text && recents.addQuery(text));
  useEffect(() => navigation.addListener('blur', () => saveQuery()), [navigation]);

  function selectRecentQuery(query: string) {
    setText(query);
    setFieldKey(fieldKey + 1);
  }

  const empty: EmptyStateProps = {
    icon: 'search-outline',
    title: t(text ? 'common.noResults' : 'people.search.startTitle'),
    message: t(text ? 'common.noResultsHint' : 'people.search.startMessage'),
  };
  const header = (
    <View className="gap-2 py-2">
      <View className="flex-row items-center gap-2 px-gutter">
        <BackButton />
        <View className="flex-1">
          <SearchField
            key={fieldKey}
            label={t('people.search.label')}
            defaultValue={text}
            autoFocus={fieldKey === 0}
            onSearch={setText}
          />
        </View>
      </View>
      <ChipGroup<SearchFilter>
        isScrollable
        label={t('people.search.filter')}
        options={filters.map((value) => ({ value, label: t(`people.search.kinds.${value}`) }))}
        value={source?.kind ?? 'all'}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <Screen header={header}>
      {source ? (
        <PagedList
          key={source.kind}
          query={source.query}
          empty={empty}
          renderItem={({ item }) => source.renderItem(item)}
        />
      ) : (
        <SearchOverview
          sources={sources}
          empty={empty}
          header={!text && <RecentSearches recents={recents} onSelect={selectRecentQuery} />}
          getTitle={(kind) =>
            t(`people.search.kinds.${kind}`, { context: text ? undefined : 'suggested' })
          }
          onShowAll={setFilter}
        />
      )}
    </Screen>
  );
}
