import type { CallMode, IceConfiguration } from '@eloba/contract/calls';
import type { ComponentType } from 'react';

export type CaptureDevice = 'microphone' | 'camera';

export interface VideoViewProps {
  track: MediaStreamTrack;
  isMirrored: boolean;
  /** True when the view overlaps another video. */
  isOverlay: boolean;
}

export interface WebRtcService {
  requestPermission(device: CaptureDevice): Promise<boolean>;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Stops the tracks of a stream from `getUserMedia` and frees their devices. */
  releaseStream(stream: MediaStream): void;
  /** The connection plays the audio that it receives. */
  createPeerConnection(configuration: IceConfiguration): RTCPeerConnection;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}

/** Each `start` method returns the function that stops what it started. */
export interface CallAudioService {
  /** Rings and vibrates. */
  startRingtone(): () => void;
  startRingback(): () => void;
  /** Routes audio for a call and keeps the call running while the screen is locked. */
  startSession(mode: CallMode, notificationTitle: string): () => void;
  setSpeakerOn(isOn: boolean): void;
}

export interface CallServices {
  webRtc: WebRtcService;
  callAudio: CallAudioService;
}
