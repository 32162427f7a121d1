import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { alerts } from '@/lib/notifications/alerts';
import type { PushMessage, PushService } from '@/lib/notifications/push-service';
import { getServices } from '@/lib/services';

const CHANNEL_ID = 'alerts';

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', path: String(content.data?.path) };
}

/** Raises local notifications from the socket stream, so it works only while the app runs. */
export function createLocalPushService(): PushService {
  const token = `local-${randomUUID()}`;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  alerts.subscribe(({ title, body, path }) => {
    Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL_ID },
    }).catch(getServices().reportError);
  });

  return {
    async register() {
      // Android 13 shows its permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Eloba',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? token : null;
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
        // Otherwise the next account on this device would open the same notification again.
        Notifications.clearLastNotificationResponse();
        listener(toPushMessage(notification));
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
