import type { Account, BanStatus, Role, UpdateAccountInput } from '@eloba/contract/people';
import { foldSearchText } from '@eloba/contract/search';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { dispatchDomainEvent } from '../../platform/module';
import { disconnectSockets } from '../../platform/realtime/publisher';
import { publishPresenceChoice } from '../chats/presence.queries';
import { requireCity, toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { setMemberSearchText } from '../groups/memberships.service';
import { replaceAttachedFile } from '../media/media.service';
import { setPushTokenCity } from '../notifications/push-tokens.service';
import { toApplicantProfile } from './people.summary';
import { users } from './people.tables';

async function selectAccount(context: ServerContext, condition: SQL): Promise<Account> {
  const rows = await context.db
    .select({ user: users, city: groups })
    .from(users)
    .leftJoin(groups, eq(groups.id, users.homeCityId))
    .where(condition);
  const { user, city } = requireRow(rows, 'Account');
  return {
    ...user,
    ...toApplicantProfile(context, user),
    homeCity: city && toCity(city),
    createdAt: user.createdAt.toISOString(),
  };
}

export function getAccount(context: ServerContext, userId: string): Promise<Account> {
  return selectAccount(context, eq(users.id, userId));
}

export async function findUserId(context: ServerContext, authSubject: string) {
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authSubject, authSubject));
  return user?.id;
}

export async function findOrCreateAccount(
  context: ServerContext,
  authSubject: string,
): Promise<Account> {
  await context.db
    .insert(users)
    .values({ authSubject, createdAt: context.clock.now() })
    .onConflictDoNothing();
  return selectAccount(context, eq(users.authSubject, authSubject));
}

export async function updateAccount(
  context: ServerContext,
  userId: string,
  input: UpdateAccountInput,
): Promise<Account> {
  if (Object.keys(input).length === 0) return getAccount(context, userId);
  const { displayName, homeCityId, avatarKey, cvUrl, cvKey } = input;
  if (homeCityId) await requireCity(context, homeCityId, 'homeCityId');
  const searchText = displayName && foldSearchText(displayName);
  const changesCv = cvUrl !== undefined || cvKey !== undefined;
  const cv = changesCv ? { cvUrl: cvUrl || null, cvKey: cvKey ?? null } : undefined;

  return runInTransaction(context, async (transaction) => {
    await transaction.db
      .update(users)
      .set({ ...input, ...cv, searchText })
      .where(eq(users.id, userId));
    if (avatarKey !== undefined) {
      await replaceAttachedFile(transaction, userId, avatarKey, { type: 'avatar', id: userId });
    }
    if (cv) {
      await replaceAttachedFile(
        transaction,
        userId,
        cv.cvKey,
        { type: 'cv', id: userId },
        'document',
      );
    }
    if (searchText !== undefined) await setMemberSearchText(transaction, userId, searchText);
    if (homeCityId) await setPushTokenCity(transaction, userId, homeCityId);
    if (input.showsPresence !== undefined) await publishPresenceChoice(transaction, userId);
    return getAccount(transaction, userId);
  });
}

export async function setUserRole(context: ServerContext, userId: string, role: Role) {
  await context.db.update(users).set({ role }).where(eq(users.id, userId));
}

export async function setUserBanned(
  context: ServerContext,
  userId: string,
  banned: boolean,
  reason?: string,
) {
  await runInTransaction(context, async (transaction) => {
    const banReason = (banned && reason) || null;
    const { rowCount } = await transaction.db
      .update(users)
      .set({ banned, banReason })
      .where(and(eq(users.id, userId), ne(users.banned, banned)));
    if (!rowCount) return;
    await dispatchDomainEvent(transaction, banned ? 'userBanned' : 'userUnbanned', { userId });
    if (banned) await disconnectSockets(transaction, userId);
  });
}

export async function getBanStatus(context: ServerContext, userId: string): Promise<BanStatus> {
  const rows = await context.db
    .select({ banned: users.banned, reason: users.banReason })
    .from(users)
    .where(eq(users.id, userId));
  return requireRow(rows, 'Account');
}
