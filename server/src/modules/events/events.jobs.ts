import { lte, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { sendEventNotification } from './events.notifications';
import { events, rsvps } from './events.tables';

export function sendDueReminders(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return runInTransaction(context, async (transaction) => {
    const dueEvents = await transaction.db
      .update(events)
      .set({ remindsAt: null })
      .where(lte(events.remindsAt, now))
      .returning();
    // After a worker outage, a due event can have started already.
    for (const event of dueEvents.filter(({ startsAt }) => startsAt > now)) {
      await sendEventNotification(transaction, event, 'event_reminder', {
        recipients: sql`select user_id from ${rsvps} where event_id = ${event.id} and state = 'going'`,
      });
    }
  });
}
