import { INBOX_PATH, notificationNewEvent } from '@eloba/contract/notifications';
import { usePathname } from 'expo-router';
import { AppState } from 'react-native';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { useMarkNotificationsReadMutation } from '@/store/api/notifications-api';

/** Marks a notification as read when it arrives while its target is on screen. */
export function useMarkSeenNotifications(): void {
  const pathname = usePathname();
  const [markRead] = useMarkNotificationsReadMutation();
  useRealtimeEvent(notificationNewEvent, ({ id, path }) => {
    const isTargetVisible = path === pathname && AppState.currentState === 'active';
    if (isTargetVisible && path !== INBOX_PATH) void markRead({ id });
  });
}
