import type { NotificationCategory } from '@eloba/contract/notifications';
import { createEmitter } from '../emitter';
import type { PushMessage } from './push-service';

export interface Alert extends PushMessage {
  category: NotificationCategory;
}

export interface Banner extends Alert {
  onOpen(): void;
}

/** The events of the socket stream that deserve the member's attention. */
export const alerts = createEmitter<Alert>();

/** Emitting a banner shows it above the current screen. */
export const banners = createEmitter<Banner>();
