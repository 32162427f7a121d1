import { and, eq, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { enqueueJob, type Job } from '../../platform/queue/jobs';
import { toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { memberships } from '../groups/groups.tables';
import { sendNotification } from '../notifications/notifications.service';
import { users } from '../people/people.tables';
import { buildAlertTexts, buildNotificationTarget } from './help.notifications';
import { buildOpenFilter } from './help.queries';
import { helpRequests } from './help.tables';

export const sendCityAlertJob: Job<{ id: string }> = {
  name: 'help_send_city_alert',
  priority: -100,
};

/** Queues the city alert when the request is critical, at most once in the request's lifetime. */
export async function enqueueCityAlert(transaction: ServerContext, id: string): Promise<void> {
  const [row] = await transaction.db
    .update(helpRequests)
    .set({ isAlertQueued: true })
    .where(
      and(
        eq(helpRequests.id, id),
        eq(helpRequests.urgency, 'critical'),
        not(helpRequests.isAlertQueued),
      ),
    )
    .returning({ id: helpRequests.id });
  if (row) await enqueueJob(transaction, sendCityAlertJob, row);
}

/** Notifies the city's residents and the members of its group, unless the request has ended. */
export async function sendCityAlert(context: ServerContext, { id }: { id: string }): Promise<void> {
  const [row] = await context.db
    .select({ authorId: helpRequests.authorId, city: groups })
    .from(helpRequests)
    .innerJoin(groups, eq(groups.id, helpRequests.cityId))
    .innerJoin(users, eq(users.id, helpRequests.authorId))
    .where(and(eq(helpRequests.id, id), buildOpenFilter(context), not(users.banned)));
  if (!row) return;

  await sendNotification(context, {
    ...buildNotificationTarget(id),
    kind: 'help_critical',
    recipients: sql`
      select id from ${users} where home_city_id = ${row.city.id}
      union all
      select user_id from ${memberships} where group_id = ${row.city.id}`,
    actorId: row.authorId,
    texts: buildAlertTexts(toCity(row.city).names),
    deduplicationKey: `help_critical:${id}`,
  });
}
