import { SECOND_MS } from '@eloba/contract/durations';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds since `isRunning` became true, or 0 while it is false. */
export function useElapsedSeconds(isRunning: boolean): number {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startTime) / SECOND_MS)),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      setElapsedSec(0);
    };
  }, [isRunning]);
  return elapsedSec;
}
