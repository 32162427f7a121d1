import type { Call, CallAdmission, CallDeviceInput, CallMode } from '@eloba/contract/calls';
import { randomUUID } from 'expo-crypto';
import type { CallControls } from './call-state';
import { callStore } from './call-store';
import { LocalMedia } from './local-media';
import { PeerMesh } from './peer-mesh';
import { createTaskQueue } from '../task-queue';

/** This device's part in one call, from the first ring until everything is released. */
export class CallSession {
  readonly clientId = randomUUID();
  isClosed = false;
  private readonly media = new LocalMedia();
  private readonly enqueueCameraTask = createTaskQueue();
  private mesh: PeerMesh | null = null;
  private isMuted = false;

  getDeviceState(): CallDeviceInput {
    const isCameraOn = this.media.getTrack('camera') !== null;
    return { clientId: this.clientId, isMuted: this.isMuted, isCameraOn };
  }

  async openMedia(mode: CallMode): Promise<void> {
    await this.media.openMicrophone();
    if (mode === 'video') await this.setCamera({ isOn: true, isFrontCamera: true });
  }

  connect(admission: CallAdmission): void {
    this.mesh = new PeerMesh(admission, this.clientId, this.media);
    this.updateCall(admission.call);
  }

  updateCall({ meetingId, participants }: Call): void {
    const peers = participants.filter(({ clientId }) => clientId !== this.clientId);
    callStore.dispatch({ type: 'joined', meetingId, peers });
    this.mesh?.setParticipants(participants);
  }

  setMuted(isMuted: boolean): void {
    const track = this.media.getTrack('microphone');
    if (!track) return;
    track.enabled = !isMuted;
    this.isMuted = isMuted;
    this.updateControls({ isMuted });
  }

  setCamera({ isOn, isFrontCamera }: { isOn: boolean; isFrontCamera: boolean }): Promise<void> {
    return this.enqueueCameraTask(async () => {
      // Most phones cannot open one camera while the other is in use.
      this.media.releaseDevice('camera');
      try {
        if (isOn) await this.media.openCamera(isFrontCamera);
      } finally {
        this.mesh?.updateCamera();
        this.updateControls({ cameraTrack: this.media.getTrack('camera'), isFrontCamera });
      }
    });
  }

  updateControls(controls: Partial<CallControls>): void {
    if (!this.isClosed) callStore.dispatch({ type: 'controlsChanged', controls });
  }

  close(): void {
    this.isClosed = true;
    this.mesh?.close();
    this.media.close();
  }
}

let currentSession: CallSession | null = null;

export function getCallSession(): CallSession | null {
  return currentSession;
}

export function openCallSession(): void {
  currentSession = new CallSession();
}

export function closeCallSession(): void {
  currentSession?.close();
  currentSession = null;
}
