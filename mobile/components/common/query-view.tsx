import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { isRetryableError } from '@/lib/api/app-error';

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Returns the fresh or cached data, unless the server has since refused the request. */
export function getVisibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return error && !isRetryableError(error) ? undefined : currentData;
}

/** The skeleton or error that stands in for a query without data. */
export function QueryPlaceholder({ query }: { query: QueryResult<unknown> }) {
  const hasFailed = Boolean(query.error) && !query.isFetching;
  return hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Set it when the parent already has the gutter, as a scrollable screen does. */
  isInset?: boolean;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, isInset, children }: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <View className={isInset ? '' : 'px-gutter pt-2'}>
      <QueryPlaceholder query={query} />
    </View>
  );
}
