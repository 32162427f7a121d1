import { callEndedEvent, callUpdatedEvent, RING_TIMEOUT_MS } from '@eloba/contract/calls';
import { SECOND_MS } from '@eloba/contract/durations';
import { useEffect, useSyncExternalStore } from 'react';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { failCall, hangUpCall } from '@/lib/calls/call-commands';
import { type CallState, type CallStatus, getCallStatus } from '@/lib/calls/call-state';
import { callStore } from '@/lib/calls/call-store';
import { closeCall, handleCallEnd, syncCall } from '@/lib/calls/call-sync';
import { connectedEvent } from '@/lib/realtime/realtime';
import { useCallAudio } from './use-call-audio';

const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;
// The server ends an unanswered call first. This timeout applies when it cannot be reached.
const LOCAL_RING_TIMEOUT_MS = RING_TIMEOUT_MS + 15 * SECOND_MS;

const TIMEOUTS: Partial<Record<CallStatus, { delayMs: number; onTimeout(): void }>> = {
  incoming: { delayMs: LOCAL_RING_TIMEOUT_MS, onTimeout: closeCall },
  ringing: { delayMs: LOCAL_RING_TIMEOUT_MS, onTimeout: failCall },
  connecting: { delayMs: CONNECTION_TIMEOUT_MS, onTimeout: failCall },
  reconnecting: { delayMs: CONNECTION_TIMEOUT_MS, onTimeout: failCall },
};

/** Runs the signed-in member's calls and returns the one to show. Mount it once. */
export function useCall(): CallState | null {
  const call = useSyncExternalStore(callStore.subscribe, callStore.getState);
  const status = call && getCallStatus(call);

  useRealtimeEvent(connectedEvent, syncCall);
  useRealtimeEvent(callUpdatedEvent, syncCall);
  useRealtimeEvent(callEndedEvent, handleCallEnd);
  useEffect(() => {
    void syncCall();
    return hangUpCall;
  }, []);

  useEffect(() => {
    const timeout = status && TIMEOUTS[status];
    if (!timeout) return;
    const timer = setTimeout(() => timeout.onTimeout(), timeout.delayMs);
    return () => clearTimeout(timer);
  }, [status]);

  useCallAudio(call);
  return call;
}
