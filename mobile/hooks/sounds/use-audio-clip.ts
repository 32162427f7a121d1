import { useSyncExternalStore } from 'react';
import { getClipState, pauseClip, playClip, subscribeToClip } from '@/lib/playback/clip-player';

/**
 * Controls one audio file, given by a media URL or a local URI. All callers share one player and
 * hold no state, so a recycled list row can use it, and only the playing row re-renders.
 */
export function useAudioClip(url: string | undefined) {
  const state = useSyncExternalStore(subscribeToClip, () => getClipState(url));
  const isPlaying = state !== null && state.status !== 'paused';
  const positionSec = state?.positionSec ?? 0;

  function playFrom(startSec: number): void {
    if (url) playClip(url, startSec);
  }

  return {
    /** Also true while the clip is loading. */
    isPlaying,
    isLoading: state?.status === 'loading',
    positionSec,
    playFrom,
    togglePlayback: () => (isPlaying ? pauseClip() : playFrom(positionSec)),
  };
}
