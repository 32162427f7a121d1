import type { Page, PageQuery } from '@eloba/contract/common';
import {
  type CaseReport,
  MAX_QUEUE_COUNT,
  type QueueCounts,
  type QueuedListing,
  type ReportCase,
} from '@eloba/contract/moderation';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { buildCursorFilter, buildPage } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { IS_QUEUED, listQueuedListings } from '../listings/listings.browse';
import { listings } from '../listings/listings.tables';
import { toUserSummary, userSummaryColumns } from '../people/people.summary';
import { users } from '../people/people.tables';
import { buildOpenCaseFilter, buildReviewableFilter } from './moderation.access';
import { loadCaseReportConverter } from './reports.media';
import { getReportTarget } from './reports.service';
import { reportCases, reports } from './reports.tables';

const EMBEDDED_REPORT_COUNT = 3;

function buildListingQueueFilter(moderator: Viewer): SQL | undefined {
  return and(IS_QUEUED, buildReviewableFilter(moderator, listings.posterId));
}

async function listEarliestReports(context: ServerContext, caseIds: string[]) {
  const earliestReports = context.db
    .select()
    .from(reports)
    .where(eq(reports.caseId, reportCases.id))
    .orderBy(reports.createdAt, reports.id)
    .limit(EMBEDDED_REPORT_COUNT)
    .as('report');
  const rows = await context.db
    .select()
    .from(reportCases)
    .crossJoinLateral(earliestReports)
    .where(inArray(reportCases.id, caseIds))
    .orderBy(earliestReports.createdAt, earliestReports.id);
  return rows.map(({ report }) => report);
}

/** Lists the open cases, oldest first. */
export async function listOpenCases(
  context: ServerContext,
  moderator: Viewer,
  query: PageQuery,
  condition?: SQL,
): Promise<Page<ReportCase>> {
  const rows = await context.db
    .select({ reportCase: reportCases, owner: { ...userSummaryColumns, role: users.role } })
    .from(reportCases)
    .leftJoin(users, eq(users.id, reportCases.ownerId))
    .where(
      and(
        buildOpenCaseFilter(moderator),
        condition,
        buildCursorFilter(query.cursor, reportCases.createdAt, reportCases.id, 'asc'),
      ),
    )
    .orderBy(reportCases.createdAt, reportCases.id)
    .limit(query.limit + 1);
  const caseIds = rows.map(({ reportCase }) => reportCase.id);
  const reportRows = await listEarliestReports(context, caseIds);
  const toCaseReport = await loadCaseReportConverter(context, reportRows);
  return buildPage(
    rows,
    query.limit,
    ({ reportCase }) => [reportCase.createdAt, reportCase.id],
    ({ reportCase, owner }) => ({
      ...reportCase,
      owner: owner && toUserSummary(context, owner),
      reports: reportRows.filter(({ caseId }) => caseId === reportCase.id).map(toCaseReport),
      canRemove: getReportTarget(context, reportCase.targetType).remove !== undefined,
      canBan: owner?.role === 'member',
      createdAt: reportCase.createdAt.toISOString(),
    }),
  );
}

export async function getListingQueue(
  context: ServerContext,
  moderator: Viewer,
  query: PageQuery,
): Promise<Page<QueuedListing>> {
  const { items, nextCursor } = await listQueuedListings(
    context,
    moderator,
    query,
    buildListingQueueFilter(moderator),
  );
  const listingIds = items.map(({ id }) => id);
  const cases = await listOpenCases(
    context,
    moderator,
    { limit: query.limit },
    and(eq(reportCases.targetType, 'listing'), inArray(reportCases.targetId, listingIds)),
  );
  const findCase = (id: string) => cases.items.find(({ targetId }) => targetId === id) ?? null;
  return { items: items.map((item) => ({ ...item, reportCase: findCase(item.id) })), nextCursor };
}

export async function listCaseReports(
  context: ServerContext,
  moderator: Viewer,
  caseId: string,
  query: PageQuery,
): Promise<Page<CaseReport>> {
  const isAfterCursor = buildCursorFilter(query.cursor, reports.createdAt, reports.id, 'asc');
  const rows = await context.db
    .select({ report: reports })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(and(eq(reports.caseId, caseId), buildOpenCaseFilter(moderator), isAfterCursor))
    .orderBy(reports.createdAt, reports.id)
    .limit(query.limit + 1);
  const reportRows = rows.map(({ report }) => report);
  const toCaseReport = await loadCaseReportConverter(context, reportRows);
  return buildPage(reportRows, query.limit, (row) => [row.createdAt, row.id], toCaseReport);
}

export async function getQueueCounts(
  { db }: ServerContext,
  moderator: Viewer,
): Promise<QueueCounts> {
  const listingRows = await db
    .select({ id: listings.id })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.posterId))
    .where(buildListingQueueFilter(moderator))
    .limit(MAX_QUEUE_COUNT);
  const caseRows = await db
    .select({ id: reportCases.id })
    .from(reportCases)
    .where(buildOpenCaseFilter(moderator))
    .limit(MAX_QUEUE_COUNT);
  return { listingCount: listingRows.length, caseCount: caseRows.length };
}
