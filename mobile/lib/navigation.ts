import { router } from 'expo-router';

/** Goes back, or to the feed when the screen was opened directly by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
