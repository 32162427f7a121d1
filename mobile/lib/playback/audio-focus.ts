import { type AudioMode, setAudioModeAsync } from 'expo-audio';
import { createEmitter } from '../emitter';
import { getServices } from '../services';

export type AudioFocusKind = 'feed' | 'playback' | 'recording' | 'call';

export interface AudioFocusClaim {
  /** Resolves when the device's audio mode suits the claim. */
  ready: Promise<void>;
  /** Does nothing once the claim has been lost or released. */
  release(): void;
}

const PRIORITIES: Record<AudioFocusKind, number> = { feed: 0, playback: 1, recording: 2, call: 3 };

const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
  interruptionMode: 'doNotMix',
};
const IDLE_MODE: Partial<AudioMode> = { ...PLAYBACK_MODE, interruptionMode: 'mixWithOthers' };
const AUDIO_MODES: Record<AudioFocusKind, Partial<AudioMode> | null> = {
  feed: PLAYBACK_MODE,
  playback: PLAYBACK_MODE,
  recording: { ...PLAYBACK_MODE, allowsRecording: true },
  // WebRTC configures the audio session itself.
  call: null,
};

const holderChanged = createEmitter<void>();
let holder: { kind: AudioFocusKind; onLoss?(): void } | null = null;
let audioModeUpdate = Promise.resolve();

async function applyAudioMode(): Promise<void> {
  const mode = holder ? AUDIO_MODES[holder.kind] : IDLE_MODE;
  if (mode) await setAudioModeAsync(mode);
}

function setHolder(nextHolder: typeof holder): void {
  holder = nextHolder;
  // Updates run in sequence and read the latest holder, so a late one cannot undo a newer claim.
  audioModeUpdate = audioModeUpdate.then(applyAudioMode).catch(getServices().reportError);
  holderChanged.emit();
}

/**
 * Makes the caller the app's only audible source, and calls the previous holder's `onLoss`.
 * Returns null while a claim of higher priority is held.
 */
export function claimAudioFocus(kind: AudioFocusKind, onLoss?: () => void): AudioFocusClaim | null {
  const previousHolder = holder;
  if (previousHolder && PRIORITIES[previousHolder.kind] > PRIORITIES[kind]) return null;

  const claimant = { kind, onLoss };
  setHolder(claimant);
  previousHolder?.onLoss?.();
  return {
    ready: audioModeUpdate,
    release() {
      if (holder === claimant) setHolder(null);
    },
  };
}

export function getAudioFocusKind(): AudioFocusKind | null {
  return holder?.kind ?? null;
}

export const subscribeToAudioFocus = holderChanged.subscribe;
