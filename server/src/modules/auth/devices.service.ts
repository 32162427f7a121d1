import type { SignedInDevice } from '@eloba/contract/auth';
import type { Page, PageQuery } from '@eloba/contract/common';
import { HOUR_MS } from '@eloba/contract/durations';
import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import { disconnectSockets } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { sessions } from './auth.tables';

// Phones on bad networks reconnect often, so a session's row is rewritten at most this often.
const ACTIVITY_RESOLUTION_MS = HOUR_MS;

const lastActiveAt = sql`coalesce(${sessions.lastActiveAt}, ${sessions.createdAt})`.mapWith(
  sessions.createdAt,
);
const deviceColumns = {
  id: sessions.id,
  deviceName: sessions.deviceName,
  createdAt: sessions.createdAt,
  lastActiveAt,
};

export async function listDevices(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<SignedInDevice>> {
  const rows = await context.db
    .select(deviceColumns)
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, viewer.id),
        buildCursorFilter(query.cursor, sessions.createdAt, sessions.id),
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(query.limit + 1);
  return buildPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      lastActiveAt: row.lastActiveAt.toISOString(),
      isCurrent: row.id === viewer.sessionId,
    }),
  );
}

export async function recordDeviceActivity(context: ServerContext, sessionId: string) {
  const now = context.clock.now();
  const isOutdated = lt(lastActiveAt, addMilliseconds(now, -ACTIVITY_RESOLUTION_MS));
  await context.db
    .update(sessions)
    .set({ lastActiveAt: now })
    .where(and(eq(sessions.id, sessionId), isOutdated));
}

export async function revokeOtherSessions(context: ServerContext, viewer: Viewer) {
  await runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .delete(sessions)
      .where(and(eq(sessions.userId, viewer.id), ne(sessions.id, viewer.sessionId)))
      .returning({ id: sessions.id });
    for (const { id } of rows) await disconnectSockets(transaction, viewer.id, id);
  });
}

export async function exportDevices({ db }: ServerContext, userId: string) {
  return {
    devices: await db.select(deviceColumns).from(sessions).where(eq(sessions.userId, userId)),
  };
}
