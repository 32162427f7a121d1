import type { Account, Role, UpdateAccountInput } from '@eloba/contract/people';
import { foldSearchText } from '@eloba/contract/search';
import { eq, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { dispatchDomainEvent } from '../../platform/module';
import { disconnectSockets } from '../../platform/realtime/publisher';
import { requireCity, toCity } from '../groups/cities.service';
import { groups } from '../groups/cities.tables';
import { toUserSummary } from './people.summary';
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
    ...toUserSummary(context, user),
    homeCity: city && toCity(city),
    createdAt: user.createdAt.toISOString(),
  };
}

export function getAccount(context: ServerContext, userId: string): Promise<Account> {
  return selectAccount(context, eq(users.id, userId));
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
  if (input.homeCityId) await requireCity(context, input.homeCityId, 'homeCityId');
  if (Object.keys(input).length > 0) {
    await context.db
      .update(users)
      .set({ ...input, searchText: input.displayName && foldSearchText(input.displayName) })
      .where(eq(users.id, userId));
  }
  return getAccount(context, userId);
}

export async function setUserRole(context: ServerContext, userId: string, role: Role) {
  await context.db.update(users).set({ role }).where(eq(users.id, userId));
}

export async function setUserBanned(context: ServerContext, userId: string, banned: boolean) {
  await runInTransaction(context, async (transaction) => {
    await transaction.db.update(users).set({ banned }).where(eq(users.id, userId));
    if (!banned) return;
    await dispatchDomainEvent(transaction, 'userBanned', { userId });
    await disconnectSockets(transaction, userId);
  });
}
