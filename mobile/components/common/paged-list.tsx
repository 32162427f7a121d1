import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/states';
import { type PagedQuery, usePagedItems } from '@/hooks/common/use-paged-items';
import { useTrimPagesOnUnmount } from '@/hooks/common/use-trim-pages-on-unmount';
import { List, type ListProps } from './list';
import { getVisibleData, QueryPlaceholder } from './query-view';

export interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  empty: EmptyStateProps;
}

const getItemId = (item: { id: string }) => item.id;

/** An infinite query as a list, with its skeleton, empty and error states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = usePagedItems({ currentData: getVisibleData(query) });
  useTrimPagesOnUnmount(query);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  const placeholder = (
    <View className={listProps.isEdgeToEdge ? 'p-gutter' : ''}>
      <QueryPlaceholder query={query} />
    </View>
  );
  const loadMoreButton = (
    <Button
      variant="ghost"
      className="mt-2"
      label={t('common.loadMore')}
      isLoading={query.isFetching}
      onPress={loadNextPage}
    />
  );

  return (
    <List
      data={items}
      keyExtractor={getItemId}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : placeholder}
      ListFooterComponent={items && query.hasNextPage ? loadMoreButton : null}
      {...listProps}
    />
  );
}
