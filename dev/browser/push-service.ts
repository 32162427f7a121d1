import { randomUUID } from 'expo-crypto';
import { createEmitter } from '@/lib/emitter';
import { alerts, banners } from '@/lib/notifications/alerts';
import type { PushMessage, PushService } from '@/lib/notifications/push-service';

const TOKEN_KEY = 'push-token';
/** A browser test stores a push here and reloads, to simulate a tap that launches the app. */
const LAUNCH_PUSH_KEY = 'launch-push';

/** Raises pushes from the socket stream, as a banner in the page. */
export function createBrowserPushService(): PushService {
  const openedPushes = createEmitter<PushMessage>();
  alerts.subscribe((alert) => banners.emit({ ...alert, onOpen: () => openedPushes.emit(alert) }));

  return {
    async register() {
      const token = sessionStorage.getItem(TOKEN_KEY) ?? `browser-${randomUUID()}`;
      sessionStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onReceive: alerts.subscribe,
    onOpen(listener) {
      const launchPush = sessionStorage.getItem(LAUNCH_PUSH_KEY);
      sessionStorage.removeItem(LAUNCH_PUSH_KEY);
      if (launchPush) listener(JSON.parse(launchPush));
      return openedPushes.subscribe(listener);
    },
  };
}
