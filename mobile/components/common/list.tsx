import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use } from 'react';
import { View } from 'react-native';
import { IsInSheetContext } from '@/components/ui/sheet';
import { GUTTER } from '@/constants/layout';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';

export interface ListProps<Item> extends FlashListProps<Item> {
  /** Drops the gutter and the gap between items. */
  isEdgeToEdge?: boolean;
}

// By default FlashList keeps the scroll anchor, which hides an item that is added at the top.
const NO_SCROLL_ANCHOR = { disabled: true };

function ItemGap() {
  return <View className="h-3" />;
}

function SheetList<Item>(props: FlashListProps<Item>) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return <FlashList {...props} renderScrollComponent={renderScrollComponent} />;
}

/** A recycling list that stays clear of the tab bar and also works inside a sheet. */
export function List<Item>({ isEdgeToEdge, ...props }: ListProps<Item>) {
  const Component = use(IsInSheetContext) ? SheetList<Item> : FlashList<Item>;
  const paddingBottom = useBottomInset() + GUTTER;
  return (
    <Component
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ItemSeparatorComponent={isEdgeToEdge ? undefined : ItemGap}
      contentContainerStyle={
        isEdgeToEdge
          ? { paddingBottom }
          : { paddingBottom, paddingTop: 8, paddingHorizontal: GUTTER }
      }
      {...props}
    />
  );
}
