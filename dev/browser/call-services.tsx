import { Asset } from 'expo-asset';
import { useEffect, useRef } from 'react';
import type { CallServices, VideoViewProps } from '@/lib/calls/call-services';

// A browser has no earpiece, so the speaker switch changes the volume instead.
const EARPIECE_VOLUME = 0.4;

const remotePlayers = new Set<HTMLAudioElement>();
let volume = 1;

function setSpeakerOn(isOn: boolean): void {
  volume = isOn ? 1 : EARPIECE_VOLUME;
  for (const player of remotePlayers) player.volume = volume;
}

function playTone(assetModule: number): () => void {
  const player = Object.assign(new Audio(Asset.fromModule(assetModule).uri), { loop: true });
  // A browser refuses to play before the first tap on the page.
  player.play().catch(() => {});
  return () => player.pause();
}

function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function BrowserVideoView({ track, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);
  const scale = isMirrored ? '-1 1' : undefined;
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', scale }}
    />
  );
}

export const browserCallServices: CallServices = {
  webRtc: {
    async requestPermission(device) {
      const constraints = device === 'camera' ? { video: true } : { audio: true };
      try {
        releaseStream(await navigator.mediaDevices.getUserMedia(constraints));
        return true;
      } catch {
        return false;
      }
    },
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    releaseStream,
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      connection.addEventListener('track', ({ track }) => {
        if (track.kind !== 'audio') return;
        const srcObject = new MediaStream([track]);
        remotePlayers.add(Object.assign(new Audio(), { autoplay: true, volume, srcObject }));
      });
      return connection;
    },
    VideoView: BrowserVideoView,
  },

  callAudio: {
    startRingtone: () => playTone(require('@/assets/tones/incallmanager_ringtone.mp3')),
    startRingback: () => playTone(require('@/assets/tones/incallmanager_ringback.mp3')),
    startSession(mode) {
      setSpeakerOn(mode === 'video');
      return () => remotePlayers.clear();
    },
    setSpeakerOn,
  },
};
