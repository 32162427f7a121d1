import { SECOND_MS } from '@eloba/contract/durations';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '@/components/ui/text';
import { type CallState, getCallStatus } from '@/lib/calls/call-state';
import { formatDuration } from '@/lib/format-time';

function CallTimer({ connectedAt, ...props }: TextProps & { connectedAt: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" className="tabular-nums" {...props}>
      {formatDuration(Math.max(now - connectedAt, 0) / SECOND_MS)}
    </Text>
  );
}

/** The call's duration while media flows, and otherwise what the call is waiting for. */
export function CallStatusText({ call, ...props }: TextProps & { call: CallState }) {
  const { t } = useTranslation();
  const status = getCallStatus(call);
  if (status === 'connected' && call.connectedAt) {
    return <CallTimer connectedAt={call.connectedAt} {...props} />;
  }
  const labelName = status === 'ringing' || status === 'reconnecting' ? status : 'connecting';
  return (
    <Text aria-live="polite" {...props}>
      {t(`calls.status.${labelName}`)}
    </Text>
  );
}
