import { eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import type { Viewer } from '../../platform/viewer';
import { pushTokens } from './notifications.tables';

/** Binds `token` to the viewer's session, taking it from any account that used the device before. */
export async function registerPushToken(context: ServerContext, viewer: Viewer, token: string) {
  await runInTransaction(context, async ({ db }) => {
    await acquireTransactionLock(db, `push_token:${token}`);
    await db.delete(pushTokens).where(eq(pushTokens.token, token));
    await db
      .insert(pushTokens)
      .values({ token, sessionId: viewer.sessionId, userId: viewer.id, cityId: viewer.homeCityId })
      .onConflictDoUpdate({ target: pushTokens.sessionId, set: { token } });
  });
}

export async function setPushTokenCity(context: ServerContext, userId: string, cityId: string) {
  await context.db.update(pushTokens).set({ cityId }).where(eq(pushTokens.userId, userId));
}
