import { useEffect } from 'react';
import { type CallState, getCallStatus } from '@/lib/calls/call-state';
import { i18n } from '@/lib/i18n';
import { claimAudioFocus } from '@/lib/playback/audio-focus';
import { getServices } from '@/lib/services';

/** Holds the audio focus, the tones and the device's audio session that `call` needs. */
export function useCallAudio(call: CallState | null): void {
  const status = call && getCallStatus(call);
  const hasCall = call !== null;
  const isIncoming = status === 'incoming';
  const isAwaitingAnswer = status === 'ringing';
  const sessionMode = call?.phase.name === 'joined' ? call.mode : null;

  useEffect(() => {
    if (hasCall) return claimAudioFocus('call')?.release;
  }, [hasCall]);

  useEffect(() => {
    if (isIncoming) return getServices().callAudio.startRingtone();
  }, [isIncoming]);

  useEffect(() => {
    if (!sessionMode) return;
    return getServices().callAudio.startSession(sessionMode, i18n.t('calls.inProgress'));
  }, [sessionMode]);

  useEffect(() => {
    if (isAwaitingAnswer) return getServices().callAudio.startRingback();
  }, [isAwaitingAnswer]);
}
