import {
  type Call,
  type CallEnd,
  callEndEvent,
  callSyncEvent,
  type EndCallInput,
} from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import { type AppErrorCode, isRetryableError } from '../api/app-error';
import { i18n } from '../i18n';
import { realtime } from '../realtime/realtime';
import { getServices } from '../services';
import { showToast } from '../toast';
import { closeCallSession, getCallSession, openCallSession } from './call-session';
import { getCallStatus, type UnsuccessfulOutcome } from './call-state';
import { callStore } from './call-store';
import { createTaskQueue } from '../task-queue';

const SYNC_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Requests run one at a time, so that an older reply never overwrites a newer one. */
export const enqueueRequest = createTaskQueue();

let pendingEnd: EndCallInput | null = null;

/** Releases the call and removes its screen. */
export function closeCall(): void {
  closeCallSession();
  callStore.dispatch({ type: 'closed' });
}

/** Releases the call and shows why it did not succeed. */
export function showCallOutcome(outcome: UnsuccessfulOutcome, errorCode?: AppErrorCode): void {
  closeCallSession();
  callStore.dispatch({ type: 'ended', outcome, errorCode });
}

export function handleCallEnd({ meetingId, outcome }: CallEnd): void {
  const state = callStore.getState();
  if (state?.meetingId !== meetingId) return;
  const hasJoined = state.phase.name === 'joined';
  if (hasJoined && outcome !== 'completed') return showCallOutcome(outcome);

  closeCall();
  if (hasJoined) showToast(i18n.t('calls.ended'));
  else if (outcome !== 'declined') {
    showToast(i18n.t('calls.missedCall', { name: state.chat.title }), 'error');
  }
}

function startRinging({ threadId, meetingId, mode, groupName, participants }: Call): void {
  const caller = participants[0]?.user;
  if (!caller || meetingId === pendingEnd?.meetingId) return;
  const isGroup = groupName !== null;
  const title = groupName || caller.displayName;
  const chat = { threadId, title, avatarUrl: isGroup ? null : caller.avatarUrl, isGroup };
  openCallSession();
  callStore.dispatch({ type: 'rang', chat, mode, meetingId, peers: participants });
}

function applyServerState(call: Call | null): void {
  const state = callStore.getState();
  const session = getCallSession();

  if (session && state?.meetingId) {
    if (call?.meetingId !== state.meetingId) {
      // `call:end` was lost with the connection.
      const outcome = getCallStatus(state) === 'connected' ? 'completed' : 'failed';
      handleCallEnd({ meetingId: state.meetingId, outcome });
    } else if (call.outcome) {
      handleCallEnd({ meetingId: state.meetingId, outcome: call.outcome });
    } else if (call.participants.some(({ clientId }) => clientId === session.clientId)) {
      session.updateCall(call);
    } else if (!call.isRinging) {
      closeCall();
      showToast(i18n.t('errors.call_answered_elsewhere'));
    }
  }
  if (call?.isRinging && !getCallSession()) startRinging(call);
}

/** Reports this device's state to the server and applies the server's view of the call. */
export function syncCall(): Promise<void> {
  return enqueueRequest(async () => {
    const end = pendingEnd;
    if (end) await realtime.send(callEndEvent, end);
    if (pendingEnd === end) pendingEnd = null;
    const { call } = await realtime.send(callSyncEvent, {
      ...getCallSession()?.getDeviceState(),
      meetingId: callStore.getState()?.meetingId ?? undefined,
    });
    applyServerState(call);
  }).catch((error) => {
    if (!isRetryableError(error)) getServices().reportError(error);
    // A socket that is disconnected syncs when it connects again.
    else if (realtime.isConnected()) setTimeout(syncCall, SYNC_RETRY_DELAY_MS);
  });
}

/** Tells the server that this device left a call, now or on the next connection. */
export function reportCallEnd(end: EndCallInput): void {
  pendingEnd = end;
  void syncCall();
}
