import type { CreateReportInput, Report, ReportTargetType } from '@eloba/contract/reports';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError, requireRow } from '../../platform/errors';
import { dispatchDomainEvent, type ReportTarget } from '../../platform/module';
import type { Viewer } from '../../platform/viewer';
import { reportCases, reports } from './reports.tables';

type TargetReference = Pick<Report, 'targetType' | 'targetId'>;

export function getReportTarget(context: ServerContext, type: ReportTargetType): ReportTarget {
  const targets = context.modules.flatMap((module) => module.reportTargets?.[type] ?? []);
  return requireRow(targets, `Report target ${type}`);
}

/** Serialises the reports and decisions about one target. Take it before any row lock. */
export function lockTarget(transaction: ServerContext, { targetType, targetId }: TargetReference) {
  return acquireTransactionLock(transaction.db, `report_target:${targetType}:${targetId}`);
}

export function buildTargetFilter({ targetType, targetId }: TargetReference): SQL | undefined {
  return and(eq(reportCases.targetType, targetType), eq(reportCases.targetId, targetId));
}

export async function listOwnReports(
  context: ServerContext,
  reporterId: string,
  condition?: SQL,
): Promise<Report[]> {
  const { targetType, targetId, state } = reportCases;
  const { id, category, reason, createdAt } = reports;
  const rows = await context.db
    .select({ id, targetType, targetId, category, reason, state, createdAt })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(and(eq(reports.reporterId, reporterId), condition));
  return rows.map((row) => ({ ...row, reporterId, createdAt: row.createdAt.toISOString() }));
}

/** Stores a report with a snapshot of its target. A member's repeated report returns the first. */
export function createReport(
  context: ServerContext,
  viewer: Viewer,
  input: CreateReportInput,
): Promise<Report> {
  const { targetType, targetId, clientId, category, reason } = input;
  return runInTransaction(context, async (transaction) => {
    await lockTarget(transaction, input);
    const isSameReport = and(
      buildTargetFilter(input),
      or(eq(reportCases.state, 'open'), clientId ? eq(reports.clientId, clientId) : undefined),
    );
    const [existingReport] = await listOwnReports(transaction, viewer.id, isSameReport);
    if (existingReport) return existingReport;

    const target = getReportTarget(context, targetType);
    const { ownerId, text, mediaKeys } = await target.getSnapshot(transaction, viewer, targetId);
    if (ownerId === viewer.id) {
      throw new ApiError('cannot_report_own', 'targetId belongs to the reporter.');
    }

    const createdAt = context.clock.now();
    const caseRows = await transaction.db
      .insert(reportCases)
      .values({ targetType, targetId, ownerId, createdAt })
      .onConflictDoUpdate({
        target: [reportCases.targetType, reportCases.targetId],
        targetWhere: sql`state = 'open'`,
        set: { reportCount: sql`${reportCases.reportCount} + 1` },
      })
      .returning();
    const reportCase = requireRow(caseRows, 'Report case');
    await transaction.db.insert(reports).values({
      caseId: reportCase.id,
      reporterId: viewer.id,
      clientId,
      category,
      reason,
      snapshotText: text,
      snapshotMediaKeys: mediaKeys,
      createdAt,
    });
    await dispatchDomainEvent(transaction, 'reportCreated', {
      targetType,
      targetId,
      openReporterCount: reportCase.reportCount,
    });
    return requireRow(await listOwnReports(transaction, viewer.id, isSameReport), 'Report');
  });
}
