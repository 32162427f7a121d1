import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_BOTTOM_MARGIN, TAB_BAR_HEIGHT } from '@/constants/layout';

/** Returns the height that the home bar and, on a tab screen, the floating tab bar cover. */
export function useBottomInset(): number {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInTabs ? TAB_BAR_HEIGHT + TAB_BAR_BOTTOM_MARGIN : 0);
}
