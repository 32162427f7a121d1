import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../platform/module';
import { leaveAnyCall, separateBlockedMembers } from './calls.leave';
import { registerCallEvents } from './calls.socket';
import { calls } from './calls.tables';

export const callsModule: ServerModule = {
  registerSocketEvents: registerCallEvents,
  listeners: {
    accountDeleting: leaveAnyCall,
    userBanned: leaveAnyCall,
    userBlocked: separateBlockedMembers,
  },
  exportAccountData: async (context, userId) => ({
    calls: await context.db.select().from(calls).where(eq(calls.callerId, userId)),
  }),
};
