import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getVisibleData, QueryPlaceholder } from '@/components/common/query-view';
import { SectionHeading } from '@/components/common/section-heading';
import { EmptyState, type EmptyStateProps } from '@/components/ui/states';
import { GUTTER } from '@/constants/layout';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';
import type { SearchKind, SearchSource } from './search-sources';

const PREVIEW_SIZE = 3;

interface SearchOverviewProps {
  sources: SearchSource[];
  header: ReactNode;
  empty: EmptyStateProps;
  getTitle(kind: SearchKind): string;
  onShowAll(kind: SearchKind): void;
}

/** The first results of every kind, on one page. */
export function SearchOverview({ sources, header, empty, ...props }: SearchOverviewProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + GUTTER;
  const previews = sources.map((source) => ({
    ...source,
    items: getVisibleData(source.query)?.pages[0]?.items ?? [],
  }));
  const sections = previews.filter(({ items }) => items.length > 0);
  const unloadedQueries = sources
    .map(({ query }) => query)
    .filter((query) => !getVisibleData(query));

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <View className="gap-3 px-gutter" style={{ paddingBottom }}>
        {header}
        {sections.map(({ kind, items, renderItem }) => (
          <View key={kind}>
            <SectionHeading
              title={props.getTitle(kind)}
              action={
                items.length > PREVIEW_SIZE
                  ? { label: t('people.search.showAll'), onPress: () => props.onShowAll(kind) }
                  : undefined
              }
            />
            <View className="gap-2">
              {items.slice(0, PREVIEW_SIZE).map((item) => (
                <View key={item.id}>{renderItem(item)}</View>
              ))}
            </View>
          </View>
        ))}
        {unloadedQueries.length > 0 && (
          <QueryPlaceholder
            query={{
              error: unloadedQueries[0]?.error,
              isFetching: unloadedQueries.some((query) => query.isFetching),
              refetch: () => unloadedQueries.forEach((query) => query.refetch()),
            }}
          />
        )}
        {unloadedQueries.length === 0 && sections.length === 0 && <EmptyState {...empty} />}
      </View>
    </ScrollView>
  );
}
