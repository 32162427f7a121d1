import { helpUpdatedEvent } from '@eloba/contract/help';
import { notificationNewEvent } from '@eloba/contract/notifications';
import { useEffect, useState } from 'react';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { connectedEvent } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';
import { helpApi } from '@/store/api/help-api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentRequests } from '@/store/slices/help-outbox';
import { restoreHelpOutbox, retryUnsentRequests } from '@/store/thunks/help-outbox';
import { UnsentReminder } from './unsent-reminder';

const RETRY_INTERVAL_MS = 10_000;
// A city alert can bring hundreds of views at once, which one refetch covers.
const REFETCH_DELAY_MS = 2000;

export function HelpRuntime() {
  const dispatch = useAppDispatch();
  const hasFailedRequests = useAppSelector((state) =>
    selectUnsentRequests(state).some(({ error }) => error),
  );
  const [isStale, setIsStale] = useState(false);

  useRealtimeEvent(connectedEvent, () => dispatch(retryUnsentRequests()));
  useRealtimeEvent(helpUpdatedEvent, () => setIsStale(true));
  useRealtimeEvent(notificationNewEvent, ({ category }) => {
    if (category === 'help') setIsStale(true);
  });

  useEffect(() => {
    dispatch(restoreHelpOutbox()).catch(getServices().reportError);
  }, [dispatch]);

  useEffect(() => {
    if (!hasFailedRequests) return;
    const timer = setInterval(() => dispatch(retryUnsentRequests()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasFailedRequests]);

  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(() => {
      setIsStale(false);
      dispatch(helpApi.util.invalidateTags(['Help']));
    }, REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isStale]);

  return hasFailedRequests ? <UnsentReminder /> : null;
}
