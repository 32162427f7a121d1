import { LANGUAGES } from '@eloba/contract/common';
import type { NotificationCategory } from '@eloba/contract/notifications';
import { and, arrayContains, eq, inArray, not } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { PushMessage } from '../../platform/push';
import { enqueueJob, type Job } from '../../platform/queue/jobs';
import { users } from '../people/people.tables';
import { type Audience, buildAudienceFilter } from './notifications.audience';
import { type NotificationTexts, pushTokens } from './notifications.tables';

/** One job per batch, so that a failure repeats only that batch. */
export const PUSH_BATCH_SIZE = 500;

export interface PushInput extends Audience {
  category: NotificationCategory;
  /** The app route that it opens. */
  path: string;
  /** Can appear on a lock screen. */
  texts: NotificationTexts;
}

interface PushBatch {
  sessionIds: string[];
  message: PushMessage;
}

export const deliverPushJob: Job<PushBatch> = {
  name: 'notifications_deliver_push',
  maxAttempts: 6,
  priority: -10,
};

/** Queues a push, without an inbox entry, for the recipients who have not muted `category`. */
export async function sendPush(context: ServerContext, input: PushInput): Promise<void> {
  if (!context.push) return;
  const devices = await context.db
    .select({ sessionId: pushTokens.sessionId, language: users.language })
    .from(pushTokens)
    .innerJoin(users, eq(users.id, pushTokens.userId))
    .where(
      and(buildAudienceFilter(input), not(arrayContains(users.mutedCategories, [input.category]))),
    );

  for (const language of LANGUAGES) {
    const message = { ...input.texts[language], path: input.path };
    const sessionIds = devices
      .filter((device) => device.language === language)
      .map((device) => device.sessionId);
    for (let start = 0; start < sessionIds.length; start += PUSH_BATCH_SIZE) {
      const batch = sessionIds.slice(start, start + PUSH_BATCH_SIZE);
      await enqueueJob(context, deliverPushJob, { sessionIds: batch, message });
    }
  }
}

/** Reads the tokens at delivery time, so a device that has since signed out receives nothing. */
export async function deliverPush(context: ServerContext, { sessionIds, message }: PushBatch) {
  const rows = await context.db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(inArray(pushTokens.sessionId, sessionIds));
  const tokens = rows.map(({ token }) => token);
  if (tokens.length > 0) await context.push?.send(tokens, message);
}
