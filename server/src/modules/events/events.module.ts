import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../platform/module';
import { requireVisibleEvent, selectVisibleEvent } from './events.queries';
import { sendDueReminders } from './events.jobs';
import {
  deleteReportedEvent,
  releaseMutualSeats,
  withdrawBannedMember,
  withdrawMember,
} from './events.removal';
import { registerEventRoutes } from './events.routes';
import { events, rsvps } from './events.tables';

export const eventsModule: ServerModule = {
  registerRoutes: registerEventRoutes,
  jobs: [{ name: 'events_send_reminders', schedule: '*/5 * * * *', run: sendDueReminders }],
  listeners: {
    accountDeleting: (transaction, { userId }) => withdrawMember(transaction, userId),
    userBanned: (transaction, { userId }) => withdrawBannedMember(transaction, userId),
    userBlocked: (transaction, { blockerId, blockedId }) =>
      releaseMutualSeats(transaction, blockerId, blockedId),
  },
  mediaAccess: {
    async event(context, viewer, eventId) {
      if (!viewer) return 'denied';
      const [row] = await selectVisibleEvent(context, viewer.id, eventId);
      return row ? 'private' : 'denied';
    },
  },
  reportTargets: {
    event: {
      async getSnapshot(context, reporter, eventId) {
        const { event, cover } = await requireVisibleEvent(context, reporter, eventId);
        return {
          ownerId: event.organizerId,
          text: [event.title, event.venue, event.description].filter(Boolean).join('\n'),
          mediaKeys: cover ? [cover.key] : [],
        };
      },
      remove: deleteReportedEvent,
    },
  },
  exportAccountData: async ({ db }, userId) => ({
    events: await db.select().from(events).where(eq(events.organizerId, userId)),
    rsvps: await db.select().from(rsvps).where(eq(rsvps.userId, userId)),
  }),
};
