import type {
  Application,
  CreateApplicationInput,
  ReceivedApplication,
  SentApplication,
} from '@eloba/contract/applications';
import type { Page, PageQuery } from '@eloba/contract/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { toApplicantProfile } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildVisibleUserFilter } from '../people/people.visibility';
import { notifyPoster } from './listings.notifications';
import { buildLiveListingFilter, buildVisibleListingFilter, getListing } from './listings.queries';
import { lockListing } from './listings.state';
import { applications, listings } from './listings.tables';

type ApplicationRow = typeof applications.$inferSelect;

const NEWEST_FIRST = [desc(applications.createdAt), desc(applications.id)];

const getSortKey = ({ row }: { row: ApplicationRow }) => [row.createdAt, row.id];

function buildPageFilter({ cursor }: PageQuery) {
  return buildCursorFilter(cursor, applications.createdAt, applications.id);
}

function toApplication(row: ApplicationRow): Application {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function createApplication(
  context: ServerContext,
  viewer: Viewer,
  listingId: string,
  input: CreateApplicationInput,
): Promise<Application> {
  return runInTransaction(context, async (transaction) => {
    await lockListing(transaction, listingId);
    // A moderator's wider view of listings does not extend to applying.
    const listing = await getListing(transaction, { ...viewer, role: 'member' }, listingId);
    const [existingRow] = await transaction.db
      .select()
      .from(applications)
      .where(and(eq(applications.listingId, listingId), eq(applications.applicantId, viewer.id)));
    if (existingRow && existingRow.clientId === input.clientId) return toApplication(existingRow);
    if (existingRow) throw new ApiError('already_applied', 'A member applies to a job once.');
    if (listing.kind !== 'job' || listing.posterId === viewer.id) {
      throw new ApiError('cannot_apply', "The listing is not another member's job.");
    }
    if (listing.status !== 'live') throw new ApiError('listing_closed', 'The job is not live.');

    const rows = await transaction.db
      .insert(applications)
      .values({
        ...input,
        listingId,
        applicantId: viewer.id,
        jobTitle: listing.title,
        createdAt: context.clock.now(),
      })
      .returning();
    await notifyPoster(transaction, listing, 'application_received', {
      actorId: viewer.id,
      path: `/listings/${listingId}/applicants`,
    });
    return toApplication(requireRow(rows, 'Application'));
  });
}

export async function listReceivedApplications(
  context: ServerContext,
  viewer: Viewer,
  listingId: string,
  query: PageQuery,
): Promise<Page<ReceivedApplication>> {
  const { posterId } = await getListing(context, viewer, listingId);
  if (posterId !== viewer.id) throw new ApiError('forbidden', 'Only the poster sees applicants.');
  const rows = await context.db
    .select({ row: applications, applicant: users })
    .from(applications)
    .innerJoin(
      users,
      and(eq(users.id, applications.applicantId), buildVisibleUserFilter(viewer.id)),
    )
    .where(and(eq(applications.listingId, listingId), buildPageFilter(query)))
    .orderBy(...NEWEST_FIRST)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, getSortKey, ({ row, applicant }) => ({
    ...toApplication(row),
    applicant: toApplicantProfile(context, applicant),
  }));
}

export async function listSentApplications(
  context: ServerContext,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<SentApplication>> {
  const jobStatus = sql<SentApplication['jobStatus']>`case
    when not ${buildVisibleListingFilter(viewer.id)} then 'hidden'
    when ${buildLiveListingFilter(context)} then 'live'
    else 'closed' end`;
  const rows = await context.db
    .select({ row: applications, jobStatus })
    .from(applications)
    .innerJoin(listings, eq(listings.id, applications.listingId))
    .innerJoin(users, eq(users.id, listings.posterId))
    .where(and(eq(applications.applicantId, viewer.id), buildPageFilter(query)))
    .orderBy(...NEWEST_FIRST)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, getSortKey, ({ row, ...job }) => ({
    ...toApplication(row),
    ...job,
  }));
}
