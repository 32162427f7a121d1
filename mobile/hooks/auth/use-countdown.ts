import { useEffect, useState } from 'react';

/** Counts whole seconds down to 0. It follows the clock, so it keeps running in the background. */
export function useCountdown(durationSec: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const remainingSec = Math.max(0, durationSec - Math.floor(Math.max(0, now - startedAt) / 1000));
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSec, restartCountdown: () => setStartedAt(Date.now()) };
}
