import { type Href, router, useNavigation } from 'expo-router';
import { navigateBack } from '@/lib/navigation';

/**
 * Leaves the calling screen after a request. Each method does nothing unless that screen still has
 * the focus, because the member can go elsewhere while a slow request runs.
 */
export function useScreenRouter() {
  const navigation = useNavigation();
  return {
    goBack() {
      if (navigation.isFocused()) navigateBack();
    },
    replace(href: Href) {
      if (navigation.isFocused()) router.replace(href);
    },
    dismissTo(href: Href) {
      if (navigation.isFocused()) router.dismissTo(href);
    },
  };
}
