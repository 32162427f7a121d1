import type { CallMode, CallOutcome, CallParticipant } from '@eloba/contract/calls';
import type { AppErrorCode } from '../api/app-error';
import type { CaptureDevice } from './call-services';

export interface CallChat {
  threadId: string;
  title: string;
  avatarUrl: string | null;
  isGroup: boolean;
}

export interface LinkState {
  status: 'connecting' | 'connected' | 'reconnecting';
  videoTrack: MediaStreamTrack | null;
}

export interface CallControls {
  isMuted: boolean;
  isSpeakerOn: boolean;
  isFrontCamera: boolean;
  isMinimized: boolean;
  cameraTrack: MediaStreamTrack | null;
}

export type UnsuccessfulOutcome = Exclude<CallOutcome, 'completed'>;

type CallPhase =
  | { name: 'incoming' | 'outgoing' }
  | { name: 'joining' }
  | { name: 'permissionDenied'; device: CaptureDevice }
  | { name: 'joined' }
  | { name: 'ended'; outcome: UnsuccessfulOutcome; errorCode?: AppErrorCode };

export interface CallState extends CallControls {
  phase: CallPhase;
  chat: CallChat;
  mode: CallMode;
  /** Null until the server has created an outgoing call. */
  meetingId: string | null;
  /** The other members who have joined. */
  peers: CallParticipant[];
  /** Peer connections by the peer's `clientId`. */
  links: Record<string, LinkState>;
  /** When media first flowed, on the device's clock. */
  connectedAt: number | null;
}

export type CallAction =
  | { type: 'dialed'; chat: CallChat; mode: CallMode }
  | { type: 'rang'; chat: CallChat; mode: CallMode; meetingId: string; peers: CallParticipant[] }
  | { type: 'joinRequested'; mode: CallMode }
  | { type: 'permissionDenied'; device: CaptureDevice }
  | { type: 'joined'; meetingId: string; peers: CallParticipant[] }
  | { type: 'linkChanged'; clientId: string; link: LinkState; time: number }
  | { type: 'controlsChanged'; controls: Partial<CallControls> }
  | { type: 'ended'; outcome: UnsuccessfulOutcome; errorCode?: AppErrorCode }
  | { type: 'closed' };

const INITIAL_VALUES = {
  meetingId: null,
  peers: [],
  links: {},
  connectedAt: null,
  isMuted: false,
  isSpeakerOn: false,
  isFrontCamera: true,
  isMinimized: false,
  cameraTrack: null,
} satisfies Partial<CallState>;

/** The call state machine. The state is null while there is no call to show. */
export function reduceCall(state: CallState | null = null, action: CallAction): CallState | null {
  if (action.type === 'dialed' || action.type === 'rang') {
    const { type, ...call } = action;
    return {
      ...INITIAL_VALUES,
      ...call,
      phase: { name: type === 'rang' ? 'incoming' : 'outgoing' },
    };
  }
  if (!state) return null;

  switch (action.type) {
    case 'joinRequested': {
      const { mode } = action;
      return { ...state, phase: { name: 'joining' }, mode, isSpeakerOn: mode === 'video' };
    }
    case 'permissionDenied':
      return { ...state, phase: { name: 'permissionDenied', device: action.device } };
    case 'joined': {
      const { meetingId, peers } = action;
      return { ...state, phase: { name: 'joined' }, meetingId, peers };
    }
    case 'linkChanged': {
      const { clientId, link, time } = action;
      const connectedAt = state.connectedAt ?? (link.status === 'connected' ? time : null);
      return { ...state, links: { ...state.links, [clientId]: link }, connectedAt };
    }
    case 'controlsChanged':
      return { ...state, ...action.controls };
    case 'ended': {
      const { outcome, errorCode } = action;
      return { ...state, ...INITIAL_VALUES, phase: { name: 'ended', outcome, errorCode } };
    }
    case 'closed':
      return null;
  }
}

export type CallStatus = Exclude<CallPhase['name'], 'joined'> | 'ringing' | LinkState['status'];

/** Refines the `joined` phase by the state of the best peer connection. */
export function getCallStatus({ phase, peers, links }: CallState): CallStatus {
  if (phase.name !== 'joined') return phase.name;
  if (peers.length === 0) return 'ringing';
  const statuses = peers.map((peer) => links[peer.clientId]?.status);
  if (statuses.includes('connected')) return 'connected';
  return statuses.includes('reconnecting') ? 'reconnecting' : 'connecting';
}
