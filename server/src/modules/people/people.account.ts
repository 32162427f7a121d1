import type { Account, BanStatus, Role, UpdateAccountInput } from '@eloba/contract/people';
import { foldSearchText } from '@eloba/contract/search';
import { eq, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { dispatchDomainEvent } from '../../platform/module';
import { disconnectSockets } from '../../platform/realtime/publisher';
import { publishPresenceChoice } from '../chats/presence.queries';
import { requireCity, toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { attachReadyMedia, deleteAttachedMedia } from '../media/media.service';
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

async function replaceProfileMedia(
  transaction: ServerContext,
  userId: string,
  type: 'avatar' | 'cv',
  key: string | null,
) {
  const parent = { type, id: userId };
  const keys = key ? [key] : [];
  await attachReadyMedia(transaction, userId, keys, parent, type === 'cv' ? 'document' : 'image');
  await deleteAttachedMedia(transaction, parent, keys);
}

export async function updateAccount(
  context: ServerContext,
  userId: string,
  input: UpdateAccountInput,
): Promise<Account> {
  if (Object.keys(input).length === 0) return getAccount(context, userId);
  const { displayName, homeCityId, avatarKey, cvUrl, cvKey } = input;
  if (homeCityId) await requireCity(context, homeCityId, 'homeCityId');
  const changesCv = cvUrl !== undefined || cvKey !== undefined;
  const cv = changesCv ? { cvUrl: cvUrl || null, cvKey: cvKey ?? null } : undefined;

  return runInTransaction(context, async (transaction) => {
    await transaction.db
      .update(users)
      .set({ ...input, ...cv, searchText: displayName && foldSearchText(displayName) })
      .where(eq(users.id, userId));
    if (avatarKey !== undefined) {
      await replaceProfileMedia(transaction, userId, 'avatar', avatarKey);
    }
    if (cv) await replaceProfileMedia(transaction, userId, 'cv', cv.cvKey);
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
    await transaction.db.update(users).set({ banned, banReason }).where(eq(users.id, userId));
    if (!banned) return;
    await dispatchDomainEvent(transaction, 'userBanned', { userId });
    await disconnectSockets(transaction, userId);
  });
}

export async function getBanStatus(context: ServerContext, userId: string): Promise<BanStatus> {
  const rows = await context.db
    .select({ banned: users.banned, reason: users.banReason })
    .from(users)
    .where(eq(users.id, userId));
  return requireRow(rows, 'Account');
}
