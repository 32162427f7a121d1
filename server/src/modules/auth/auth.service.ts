import { hash, randomBytes } from 'node:crypto';
import type { CreateSessionInput, Session } from '@eloba/contract/auth';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database';
import { ApiError } from '../../platform/errors';
import { disconnectSockets } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { findOrCreateAccount } from '../people/people.account';
import { users } from '../people/people.tables';
import { normalizeAddress } from './auth.address';
import { isAddressBanned } from './auth.bans';
import { consumeCode } from './auth.codes';
import { sessions } from './auth.tables';

const TOKEN_BYTES = 32;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function assertNotBanned(user: { banned: boolean }): void {
  if (user.banned) throw new ApiError('account_banned', 'The account is banned.');
}

export async function issueToken(
  context: ServerContext,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await context.db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), deviceName, createdAt: context.clock.now() });
  return token;
}

export async function createSession(
  context: ServerContext,
  input: CreateSessionInput,
): Promise<Session> {
  const address = normalizeAddress(input.address).value;
  await consumeCode(context, 'signIn', address, input.code);
  assertNotBanned({ banned: await isAddressBanned(context, address) });
  const user = await findOrCreateAccount(context, address);
  assertNotBanned(user);
  return { token: await issueToken(context, user.id, input.deviceName), user };
}

export async function revokeSession(context: ServerContext, userId: string, sessionId: string) {
  await context.db
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  await disconnectSockets(context, userId, sessionId);
}

const getViewerQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      language: users.language,
      homeCityId: users.homeCityId,
      isOnboarded: users.isOnboarded,
      banned: users.banned,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_viewer'),
);

export async function authenticateToken(context: ServerContext, token: unknown): Promise<Viewer> {
  if (typeof token === 'string') {
    const [viewer] = await getViewerQuery(context.db).execute({ tokenHash: hashToken(token) });
    if (viewer) return viewer;
  }
  throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or revoked.');
}
