import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { type AudioFocusClaim, claimAudioFocus } from '@/lib/playback/audio-focus';

/**
 * Ties an audio focus claim to a component. `claimFocus` resolves to false when the focus is not
 * granted. `onLoss` runs when another source takes it or the app goes to the background.
 */
export function useAudioFocus(kind: 'playback' | 'recording', onLoss: () => void) {
  const claimRef = useRef<AudioFocusClaim | null>(null);
  const onLossRef = useRef(onLoss);
  useEffect(() => {
    onLossRef.current = onLoss;
  });

  const releaseFocus = useCallback(() => {
    claimRef.current?.release();
    claimRef.current = null;
  }, []);

  const handleLoss = useCallback(() => {
    if (!claimRef.current) return;
    releaseFocus();
    onLossRef.current();
  }, [releaseFocus]);

  const claimFocus = useCallback(async () => {
    const claim = claimRef.current ?? claimAudioFocus(kind, handleLoss);
    claimRef.current = claim;
    await claim?.ready;
    return claim !== null && claimRef.current === claim;
  }, [kind, handleLoss]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleLoss();
    });
    return () => {
      subscription.remove();
      releaseFocus();
    };
  }, [handleLoss, releaseFocus]);

  return { claimFocus, releaseFocus };
}
