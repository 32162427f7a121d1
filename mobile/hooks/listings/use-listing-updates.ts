import { notificationNewEvent } from '@eloba/contract/notifications';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { listingsApi } from '@/store/api/listings-api';
import { useAppDispatch } from '@/store/hooks';

/** Refetches the open listing queries when a decision or an application is announced. */
export function useListingUpdates(): void {
  const dispatch = useAppDispatch();
  useRealtimeEvent(notificationNewEvent, ({ path }) => {
    if (path.startsWith('/listings/')) dispatch(listingsApi.util.invalidateTags(['Listing']));
  });
}
