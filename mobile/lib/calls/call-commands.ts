import { callAcceptEvent, type CallMode, callStartEvent } from '@eloba/contract/calls';
import { type AppErrorCode, toAppError } from '../api/app-error';
import { realtime } from '../realtime/realtime';
import { getServices } from '../services';
import type { CaptureDevice } from './call-services';
import { type CallSession, getCallSession, openCallSession } from './call-session';
import type { CallChat, CallState } from './call-state';
import { callStore } from './call-store';
import { closeCall, enqueueRequest, reportCallEnd, showCallOutcome, syncCall } from './call-sync';

async function findDeniedDevice(mode: CallMode): Promise<CaptureDevice | null> {
  const { requestPermission } = getServices().webRtc;
  if (!(await requestPermission('microphone'))) return 'microphone';
  if (mode === 'video' && !(await requestPermission('camera'))) return 'camera';
  return null;
}

async function requestAdmission(session: CallSession, state: CallState, mode: CallMode) {
  if (session.isClosed) return;
  const device = session.getDeviceState();
  const admission = state.meetingId
    ? await realtime.send(callAcceptEvent, { ...device, meetingId: state.meetingId })
    : await realtime.send(callStartEvent, { ...device, threadId: state.chat.threadId, mode });

  const { meetingId, outcome } = admission.call;
  if (session.isClosed) reportCallEnd({ meetingId, clientId: device.clientId, hasFailed: false });
  else if (outcome === 'busy') showCallOutcome(outcome);
  else session.connect(admission);
}

function leaveMeeting({ hasFailed }: { hasFailed: boolean }): void {
  const meetingId = callStore.getState()?.meetingId;
  if (meetingId) reportCallEnd({ meetingId, clientId: getCallSession()?.clientId, hasFailed });
  // Another call may have begun to ring while this one was being prepared.
  else void syncCall();
}

/** Declines, cancels, leaves or dismisses the call on screen. */
export function hangUpCall(): void {
  leaveMeeting({ hasFailed: false });
  closeCall();
}

export function failCall(errorCode?: AppErrorCode): void {
  leaveMeeting({ hasFailed: true });
  showCallOutcome('failed', errorCode);
}

/** Checks the permissions for `mode`, then accepts or places the call on screen. */
export async function joinCall(mode: CallMode): Promise<void> {
  const session = getCallSession();
  const state = callStore.getState();
  if (!session || !state || ['joining', 'joined'].includes(state.phase.name)) return;
  callStore.dispatch({ type: 'joinRequested', mode });
  try {
    const device = await findDeniedDevice(mode);
    if (session.isClosed) return;
    if (device) return void callStore.dispatch({ type: 'permissionDenied', device });
    await session.openMedia(mode);
    await enqueueRequest(() => requestAdmission(session, state, mode));
  } catch (error) {
    const { code } = toAppError(error);
    if (!session.isClosed) failCall(code);
    if (code === 'unexpected') getServices().reportError(error);
  }
}

export async function startCall(chat: CallChat, mode: CallMode): Promise<void> {
  const session = getCallSession();
  // A call button leads back to the call in progress.
  if (session) return session.updateControls({ isMinimized: false });
  openCallSession();
  callStore.dispatch({ type: 'dialed', chat, mode });
  await joinCall(mode);
}
