import { rsvpPromotedEvent } from '@eloba/contract/events';
import { notificationNewEvent } from '@eloba/contract/notifications';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { useRefreshOnReturn } from '@/hooks/common/use-refresh-on-return';
import {
  type EventFilter,
  useGetEventQuery,
  useListEventsInfiniteQuery,
} from '@/store/api/events-api';

/** The event's query, refetched when the viewer is promoted or the event changes. */
export function useLiveEvent(eventId: string) {
  const query = useGetEventQuery(eventId);
  useRefreshOnReturn(query.refetch);
  useRealtimeEvent(rsvpPromotedEvent, (promotion) => {
    if (promotion.eventId === eventId) query.refetch();
  });
  useRealtimeEvent(notificationNewEvent, ({ targetId }) => {
    if (targetId === eventId) query.refetch();
  });
  return query;
}

export function useLiveEventList(filter: EventFilter) {
  const query = useListEventsInfiniteQuery(filter);
  useRealtimeEvent(notificationNewEvent, ({ category }) => {
    if (category === 'events') query.refetch();
  });
  return query;
}
