import type { ComponentProps } from 'react';
import { getVisibleData, QueryView } from './query-view';
import { Screen } from './screen';

/** A `QueryView` whose children are a whole screen. Until then, the placeholder has a header. */
export function QueryScreen<Data>({
  title,
  ...viewProps
}: ComponentProps<typeof QueryView<Data>> & { title: string }) {
  const view = <QueryView {...viewProps} />;
  return getVisibleData(viewProps.query) === undefined ? (
    <Screen title={title}>{view}</Screen>
  ) : (
    view
  );
}
