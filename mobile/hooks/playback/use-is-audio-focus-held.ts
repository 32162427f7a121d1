import { useSyncExternalStore } from 'react';
import {
  type AudioFocusKind,
  getAudioFocusKind,
  subscribeToAudioFocus,
} from '@/lib/playback/audio-focus';

/** True while a claim of one of `kinds` holds the audio focus. */
export function useIsAudioFocusHeld(kinds: AudioFocusKind[]): boolean {
  return useSyncExternalStore(subscribeToAudioFocus, () =>
    kinds.some((kind) => kind === getAudioFocusKind()),
  );
}
