import type { ApplicantProfile, UserSummary } from '@eloba/contract/people';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { requireRow } from '../../platform/errors';
import { buildMediaUrl } from '../media/media.urls';
import { type UserRow, users } from './people.tables';

export const userSummaryColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
};

export type UserSummaryRow = Pick<UserRow, keyof typeof userSummaryColumns>;

export function toUserSummary(context: ServerContext, row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    avatarUrl: row.avatarKey && buildMediaUrl(context, row.avatarKey, 'thumbnail'),
  };
}

export async function getUserSummary(context: ServerContext, userId: string): Promise<UserSummary> {
  const rows = await context.db.select(userSummaryColumns).from(users).where(eq(users.id, userId));
  return toUserSummary(context, requireRow(rows, 'User'));
}

/** The result includes the CV, so the caller must first check that the viewer may see it. */
export function toApplicantProfile(context: ServerContext, row: UserRow): ApplicantProfile {
  const profile = { ...toUserSummary(context, row), bio: row.bio, skills: row.skills };
  return row.cvKey
    ? { ...profile, cvKind: 'file', cvUrl: buildMediaUrl(context, row.cvKey, 'document') }
    : { ...profile, cvKind: row.cvUrl ? 'link' : null, cvUrl: row.cvUrl };
}
