import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';
import { CodedError } from '../api/app-error';
import { getMediaSource, REQUEST_TIMEOUT_MS } from '../api/http-client';
import { createEmitter } from '../emitter';
import { showErrorToast } from '../toast';
import { claimAudioFocus } from './audio-focus';

const STATUS_INTERVAL_MS = 200;

export interface ClipState {
  url: string;
  status: 'loading' | 'playing' | 'paused';
  positionSec: number;
}

const clipChanged = createEmitter<void>();
let clipState: ClipState | null = null;
let releasePlayer: (() => void) | undefined;

function setClipState(nextState: ClipState | null): void {
  clipState = nextState;
  clipChanged.emit();
}

function endPlayback(nextState: ClipState | null): void {
  const release = releasePlayer;
  releasePlayer = undefined;
  release?.();
  setClipState(nextState);
}

/** Returns the state of the clip at `url`, or null when it is not the current clip. */
export function getClipState(url: string | undefined): ClipState | null {
  return clipState && clipState.url === url ? clipState : null;
}

export const subscribeToClip = clipChanged.subscribe;

export function stopClip(): void {
  endPlayback(null);
}

export function pauseClip(): void {
  endPlayback(clipState && { ...clipState, status: 'paused' });
}

/** Plays a media URL or a local URI from `startSec`, in place of the current clip. */
export function playClip(url: string, startSec: number): void {
  stopClip();
  const focus = claimAudioFocus('playback', pauseClip);
  if (!focus) return;

  const source = url.startsWith('http') ? getMediaSource(url) : { uri: url };
  // Otherwise a pause on iOS deactivates the audio session under whoever took the focus.
  const player = createAudioPlayer(source, {
    keepAudioSessionActive: true,
    updateInterval: STATUS_INTERVAL_MS,
  });
  let phase: 'loading' | 'seeking' | 'playing' | 'released' = 'loading';

  const failPlayback = (error: unknown) => {
    if (phase === 'released') return;
    pauseClip();
    showErrorToast(error);
  };

  const startPlayback = async () => {
    await Promise.all([focus.ready, player.seekTo(startSec, 0, 0)]);
    if (phase === 'released') return;
    clearTimeout(loadTimer);
    phase = 'playing';
    player.play();
    setClipState({ url, status: 'playing', positionSec: startSec });
  };

  const handleStatus = ({ isLoaded, didJustFinish, currentTime }: AudioStatus) => {
    if (didJustFinish) {
      stopClip();
    } else if (phase === 'playing') {
      setClipState({ url, status: 'playing', positionSec: currentTime });
    } else if (phase === 'loading' && isLoaded) {
      phase = 'seeking';
      startPlayback().catch(failPlayback);
    }
  };

  // expo-audio has no event for a failed load.
  const loadTimer = setTimeout(failPlayback, REQUEST_TIMEOUT_MS, new CodedError('timeout'));
  const subscriptions = [
    player.addListener('playbackStatusUpdate', handleStatus),
    AppState.addEventListener('change', (appState) => appState === 'background' && pauseClip()),
  ];
  releasePlayer = () => {
    phase = 'released';
    clearTimeout(loadTimer);
    for (const subscription of subscriptions) subscription.remove();
    player.pause();
    player.remove();
    player.release();
    focus.release();
  };
  setClipState({ url, status: 'loading', positionSec: startSec });
}
