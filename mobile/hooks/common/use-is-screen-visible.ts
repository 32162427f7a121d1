import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while no other screen covers this one and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background';
}
