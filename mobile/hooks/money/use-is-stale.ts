import { MINUTE_MS } from '@eloba/contract/durations';
import { isStale } from '@eloba/contract/rates';
import { useSyncExternalStore } from 'react';

function subscribeToMinutes(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** True once `confirmedAt` is over 24 hours old, also when that happens while the screen is open. */
export function useIsStale(confirmedAt: string): boolean {
  return useSyncExternalStore(subscribeToMinutes, () => isStale(confirmedAt, Date.now()));
}
