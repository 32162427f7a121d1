import { hash, randomBytes } from 'node:crypto';
import type { CreateSessionInput, Session } from '@eloba/contract/auth';
import type { ErrorBody } from '@eloba/contract/errors';
import { and, eq, sql } from 'drizzle-orm';
import { createBatcher } from '../../platform/batcher';
import type { ServerContext } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database';
import { ApiError } from '../../platform/errors';
import { disconnectSockets } from '../../platform/realtime/publisher';
import type { Viewer } from '../../platform/viewer';
import { findOrCreateAccount, getBanStatus } from '../people/people.account';
import { users } from '../people/people.tables';
import { normalizeAddress } from './auth.address';
import { isAddressBanned } from './auth.bans';
import { consumeCode } from './auth.codes';
import { sessions } from './auth.tables';

const TOKEN_BYTES = 32;
const MAX_TOKENS_PER_QUERY = 200;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

class AccountBannedError extends ApiError {
  constructor(private readonly banReason?: string | null) {
    super('account_banned', 'The account is banned.');
  }

  override toBody(): ErrorBody {
    return { ...super.toBody(), banReason: this.banReason ?? undefined };
  }
}

export function assertNotBanned(user: { banned: boolean }): void {
  if (user.banned) throw new AccountBannedError();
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
  if (user.banned) throw new AccountBannedError((await getBanStatus(context, user.id)).reason);
  return { token: await issueToken(context, user.id, input.deviceName), user };
}

export async function revokeSession(context: ServerContext, userId: string, sessionId: string) {
  await context.db
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  await disconnectSockets(context, userId, sessionId);
}

// A scalar subquery stays an index lookup per token, whatever the batch's size.
const viewerColumn = sql<Viewer | null>`(
  select json_build_object(
    'id', account.id, 'sessionId', session.id, 'role', role, 'language', language,
    'homeCityId', home_city_id, 'isOnboarded', is_onboarded, 'banned', banned)
  from ${sessions} session join ${users} account on account.id = session.user_id
  where token_hash = requested.hash)`;

/** Concurrent requests share one query. It starts after each of them, so no result is stale. */
const getViewerLoader = definePreparedQuery((db) => {
  const hashes = sql`(select ${sql.placeholder('tokenHashes')}::text[])`;
  const query = db
    .select({ viewer: viewerColumn })
    .from(sql`unnest(${hashes}) with ordinality requested(hash, position)`)
    .orderBy(sql`position`)
    .prepare('find_viewers');
  return createBatcher(MAX_TOKENS_PER_QUERY, (tokenHashes: string[]) =>
    query.execute({ tokenHashes }),
  );
});

export async function authenticateToken(context: ServerContext, token: unknown): Promise<Viewer> {
  if (typeof token === 'string') {
    const { viewer } = await getViewerLoader(context.db)(hashToken(token));
    if (viewer) return viewer;
  }
  throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or revoked.');
}
