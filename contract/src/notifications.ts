import { z } from 'zod';
import type { ServerEvent } from './socket-events';

export const NOTIFICATION_CATEGORIES = [
  'social',
  'chats',
  'events',
  'listings',
  'help',
  'moderation',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const notificationSchema = z.object({
  id: z.string(),
  category: z.enum(NOTIFICATION_CATEGORIES),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app route that the notification opens. */
  path: z.string(),
  targetId: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationNewEvent: ServerEvent<Notification> = { name: 'notification:new' };
