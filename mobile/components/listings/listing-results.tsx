import type { Listing, ListingFilter } from '@eloba/contract/listings';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import type { EmptyStateProps } from '@/components/ui/states';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useListingUpdates } from '@/hooks/listings/use-listing-updates';
import { useListListingsInfiniteQuery } from '@/store/api/listings-api';
import { ListingFacts } from './listing-facts';
import { ListingRow } from './listing-row';
import { ListingTile } from './listing-tile';

function renderRow({ item }: ListRenderItemInfo<Listing>) {
  return (
    <View className="px-gutter pt-3">
      <ListingRow listing={item}>
        <ListingFacts listing={item} />
      </ListingRow>
    </View>
  );
}

function renderTile({ item, index }: ListRenderItemInfo<Listing>) {
  return (
    <View className={`grow pt-3 ${index % 2 === 0 ? 'pl-gutter pr-1.5' : 'pl-1.5 pr-gutter'}`}>
      <ListingTile listing={item} />
    </View>
  );
}

interface ListingResultsProps {
  filter: ListingFilter;
  header: ReactElement;
  empty: EmptyStateProps;
}

export function ListingResults({ filter, header, empty }: ListingResultsProps) {
  const navigation = useNavigation();
  const query = useListListingsInfiniteQuery(filter);
  const { refetch } = query;
  const hasSeveralPages = (query.currentData?.pages.length ?? 0) > 1;
  const isSingleColumn = useIsLargeText() || filter.kind === 'job';

  useListingUpdates();
  // The tab stays mounted. Refetching a list that is scrolled far down would shift its rows.
  useEffect(() => {
    if (!hasSeveralPages) return navigation.addListener('focus', () => refetch());
  }, [navigation, hasSeveralPages, refetch]);

  return (
    <PagedList
      // A new search starts at the top. A category change keeps the scroll position of its chips.
      key={JSON.stringify({ ...filter, category: undefined })}
      query={query}
      empty={empty}
      isEdgeToEdge
      numColumns={isSingleColumn ? 1 : 2}
      renderItem={isSingleColumn ? renderRow : renderTile}
      ListHeaderComponent={header}
    />
  );
}
