import { useEffect, useState } from 'react';
import { alerts, banners } from '@/lib/notifications/alerts';
import { openNotificationPath } from '@/lib/notifications/open-notification-path';
import type { PushMessage } from '@/lib/notifications/push-service';
import { connectedEvent, realtime } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';
import {
  notificationsApi,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
} from '@/store/api/notifications-api';
import { useAppDispatch } from '@/store/hooks';

/** Connects the entry's PushService. Without one, alerts appear as banners while the app is open. */
export function usePushService(): void {
  const dispatch = useAppDispatch();
  const [registerToken] = useRegisterPushTokenMutation();
  const [markRead] = useMarkNotificationsReadMutation();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    const { push, reportError } = getServices();
    const openPush = ({ path }: PushMessage) => {
      openNotificationPath(path);
      void markRead({ path });
    };
    if (!push) {
      return alerts.subscribe((alert) => banners.emit({ ...alert, onOpen: () => openPush(alert) }));
    }
    push.register().then(setToken, reportError);
    const stopOpenListener = push.onOpen(openPush);
    const stopReceiveListener = push.onReceive(() => {
      // While the socket is connected, its own event refreshes the inbox.
      if (!realtime.isConnected()) dispatch(notificationsApi.util.invalidateTags(['Notification']));
    });
    return () => {
      stopOpenListener();
      stopReceiveListener();
    };
  }, [dispatch, markRead]);

  useEffect(() => {
    if (!token) return;
    const sendToken = async () => {
      const { error } = await registerToken(token);
      if (!error) stopRetrying();
    };
    const stopRetrying = realtime.subscribe(connectedEvent, sendToken);
    void sendToken();
    return stopRetrying;
  }, [token, registerToken]);
}
