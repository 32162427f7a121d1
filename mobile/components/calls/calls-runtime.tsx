import { ScopedTheme } from 'uniwind';
import { useCall } from '@/hooks/calls/use-call';
import type { CallState } from '@/lib/calls/call-state';
import { ActiveCall } from './active-call';
import { CallOutcome } from './call-outcome';
import { CallOverlay } from './call-overlay';
import { IncomingCall } from './incoming-call';
import { MinimizedCall } from './minimized-call';
import { PermissionPrompt } from './permission-prompt';

function CallScreen({ call }: { call: CallState }) {
  const { phase } = call;
  switch (phase.name) {
    case 'incoming':
      return <IncomingCall call={call} />;
    case 'permissionDenied':
      return <PermissionPrompt mode={call.mode} device={phase.device} />;
    case 'ended':
      return <CallOutcome call={call} outcome={phase.outcome} errorCode={phase.errorCode} />;
    default:
      return <ActiveCall call={call} />;
  }
}

/** Shows the member's call above whichever screen is open. */
export function CallsRuntime() {
  const call = useCall();
  if (!call) return null;
  if (call.isMinimized) return <MinimizedCall call={call} />;
  return (
    <ScopedTheme theme="dark">
      <CallOverlay call={call}>
        <CallScreen call={call} />
      </CallOverlay>
    </ScopedTheme>
  );
}
