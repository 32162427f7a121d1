import { useCallback, useEffect, useRef } from 'react';

const SLIDE_DURATION_MS = 4500;

/**
 * Calls `advance` every 4.5 s, and returns a function that restarts the interval. The carousel's
 * own autoplay adds its transition to the interval and restarts on every render.
 */
export function useSlideTimer(isRunning: boolean, advance: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);

  const restartTimer = useCallback(() => {
    clearInterval(timerRef.current);
    if (isRunning) timerRef.current = setInterval(advance, SLIDE_DURATION_MS);
  }, [isRunning, advance]);

  useEffect(() => {
    restartTimer();
    return () => clearInterval(timerRef.current);
  }, [restartTimer]);

  return restartTimer;
}
