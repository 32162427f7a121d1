import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { MediaAccessRule } from '../../platform/module';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { applications, listings } from './listings.tables';

/** Photos are public once the listing has passed review, because its shared page shows them. */
export const getPhotoAccess: MediaAccessRule = async (context, viewer, listingId) => {
  const [row] = await context.db
    .select({ isPublic: sql<boolean>`${listings.reviewStatus} = 'live' and not ${users.banned}` })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.posterId))
    .where(eq(listings.id, listingId));
  if (row?.isPublic) return 'public';
  return viewer?.role === 'moderator' ? 'private' : 'denied';
};

/** True when `applicantId` applied to a job of `posterId`, and no block or ban separates them. */
export async function hasAppliedToPoster(
  context: ServerContext,
  applicantId: string,
  posterId: string,
): Promise<boolean> {
  const rows = await context.db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(listings, eq(listings.id, applications.listingId))
    .innerJoin(users, eq(users.id, applications.applicantId))
    .where(
      and(
        eq(applications.applicantId, applicantId),
        eq(listings.posterId, posterId),
        buildVisibleUserFilter(posterId),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

export const getApplicantCvAccess: MediaAccessRule = async (context, viewer, applicantId) =>
  viewer && (await hasAppliedToPoster(context, applicantId, viewer.id)) ? 'private' : 'denied';
