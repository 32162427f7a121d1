import { hash } from 'node:crypto';
import { type Language, LANGUAGES } from '@eloba/contract/common';
import { type Notification, notificationNewEvent } from '@eloba/contract/notifications';
import { truncateText } from '@eloba/contract/text';
import { eq, type SQL, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { publishEvent } from '../../platform/realtime/publisher';
import { users } from '../people/people.tables';
import { buildAudienceFilter, buildIdFilter } from './notifications.audience';
import { inboxEntries, notifications } from './notifications.tables';
import { type PushInput, sendPush } from './push.service';

// Keeps the live event within the payload limit of publishEvent. The inbox has the full text.
const MAX_LIVE_TEXT_CODE_POINTS = 250;

export interface NotificationInput extends PushInput {
  kind: string;
  targetId?: string;
  /** A second notification with the same key is dropped. */
  deduplicationKey?: string;
}

export function toNotification(
  row: typeof notifications.$inferSelect,
  language: Language,
  isRead: boolean,
): Notification {
  const { id, category, kind, path, targetId } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, category, kind, path, targetId, isRead, createdAt, ...row.texts[language] };
}

function truncateLiveText(text: string): string {
  return truncateText(text, MAX_LIVE_TEXT_CODE_POINTS);
}

/** Stores a notification and, on commit, delivers it to each recipient in their language. */
export async function sendNotification(context: ServerContext, input: NotificationInput) {
  const { recipients, ...content } = input;
  // Hashed, because the row can outlive an account whose id is in the key.
  content.deduplicationKey &&= hash('sha256', content.deduplicationKey, 'base64url');
  const isRecipient = buildAudienceFilter({ recipients, actorId: content.actorId });

  await runInTransaction(context, async (transaction) => {
    const [row] = await transaction.db
      .insert(notifications)
      .values({ ...content, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!row) return;

    // The lock drops a recipient whose account is being deleted, who would fail the whole insert.
    const { rows: members } = await transaction.db.execute<{ id: string; language: Language }>(sql`
      with recipient as (select id, language from ${users} where ${isRecipient} for key share),
      inserted as (
        insert into ${inboxEntries} (notification_id, user_id, created_at)
        select ${row.id}, id, ${row.createdAt} from recipient)
      select id, language from recipient`);

    // Its text can quote a record that is being deleted.
    if (members.length === 0) {
      await transaction.db.delete(notifications).where(eq(notifications.id, row.id));
      return;
    }

    for (const language of LANGUAGES) {
      const userIds = members.filter((member) => member.language === language).map(({ id }) => id);
      const notification = toNotification(row, language, false);
      await publishEvent(transaction, userIds, notificationNewEvent, {
        ...notification,
        title: truncateLiveText(notification.title),
        body: truncateLiveText(notification.body),
      });
    }
    await sendPush(transaction, input);
  });
}

/** Deletes the notifications about removed records, because their text can quote them. */
export async function deleteNotifications(context: ServerContext, targetIds: string[] | SQL) {
  await context.db.delete(notifications).where(buildIdFilter(notifications.targetId, targetIds));
}
