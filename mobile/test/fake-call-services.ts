/** Like a real connection, it rejects a candidate that precedes the remote description. */
class FakePeerConnection {
  connectionState = 'new';
  remoteDescription = null;
  candidates = [];
  private listeners = {};
  private videoTransceiver = {
    receiver: { track: { kind: 'video' } },
    sender: { replaceTrack: jest.fn() },
  };

  addTrack = jest.fn();
  addTransceiver = jest.fn();
  setLocalDescription = jest.fn();
  getTransceivers = () => [this.videoTransceiver];
  createOffer = async ({ iceRestart }) => ({ sdp: iceRestart ? 'restart offer' : 'offer' });
  createAnswer = async () => ({ sdp: 'answer' });

  addEventListener(name, listener) {
    this.listeners[name] = listener;
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('The remote description was null.');
    this.candidates.push(candidate);
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.listeners.connectionstatechange();
  }

  close() {
    this.connectionState = 'closed';
  }
}

/** Call services that record which devices and sounds are in use in `activeResources`. */
export function createFakeCallServices() {
  const activeResources = new Set<string>();
  const deniedDevices = new Set<string>();
  const connections: FakePeerConnection[] = [];
  const tracks = {};
  const setSpeakerOn = jest.fn();

  function acquireResource(name: string) {
    activeResources.add(name);
    return () => void activeResources.delete(name);
  }

  const services = {
    webRtc: {
      requestPermission: async (device) => !deniedDevices.has(device),
      async getUserMedia({ video }) {
        const device = video ? 'camera' : 'microphone';
        const track = { enabled: true, facingMode: video?.facingMode };
        tracks[device] = track;
        return { getTracks: () => [track], release: acquireResource(device) };
      },
      releaseStream: (stream) => stream.release(),
      createPeerConnection() {
        connections.push(new FakePeerConnection());
        return connections.at(-1);
      },
      VideoView: () => null,
    },
    callAudio: {
      startRingtone: () => acquireResource('ringtone'),
      startRingback: () => acquireResource('ringback'),
      startSession: () => acquireResource('session'),
      setSpeakerOn,
    },
  };
  return { services, activeResources, deniedDevices, connections, tracks, setSpeakerOn };
}
