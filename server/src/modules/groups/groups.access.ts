import type { GroupRole } from '@eloba/contract/groups';
import { and, type AnyColumn, eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { memberships } from './groups.tables';

export function buildMembershipFilter(groupId: string | AnyColumn, userId: string) {
  return and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));
}

export async function findGroupRole(
  context: ServerContext,
  userId: string,
  groupId: string,
): Promise<GroupRole | undefined> {
  const [membership] = await context.db
    .select({ role: memberships.role })
    .from(memberships)
    .where(buildMembershipFilter(groupId, userId));
  return membership?.role;
}

export async function assertGroupMember(context: ServerContext, viewer: Viewer, groupId: string) {
  if (await findGroupRole(context, viewer.id, groupId)) return;
  throw new ApiError('group_membership_required', `The caller has not joined group ${groupId}.`);
}

/** Moderators have an admin's rights in every group. */
export async function assertGroupAdmin(context: ServerContext, viewer: Viewer, groupId: string) {
  if (viewer.role === 'moderator') return;
  if ((await findGroupRole(context, viewer.id, groupId)) === 'admin') return;
  throw new ApiError('forbidden', `The caller is not an admin of group ${groupId}.`);
}
