import type { Group } from '@eloba/contract/groups';
import { eq, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import type { Viewer } from '../../platform/viewer';
import { joinCityThread, leaveCityThread } from '../chats/chats.membership';
import { lockActiveUser } from '../people/people.access';
import { users } from '../people/people.tables';
import { groups } from './cities.tables';
import { assertGroupMember, buildMembershipFilter } from './groups.access';
import { getGroup } from './groups.service';
import { memberships } from './groups.tables';

async function adjustMemberCount(transaction: ServerContext, groupId: string, delta: 1 | -1) {
  await transaction.db
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} + ${delta}` })
    .where(eq(groups.id, groupId));
}

export async function joinGroup(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
): Promise<Group> {
  const group = await getGroup(context, viewer, groupId);
  if (group.membership) return group;

  await runInTransaction(context, async (transaction) => {
    // The lock makes a concurrent rename wait for this row, or finish before it is copied.
    await lockActiveUser(transaction, viewer.id);
    const searchText = sql`(select search_text from ${users} where id = ${viewer.id})`;
    const { rowCount } = await transaction.db
      .insert(memberships)
      .values({ groupId, userId: viewer.id, searchText, joinedAt: context.clock.now() })
      .onConflictDoNothing();
    if (!rowCount) return;
    await joinCityThread(transaction, groupId, viewer.id);
    await adjustMemberCount(transaction, groupId, 1);
  });
  return getGroup(context, viewer, groupId);
}

async function deleteMembership(transaction: ServerContext, userId: string, groupId: string) {
  const { rowCount } = await transaction.db
    .delete(memberships)
    .where(buildMembershipFilter(groupId, userId));
  if (!rowCount) return;
  await leaveCityThread(transaction, groupId, userId);
  await adjustMemberCount(transaction, groupId, -1);
}

export async function leaveGroup(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
): Promise<Group> {
  await runInTransaction(context, (transaction) =>
    deleteMembership(transaction, viewer.id, groupId),
  );
  return getGroup(context, viewer, groupId);
}

export function listMemberships(context: ServerContext, userId: string) {
  const { groupId, role, isHidden, joinedAt } = memberships;
  return context.db
    .select({ groupId, groupName: groups.nameEn, role, isHidden, joinedAt })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, groupId))
    .where(eq(memberships.userId, userId))
    .orderBy(groupId);
}

export async function leaveAllGroups(transaction: ServerContext, userId: string): Promise<void> {
  for (const { groupId } of await listMemberships(transaction, userId)) {
    await deleteMembership(transaction, userId, groupId);
  }
}

export async function setMemberSearchText(
  transaction: ServerContext,
  userId: string,
  searchText: string,
) {
  await transaction.db
    .update(memberships)
    .set({ searchText })
    .where(eq(memberships.userId, userId));
}

export async function setMembershipHidden(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
  isHidden: boolean,
): Promise<Group> {
  await assertGroupMember(context, viewer, groupId);
  await context.db
    .update(memberships)
    .set({ isHidden })
    .where(buildMembershipFilter(groupId, viewer.id));
  return getGroup(context, viewer, groupId);
}
