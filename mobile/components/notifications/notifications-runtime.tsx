import { notificationNewEvent, notificationReadEvent } from '@eloba/contract/notifications';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { useMarkSeenNotifications } from '@/hooks/notifications/use-mark-seen-notifications';
import { usePushService } from '@/hooks/notifications/use-push-service';
import { connectedEvent } from '@/lib/realtime/realtime';
import { notificationsApi } from '@/store/api/notifications-api';
import { useAppDispatch } from '@/store/hooks';
import { raiseAlert } from '@/store/thunks/alerts';
import { BannerHost } from './banner-host';

export function NotificationsRuntime() {
  const dispatch = useAppDispatch();
  const refreshInbox = () => dispatch(notificationsApi.util.invalidateTags(['Notification']));

  usePushService();
  useMarkSeenNotifications();
  useRealtimeEvent(connectedEvent, refreshInbox);
  useRealtimeEvent(notificationReadEvent, refreshInbox);
  useRealtimeEvent(notificationNewEvent, ({ category, title, body, path }) => {
    refreshInbox();
    dispatch(raiseAlert({ category, title, body, path }));
  });

  return <BannerHost />;
}
