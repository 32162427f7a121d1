import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { dispatchDomainEvent } from '../../platform/module';
import type { Viewer } from '../../platform/viewer';
import { sendNotification } from '../notifications/notifications.service';
import { requireVisibleUser } from './people.access';
import { getUserSummary } from './people.summary';
import { follows, users } from './people.tables';
import { assertNotBlocked } from './people.visibility';

// Locking in id order prevents a deadlock between two members who act on each other.
function lockUsers(transaction: ServerContext, condition: SQL) {
  return transaction.db
    .select({ id: users.id })
    .from(users)
    .where(condition)
    .orderBy(users.id)
    .for('no key update');
}

/** Serialises the follows and blocks between two different, existing members. */
export async function lockUserPair(transaction: ServerContext, viewerId: string, userId: string) {
  if (viewerId === userId) throw new ApiError('own_account', "id is the caller's own user id.");
  const rows = await lockUsers(transaction, inArray(users.id, [viewerId, userId]));
  if (rows.length < 2) throw new ApiError('not_found', 'User not found.');
}

/** Locks a member together with everyone whose follow counts include them. */
export async function lockFollowNetwork(transaction: ServerContext, userId: string) {
  await lockUsers(
    transaction,
    sql`${users.id} in (
      select ${userId}::uuid
      union select followee_id from ${follows} where follower_id = ${userId}
      union select follower_id from ${follows} where followee_id = ${userId})`,
  );
}

/**
 * Runs `statement`, which returns `follows` rows, and adds `delta` per row to both members' counts.
 * A count omits banned members, as its list does.
 */
async function adjustFollowCounts(transaction: ServerContext, statement: SQL, delta: 1 | -1) {
  const { rowCount } = await transaction.db.execute(sql`
    with changed as (${statement}),
    totals as (
      select id, sum(followers) as followers, sum(following) as following
      from changed, lateral (
        values (followee_id, follower_id, 1, 0), (follower_id, followee_id, 0, 1)
      ) as side (id, counted_id, followers, following)
      where not (select banned from ${users} where ${users.id} = counted_id)
      group by id)
    update ${users}
    set follower_count = follower_count + ${delta} * totals.followers,
      following_count = following_count + ${delta} * totals.following
    from totals where ${users.id} = totals.id`);
  return { hasChanged: Boolean(rowCount) };
}

/** Adds `delta` to the counts of everyone who follows `userId` or is followed by them. */
export async function adjustNetworkCounts({ db }: ServerContext, userId: string, delta: 1 | -1) {
  await db.execute(sql`
    update ${users} set follower_count = follower_count + ${delta}
    where id in (select followee_id from ${follows} where follower_id = ${userId})`);
  await db.execute(sql`
    update ${users} set following_count = following_count + ${delta}
    where id in (select follower_id from ${follows} where followee_id = ${userId})`);
}

async function deleteFollows(transaction: ServerContext, condition: SQL | undefined) {
  const statement = transaction.db.delete(follows).where(condition).returning();
  await adjustFollowCounts(transaction, statement.getSQL(), -1);
}

export function deleteFollow(transaction: ServerContext, followerId: string, followeeId: string) {
  const isFollow = and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
  return deleteFollows(transaction, isFollow);
}

export function deleteAllFollows(transaction: ServerContext, userId: string) {
  const involvesUser = or(eq(follows.followerId, userId), eq(follows.followeeId, userId));
  return deleteFollows(transaction, involvesUser);
}

async function notifyFollowee(transaction: ServerContext, followerId: string, followeeId: string) {
  const { displayName } = await getUserSummary(transaction, followerId);
  await sendNotification(transaction, {
    recipients: [followeeId],
    category: 'social',
    kind: 'user_followed',
    actorId: followerId,
    targetId: followerId,
    path: `/people/${followerId}`,
    deduplicationKey: `user_followed:${followerId}:${followeeId}`,
    texts: {
      az: { title: 'Yeni izləyici', body: `${displayName} sizi izləməyə başladı.` },
      en: { title: 'New follower', body: `${displayName} started following you.` },
      ru: { title: 'Новый подписчик', body: `${displayName} теперь в числе ваших подписчиков.` },
    },
  });
}

export async function followUser(context: ServerContext, viewer: Viewer, followeeId: string) {
  const follow = { followerId: viewer.id, followeeId };
  await runInTransaction(context, async (transaction) => {
    await lockUserPair(transaction, viewer.id, followeeId);
    await assertNotBlocked(transaction, viewer.id, followeeId);
    await requireVisibleUser(transaction, viewer.id, followeeId);
    const insert = transaction.db
      .insert(follows)
      .values({ ...follow, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    const { hasChanged } = await adjustFollowCounts(transaction, insert.getSQL(), 1);
    if (!hasChanged) return;
    await dispatchDomainEvent(transaction, 'userFollowed', follow);
    await notifyFollowee(transaction, viewer.id, followeeId);
  });
}

export async function unfollowUser(context: ServerContext, viewer: Viewer, followeeId: string) {
  await runInTransaction(context, async (transaction) => {
    await lockUserPair(transaction, viewer.id, followeeId);
    await deleteFollow(transaction, viewer.id, followeeId);
  });
}
