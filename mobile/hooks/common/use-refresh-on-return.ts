import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Calls `refresh` when a mounted screen is uncovered or the app returns to the foreground. */
export function useRefreshOnReturn(refresh: () => void): void {
  const isVisible = useIsScreenVisible();
  const wasVisibleRef = useRef(isVisible);
  const refreshData = useEffectEvent(refresh);

  useEffect(() => {
    if (isVisible && !wasVisibleRef.current) refreshData();
    wasVisibleRef.current = isVisible;
  }, [isVisible]);
}
