import {
  type CallAdmission,
  callAnswerEvent,
  callIceEvent,
  callOfferEvent,
  type CallParticipant,
} from '@eloba/contract/calls';
import { connectedEvent, realtime } from '../realtime/realtime';
import { callStore } from './call-store';
import type { LocalMedia } from './local-media';
import { PeerLink } from './peer-link';

// A link repeats its offer until it connects, which replaces any signal that was lost.
function ignoreLostSignal(): void {}

/** Keeps one link to each other participant, and carries the links' signals over the socket. */
export class PeerMesh {
  private readonly peers = new Map<string, { clientId: string; link: PeerLink }>();
  private readonly unsubscribers: (() => void)[];

  constructor(
    private readonly admission: CallAdmission,
    private readonly clientId: string,
    private readonly media: LocalMedia,
  ) {
    this.unsubscribers = [
      ...[callOfferEvent, callAnswerEvent].map((event) =>
        realtime.subscribe(event, (signal) =>
          this.findLink(signal)?.receiveDescription(signal.sdp, signal.generation),
        ),
      ),
      realtime.subscribe(callIceEvent, (signal) =>
        this.findLink(signal)?.receiveCandidate(signal.candidate, signal.generation),
      ),
      realtime.subscribe(connectedEvent, () => {
        for (const { link } of this.peers.values()) link.offerUnlessConnected();
      }),
    ];
  }

  setParticipants(participants: CallParticipant[]): void {
    for (const [userId, { clientId, link }] of this.peers) {
      if (participants.some((participant) => participant.clientId === clientId)) continue;
      link.close();
      this.peers.delete(userId);
    }
    const ownIndex = participants.findIndex(({ clientId }) => clientId === this.clientId);
    participants.forEach((participant, index) => {
      if (index === ownIndex || this.peers.has(participant.user.id)) return;
      const link = this.createLink(participant, ownIndex < index);
      this.peers.set(participant.user.id, { clientId: participant.clientId, link });
    });
  }

  updateCamera(): void {
    for (const { link } of this.peers.values()) link.updateCamera();
  }

  close(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.setParticipants([]);
  }

  private findLink(signal: { meetingId: string; fromUserId: string }): PeerLink | undefined {
    if (signal.meetingId !== this.admission.call.meetingId) return undefined;
    return this.peers.get(signal.fromUserId)?.link;
  }

  private createLink({ user, clientId }: CallParticipant, isOfferer: boolean): PeerLink {
    const address = { meetingId: this.admission.call.meetingId, toUserId: user.id };
    const descriptionEvent = isOfferer ? callOfferEvent : callAnswerEvent;
    return new PeerLink({
      iceConfiguration: this.admission.iceConfiguration,
      media: this.media,
      isOfferer,
      sendDescription: (sdp, generation) =>
        realtime.send(descriptionEvent, { ...address, generation, sdp }).catch(ignoreLostSignal),
      sendCandidate: (candidate, generation) =>
        realtime.send(callIceEvent, { ...address, generation, candidate }).catch(ignoreLostSignal),
      onChange: (link) =>
        callStore.dispatch({ type: 'linkChanged', clientId, link, time: Date.now() }),
    });
  }
}
