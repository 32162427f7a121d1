import { and, eq, not } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { MediaAccessRule } from '../../platform/module';
import type { Viewer } from '../../platform/viewer';
import { type UserRow, users } from './people.tables';
import { buildVisibleUserFilter } from './people.visibility';

/** Returns the user, or throws `not_found` when a ban or a block hides them from the viewer. */
export async function requireVisibleUser(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<UserRow> {
  const rows = await context.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), users.isOnboarded, buildVisibleUserFilter(viewerId)));
  return requireRow(rows, 'User');
}

export const getAvatarAccess: MediaAccessRule = async (context, _viewer, userId) => {
  const userCount = await context.db.$count(users, and(eq(users.id, userId), not(users.banned)));
  return userCount > 0 ? 'public' : 'denied';
};

export const getCvAccess: MediaAccessRule = async (context, viewer, userId) => {
  if (!viewer) return 'denied';
  if (viewer.id === userId) return 'private';
  const userCount = await context.db.$count(
    users,
    and(eq(users.id, userId), users.isCvPublic, buildVisibleUserFilter(viewer.id)),
  );
  return userCount > 0 ? 'private' : 'denied';
};

/** Applies every module's rule for the CV file, so that a CV link has the same audience. */
export async function canViewCv(context: ServerContext, viewer: Viewer, userId: string) {
  for (const module of context.modules) {
    if ((await module.mediaAccess?.cv?.(context, viewer, userId)) === 'private') return true;
  }
  return false;
}

/** Orders this transaction against a concurrent ban, unban, block or deletion of the member. */
export async function lockUser(transaction: ServerContext, userId: string) {
  const [user] = await transaction.db
    .select({ banned: users.banned })
    .from(users)
    .where(eq(users.id, userId))
    .for('share');
  return { isActive: user !== undefined && !user.banned };
}

/** Like `lockUser`, and throws `not_found` when the member is banned or deleted. */
export async function lockActiveUser(transaction: ServerContext, userId: string): Promise<void> {
  const { isActive } = await lockUser(transaction, userId);
  if (!isActive) throw new ApiError('not_found', 'Account not found.');
}
