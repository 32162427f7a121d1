import { DAY_MS } from '@eloba/contract/durations';
import { and, eq, lte, not } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { sendNotification } from '../notifications/notifications.service';
import { ERASED_PRIVATE_VALUES } from './help.editing';
import { buildNotificationTarget, EXPIRY_WARNING_TEXTS } from './help.notifications';
import { buildOpenFilter } from './help.queries';
import { helpRequests } from './help.tables';

async function expireRequests(context: ServerContext): Promise<void> {
  await context.db
    .update(helpRequests)
    .set({ ...ERASED_PRIVATE_VALUES, status: 'expired' })
    .where(and(eq(helpRequests.status, 'open'), lte(helpRequests.expiresAt, context.clock.now())));
}

async function purgeDeletedRequests(context: ServerContext): Promise<void> {
  const limitWindowStart = addMilliseconds(context.clock.now(), -DAY_MS);
  await context.db
    .delete(helpRequests)
    .where(and(eq(helpRequests.status, 'deleted'), lte(helpRequests.createdAt, limitWindowStart)));
}

async function sendExpiryWarnings(transaction: ServerContext): Promise<void> {
  const rows = await transaction.db
    .update(helpRequests)
    .set({ isExpiryWarningSent: true })
    .where(
      and(
        buildOpenFilter(transaction),
        lte(helpRequests.expiresAt, addMilliseconds(transaction.clock.now(), DAY_MS)),
        not(helpRequests.isExpiryWarningSent),
      ),
    )
    .returning({ id: helpRequests.id, authorId: helpRequests.authorId });
  for (const { id, authorId } of rows) {
    await sendNotification(transaction, {
      ...buildNotificationTarget(id),
      kind: 'help_expiring',
      recipients: [authorId],
      texts: EXPIRY_WARNING_TEXTS,
    });
  }
}

export async function sweepHelpRequests(context: ServerContext): Promise<void> {
  await expireRequests(context);
  await purgeDeletedRequests(context);
  await runInTransaction(context, sendExpiryWarnings);
}
