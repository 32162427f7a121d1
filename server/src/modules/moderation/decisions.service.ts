import type { Listing } from '@eloba/contract/listings';
import type { CaseDecision } from '@eloba/contract/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { getListing } from '../listings/listings.queries';
import {
  lockQueuedListing,
  markListingRejected,
  publishListing,
  releaseHeldListing,
} from '../listings/listings.review';
import { recordAuditEntry } from './audit.service';
import { setBan } from './bans.service';
import { assertReviewable } from './moderation.access';
import { notifyContentRemoved } from './moderation.notifications';
import { buildTargetFilter, getReportTarget, lockTarget } from './reports.service';
import { reportCases, reports } from './reports.tables';

/** Returns false when no open case matches `condition`. */
async function closeCase(
  transaction: ServerContext,
  condition: SQL | undefined,
  isActioned: boolean,
) {
  const rows = await transaction.db
    .update(reportCases)
    .set({ state: isActioned ? 'actioned' : 'dismissed' })
    .where(and(condition, eq(reportCases.state, 'open')))
    .returning({ id: reportCases.id });
  return rows.length > 0;
}

/** Rejects a queued listing with `reason`, or approves it without one, and closes its reports. */
export function decideListing(
  context: ServerContext,
  moderator: Viewer,
  listingId: string,
  { revision, reason }: { revision: number; reason?: string },
): Promise<Listing> {
  const target = { targetType: 'listing', targetId: listingId } as const;
  const isRejected = reason !== undefined;
  return runInTransaction(context, async (transaction) => {
    await lockTarget(transaction, target);
    const row = await lockQueuedListing(transaction, listingId, revision);
    await assertReviewable(transaction, moderator, row.posterId);
    if (isRejected) await markListingRejected(transaction, row, reason);
    else await publishListing(transaction, row);
    await closeCase(transaction, buildTargetFilter(target), isRejected);
    await recordAuditEntry(transaction, moderator, {
      ...target,
      action: isRejected ? 'reject' : 'approve',
      ownerId: row.posterId,
      excerpt: row.title,
      reason,
    });
    return getListing(transaction, moderator, listingId);
  });
}

export function decideCase(
  context: ServerContext,
  moderator: Viewer,
  caseId: string,
  decision: CaseDecision,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .select({ reportCase: reportCases, excerpt: reports.snapshotText })
      .from(reportCases)
      .innerJoin(reports, eq(reports.caseId, reportCases.id))
      .where(eq(reportCases.id, caseId))
      .orderBy(reports.createdAt)
      .limit(1);
    const { reportCase, excerpt } = requireRow(rows, 'Report case');
    const { targetType, targetId, ownerId } = reportCase;
    const entry = { targetType, targetId, ownerId, excerpt };

    await assertReviewable(transaction, moderator, ownerId);
    await lockTarget(transaction, reportCase);
    const isActioned = decision.action !== 'dismiss';
    const wasOpen = await closeCase(transaction, eq(reportCases.id, caseId), isActioned);
    if (!wasOpen) throw new ApiError('already_decided', 'The report case is closed.');
    if (decision.action === 'dismiss') {
      if (targetType === 'listing') await releaseHeldListing(transaction, targetId);
      return recordAuditEntry(transaction, moderator, { ...entry, action: 'dismiss' });
    }

    const { action, reason } = decision;
    const target = getReportTarget(context, targetType);
    if (action === 'ban' ? !ownerId : !target.remove) {
      const message = `action ${action} does not apply to this ${targetType}.`;
      throw new ApiError('invalid_request', message, { action: 'invalid' });
    }
    if (action === 'ban' && ownerId) await setBan(transaction, moderator, ownerId, reason);
    if (!target.remove) return;
    await target.remove(transaction, targetId, reason);
    await notifyContentRemoved(transaction, reportCase, reason);
    await recordAuditEntry(transaction, moderator, { ...entry, action: 'remove', reason });
  });
}
