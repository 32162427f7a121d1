import { and, type AnyColumn, eq, ne, not, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { users } from '../people/people.tables';
import { reportCases } from './reports.tables';

// A role that was granted to an unused address must not leave an item without a reviewer.
function buildOtherModeratorFilter(moderator: Viewer): SQL | undefined {
  return and(
    eq(users.role, 'moderator'),
    ne(users.id, moderator.id),
    users.isOnboarded,
    not(users.banned),
  );
}

/**
 * True when `moderator` may see and decide a queue item about the member `ownerId`. A moderator's
 * own listings, and the reports about them, are for the other moderators unless there is none.
 */
export function buildReviewableFilter(moderator: Viewer, ownerId: AnyColumn): SQL {
  return sql`(${ownerId} is distinct from ${moderator.id}
    or not exists (select from ${users} where ${buildOtherModeratorFilter(moderator)}))`;
}

/** True for the `reportCases` rows in the queue of `moderator`. */
export function buildOpenCaseFilter(moderator: Viewer): SQL | undefined {
  return and(eq(reportCases.state, 'open'), buildReviewableFilter(moderator, reportCases.ownerId));
}

/** Throws `forbidden` for an item that `buildReviewableFilter` excludes. */
export async function assertReviewable(
  context: ServerContext,
  moderator: Viewer,
  ownerId: string | null,
): Promise<void> {
  if (ownerId !== moderator.id) return;
  if ((await context.db.$count(users, buildOtherModeratorFilter(moderator))) === 0) return;
  throw new ApiError('forbidden', "Another moderator must decide on the caller's own content.");
}
