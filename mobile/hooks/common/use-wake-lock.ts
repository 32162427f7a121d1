import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

// Android rejects both calls when the app has no activity, and so no screen to keep on.
const ignoreError = () => {};

/** Keeps the screen on while `isActive`, because auto-lock ends a recording and suspends an upload. */
export function useWakeLock(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void deactivateKeepAwake(tag).catch(ignoreError);
  }, [isActive, tag]);
}
