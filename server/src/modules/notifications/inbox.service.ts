import type { Page, PageQuery } from '@eloba/contract/common';
import { DAY_MS } from '@eloba/contract/durations';
import {
  type MarkReadInput,
  type Notification,
  notificationReadEvent,
} from '@eloba/contract/notifications';
import { and, desc, eq, inArray, lt, not, notInArray, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { publishEvent } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { buildMediaUrl } from '../media/media.urls';
import { users } from '../people/people.tables';
import { toNotification } from './notifications.service';
import { inboxEntries, notifications } from './notifications.tables';

export const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;
// The badge shows "99+", so counting further is wasted work.
const MAX_UNREAD_COUNT = 100;

export async function listNotifications(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Notification>> {
  const { userId, createdAt, notificationId, isRead } = inboxEntries;
  const rows = await context.db
    .select({ content: notifications, createdAt, isRead, avatarKey: users.avatarKey })
    .from(inboxEntries)
    .innerJoin(notifications, eq(notifications.id, notificationId))
    .leftJoin(users, and(eq(users.id, notifications.actorId), eq(notifications.category, 'social')))
    .where(and(eq(userId, viewer.id), buildCursorFilter(query.cursor, createdAt, notificationId)))
    .orderBy(desc(createdAt), desc(notificationId))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.content.id],
    (row) => ({
      ...toNotification(row.content, viewer.language, row.isRead),
      avatarUrl: row.avatarKey ? buildMediaUrl(context, row.avatarKey, 'thumbnail') : undefined,
    }),
  );
}

function buildUnreadFilter(viewer: Viewer) {
  return and(eq(inboxEntries.userId, viewer.id), not(inboxEntries.isRead));
}

export async function countUnreadNotifications({ db }: ServerContext, viewer: Viewer) {
  const rows = await db
    .select({ userId: inboxEntries.userId })
    .from(inboxEntries)
    .where(buildUnreadFilter(viewer))
    .limit(MAX_UNREAD_COUNT);
  return { unreadCount: rows.length };
}

export async function markNotificationsRead(
  context: ServerContext,
  viewer: Viewer,
  { id, path }: MarkReadInput,
) {
  const { rowCount } = await context.db
    .update(inboxEntries)
    .set({ isRead: true })
    .from(notifications)
    .where(
      and(
        eq(notifications.id, inboxEntries.notificationId),
        buildUnreadFilter(viewer),
        id ? eq(notifications.id, id) : undefined,
        path ? eq(notifications.path, path) : undefined,
      ),
    );
  if (rowCount) await publishEvent(context, [viewer.id], notificationReadEvent, { id, path });
}

/** Removes the notifications that `actorId` caused from the inbox of `userId`. */
export async function deleteInboxEntries({ db }: ServerContext, userId: string, actorId: string) {
  const causedIds = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(eq(notifications.actorId, actorId));
  await db
    .delete(inboxEntries)
    .where(and(eq(inboxEntries.userId, userId), inArray(inboxEntries.notificationId, causedIds)));
}

/** Keeps event changes and moderation decisions, which still concern their recipients. */
export async function deleteNotificationsByActor(context: ServerContext, actorId: string) {
  const isRemovable = notInArray(notifications.category, ['events', 'moderation']);
  await context.db
    .delete(notifications)
    .where(and(eq(notifications.actorId, actorId), isRemovable));
}

/** Deletes the notifications that only `userId` received, because they quote that member's records. */
export async function deletePersonalNotifications({ db }: ServerContext, userId: string) {
  await db.delete(notifications).where(sql`${notifications.id} in (
    select notification_id from ${inboxEntries} own
    where user_id = ${userId} and not exists (
      select from ${inboxEntries} other
      where other.notification_id = own.notification_id and other.user_id <> own.user_id))`);
}

export async function deleteExpiredNotifications(context: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -NOTIFICATION_LIFETIME_MS);
  await context.db.delete(notifications).where(lt(notifications.createdAt, cutoff));
}
