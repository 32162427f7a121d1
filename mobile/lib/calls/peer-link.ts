import type { IceCandidate, IceConfiguration } from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import { getServices } from '../services';
import type { LinkState } from './call-state';
import type { LocalMedia } from './local-media';
import { createTaskQueue } from '../task-queue';

// A brief loss of packets often recovers without an ICE restart.
const RESTART_DELAY_MS = 2 * SECOND_MS;
const OFFER_RETRY_DELAY_MS = 10 * SECOND_MS;

interface PeerLinkOptions {
  iceConfiguration: IceConfiguration;
  media: LocalMedia;
  /** Only one side sends offers, so that offers never collide. */
  isOfferer: boolean;
  sendDescription(sdp: string, generation: number): void;
  sendCandidate(candidate: IceCandidate, generation: number): void;
  onChange(state: LinkState): void;
}

/** The peer connection to one participant: negotiation, ICE restarts and the camera's sender. */
export class PeerLink {
  private readonly connection: RTCPeerConnection;
  private readonly enqueueTask = createTaskQueue();
  private state: LinkState = { status: 'connecting', videoTrack: null };
  private generation = -1;
  private remoteGeneration = -1;
  private pendingCandidates: { candidate: IceCandidate; generation: number }[] = [];
  private offerTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    this.connection = getServices().webRtc.createPeerConnection(options.iceConfiguration);
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) options.sendCandidate(candidate, this.generation);
    });
    this.connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'video') this.updateState({ videoTrack: track });
    });
    this.connection.addEventListener('connectionstatechange', () => this.handleStateChange());

    const microphoneTrack = options.media.getTrack('microphone');
    if (microphoneTrack) this.connection.addTrack(microphoneTrack);
    // Video is negotiated in voice calls too, so that turning the camera on needs no new offer.
    if (options.isOfferer) this.connection.addTransceiver('video', { direction: 'sendrecv' });
    this.offerUnlessConnected();
  }

  offerUnlessConnected(): void {
    if (!this.options.isOfferer || this.state.status === 'connected') return;
    this.scheduleOffer(OFFER_RETRY_DELAY_MS);
    this.runOperation(async () => {
      await this.attachCamera();
      const offer = await this.connection.createOffer({ iceRestart: this.generation >= 0 });
      await this.sendDescription(offer, this.generation + 1);
    });
  }

  receiveDescription(sdp: string, generation: number): void {
    const { isOfferer } = this.options;
    this.runOperation(async () => {
      if (generation < this.generation || generation <= this.remoteGeneration) return;
      await this.connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
      this.remoteGeneration = generation;
      if (!isOfferer) {
        await this.attachCamera();
        await this.sendDescription(await this.connection.createAnswer(), generation);
      }
      await this.addPendingCandidates();
    });
  }

  receiveCandidate(candidate: IceCandidate, generation: number): void {
    this.pendingCandidates.push({ candidate, generation });
    this.runOperation(() => this.addPendingCandidates());
  }

  updateCamera(): void {
    this.runOperation(() => this.attachCamera());
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.offerTimer);
    this.connection.close();
  }

  private runOperation(operation: () => Promise<void>): void {
    this.enqueueTask(async () => {
      if (!this.isClosed) await operation();
    }).catch((error) => {
      if (!this.isClosed) getServices().reportError(error);
    });
  }

  private async sendDescription(description: RTCSessionDescriptionInit, generation: number) {
    this.generation = generation;
    await this.connection.setLocalDescription(description);
    this.options.sendDescription(description.sdp ?? '', generation);
  }

  /** A candidate can overtake its description, and cannot be added before it. */
  private async addPendingCandidates() {
    const { pendingCandidates, remoteGeneration } = this;
    this.pendingCandidates = pendingCandidates.filter((item) => item.generation > remoteGeneration);
    for (const { candidate, generation } of pendingCandidates) {
      if (generation === remoteGeneration) await this.connection.addIceCandidate(candidate);
    }
  }

  private async attachCamera() {
    const transceivers = this.connection.getTransceivers();
    const transceiver = transceivers.find(({ receiver }) => receiver.track.kind === 'video');
    if (!transceiver) return;
    transceiver.direction = 'sendrecv';
    await transceiver.sender.replaceTrack(this.options.media.getTrack('camera'));
  }

  private scheduleOffer(delayMs: number): void {
    clearTimeout(this.offerTimer);
    this.offerTimer = setTimeout(() => this.offerUnlessConnected(), delayMs);
  }

  private handleStateChange(): void {
    if (this.isClosed) return;
    if (this.connection.connectionState === 'connected') {
      this.updateState({ status: 'connected' });
    } else if (this.state.status === 'connected') {
      this.updateState({ status: 'reconnecting' });
      this.scheduleOffer(RESTART_DELAY_MS);
    }
  }

  private updateState(changes: Partial<LinkState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }
}
