import { StyleSheet } from 'react-native';
import * as NativeWebRtc from 'react-native-webrtc';
import type { VideoViewProps, WebRtcService } from '../calls/call-services';

// The library's classes implement the part of the W3C interfaces that calls use, but do not
// declare those interfaces, hence the casts in this file.

const streamsByTrack = new WeakMap<object, NativeWebRtc.MediaStream>();

/** RTCView shows streams only, so a received track is wrapped in one. */
function getStreamUrl(track: MediaStreamTrack): string {
  const stream =
    streamsByTrack.get(track) ??
    new NativeWebRtc.MediaStream([track as unknown as NativeWebRtc.MediaStreamTrack]);
  streamsByTrack.set(track, stream);
  return stream.toURL();
}

function DeviceVideoView({ track, isMirrored, isOverlay }: VideoViewProps) {
  return (
    <NativeWebRtc.RTCView
      streamURL={getStreamUrl(track)}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceWebRtc: WebRtcService = {
  requestPermission: async (name) => (await NativeWebRtc.permissions.request({ name })) === true,

  async getUserMedia(constraints) {
    const stream = await NativeWebRtc.mediaDevices.getUserMedia(constraints as object);
    for (const track of stream.getTracks()) streamsByTrack.set(track, stream);
    return stream as unknown as MediaStream;
  },

  releaseStream(stream) {
    // `stop` only pauses the capture. `release` frees the native source.
    for (const track of stream.getTracks()) track.stop();
    (stream as unknown as NativeWebRtc.MediaStream).release();
  },

  createPeerConnection: (configuration) =>
    new NativeWebRtc.RTCPeerConnection(configuration) as unknown as RTCPeerConnection,

  VideoView: DeviceVideoView,
};
