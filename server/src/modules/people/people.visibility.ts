import { and, type AnyColumn, eq, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { blocks, users } from './people.tables';

type UserIdOperand = string | AnyColumn | Placeholder | SQL;

/** A subquery for the members whom the viewer has blocked, or who have blocked the viewer. */
export function selectBlockedUserIds(viewerId: UserIdOperand): SQL {
  return sql`(
    select blocked_id from ${blocks} where blocker_id = ${viewerId}
    union all
    select blocker_id from ${blocks} where blocked_id = ${viewerId})`;
}

/** True when neither member has blocked the other. */
export function buildNotBlockedFilter(viewerId: UserIdOperand, userId: UserIdOperand): SQL {
  return sql`${userId} not in ${selectBlockedUserIds(viewerId)}`;
}

/** True when the viewer may see the joined `users` row and what that member created. */
export function buildVisibleUserFilter(viewerId: UserIdOperand): SQL {
  return sql`(not ${users.banned} and ${buildNotBlockedFilter(viewerId, users.id)})`;
}

/** `buildVisibleUserFilter` without the join. Over many rows, it reads only the banned members. */
export function buildVisibleUserIdFilter(viewerId: UserIdOperand, userId: AnyColumn): SQL {
  return sql`(${buildNotBlockedFilter(viewerId, userId)}
    and not exists (select from ${users} where ${users.id} = ${userId} and ${users.banned}))`;
}

/** Throws `blocked` when either member has blocked the other. */
export async function assertNotBlocked(context: ServerContext, userId: string, otherId: string) {
  const blockCount = await context.db.$count(
    blocks,
    or(
      and(eq(blocks.blockerId, userId), eq(blocks.blockedId, otherId)),
      and(eq(blocks.blockerId, otherId), eq(blocks.blockedId, userId)),
    ),
  );
  if (blockCount > 0) throw new ApiError('blocked', 'A block exists between the two members.');
}
