import { getServices } from '../services';
import type { CaptureDevice } from './call-services';

// Small enough for a cheap phone to encode once for each of three peers.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 24 };

/** The microphone and camera of one call. */
export class LocalMedia {
  private readonly streams = new Map<CaptureDevice, MediaStream>();
  private isClosed = false;

  getTrack(device: CaptureDevice): MediaStreamTrack | null {
    return this.streams.get(device)?.getTracks()[0] ?? null;
  }

  openMicrophone(): Promise<void> {
    return this.openDevice('microphone', { audio: true });
  }

  openCamera(isFrontCamera: boolean): Promise<void> {
    const facingMode = isFrontCamera ? 'user' : 'environment';
    return this.openDevice('camera', { video: { ...VIDEO_FORMAT, facingMode } });
  }

  releaseDevice(device: CaptureDevice): void {
    const stream = this.streams.get(device);
    if (stream) getServices().webRtc.releaseStream(stream);
    this.streams.delete(device);
  }

  close(): void {
    this.isClosed = true;
    this.releaseDevice('microphone');
    this.releaseDevice('camera');
  }

  private async openDevice(device: CaptureDevice, constraints: MediaStreamConstraints) {
    if (this.isClosed) return;
    this.streams.set(device, await getServices().webRtc.getUserMedia(constraints));
    // The call can end while the device is opening.
    if (this.isClosed) this.releaseDevice(device);
  }
}
