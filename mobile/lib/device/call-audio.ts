import { RING_TIMEOUT_MS } from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallAudioService } from '../calls/call-services';
import { startOngoingCallService } from './ongoing-call';

const RING_TIMEOUT_SEC = RING_TIMEOUT_MS / SECOND_MS;
// The library plays a pattern once, so this one alternates for the whole ring.
const VIBRATION_PATTERN = [0, ...Array<number>(RING_TIMEOUT_SEC).fill(SECOND_MS)];

// iOS gives apps no system tones, so it plays the files in assets/tones.
const RINGTONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_';
const RINGBACK = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';

let isSpeakerDefault = false;

export const deviceCallAudio: CallAudioService = {
  startRingtone() {
    InCallManager.startRingtone(RINGTONE, VIBRATION_PATTERN, 'default', RING_TIMEOUT_SEC);
    return () => InCallManager.stopRingtone();
  },

  startRingback() {
    InCallManager.startRingback(RINGBACK);
    return () => InCallManager.stopRingback();
  },

  startSession(mode, notificationTitle) {
    isSpeakerDefault = mode === 'video';
    InCallManager.start({ media: mode === 'video' ? 'video' : 'audio' });
    const stopService =
      Platform.OS === 'android' ? startOngoingCallService(notificationTitle) : undefined;
    return () => {
      stopService?.();
      InCallManager.stop();
    };
  },

  setSpeakerOn(isOn) {
    // On Android `false` forces the earpiece, whereas the default route prefers a headset.
    const forcedState = isOn || isSpeakerDefault ? isOn : null;
    // @ts-expect-error -- The library documents null as the default route; its types omit it.
    InCallManager.setForceSpeakerphoneOn(forcedState);
  },
};
