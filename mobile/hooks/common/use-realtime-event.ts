import type { ServerEvent } from '@eloba/contract/socket-events';
import { useEffect, useEffectEvent } from 'react';
import { realtime } from '@/lib/realtime/realtime';

export function useRealtimeEvent<Payload>(
  event: ServerEvent<Payload>,
  handle: (payload: Payload) => void,
): void {
  const handleEvent = useEffectEvent(handle);
  useEffect(() => realtime.subscribe(event, (payload) => handleEvent(payload)), [event]);
}
