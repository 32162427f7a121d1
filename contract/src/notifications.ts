import { z } from 'zod';
import { idSchema } from './common';
import type { ServerEvent } from './socket-events';

/** The `path` of a notification that has no screen of its own. */
export const INBOX_PATH = '/notifications';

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
  /** The photo of the member who caused a `social` notification. Only the inbox list has it. */
  avatarUrl: z.string().optional(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.number() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** Selects one notification, those that open `path`, or with neither field the whole inbox. */
export const markReadSchema = z.object({
  id: idSchema.optional(),
  path: z
    .string()
    .regex(/^\/[\x21-\x7e]{0,200}$/)
    .optional(),
});
export type MarkReadInput = z.infer<typeof markReadSchema>;

export const pushTokenSchema = z.object({ token: z.string().regex(/^[\x21-\x7e]{1,1024}$/) });

export const notificationNewEvent: ServerEvent<Notification> = { name: 'notification:new' };
export const notificationReadEvent: ServerEvent<MarkReadInput> = { name: 'notification:read' };
