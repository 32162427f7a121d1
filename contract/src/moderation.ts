import { z } from 'zod';
import { listingSchema } from './listings';
import { MEDIA_KINDS } from './media';
import { userSummarySchema } from './people';
import { REPORT_CATEGORIES, REPORT_TARGET_TYPES } from './reports';
import { createTextSchema } from './text';

export const MAX_DECISION_REASON_LENGTH = 500;

/** The affected member reads the reason. */
export const decisionReasonSchema = z.object({
  reason: createTextSchema({ min: 1, max: MAX_DECISION_REASON_LENGTH }),
});

export const approveListingSchema = z.object({ revision: z.int32().min(0) });
export const rejectListingSchema = approveListingSchema.extend(decisionReasonSchema.shape);
export type RejectListingInput = z.infer<typeof rejectListingSchema>;

/** `ban` bans the owner and also removes the content. */
export const caseDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  decisionReasonSchema.extend({ action: z.enum(['remove', 'ban']) }),
]);
export type CaseDecision = z.infer<typeof caseDecisionSchema>;

const reportedMediaSchema = z.object({
  key: z.string(),
  kind: z.enum(MEDIA_KINDS),
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
});
export type ReportedMedia = z.infer<typeof reportedMediaSchema>;

/** A report as moderators see it. It omits the reporter, because a moderator can be the accused. */
export const caseReportSchema = z.object({
  id: z.string(),
  category: z.enum(REPORT_CATEGORIES),
  reason: z.string(),
  /** What the content said when it was reported. */
  text: z.string(),
  /** The reported files that still exist. */
  media: z.array(reportedMediaSchema),
  createdAt: z.string(),
});
export type CaseReport = z.infer<typeof caseReportSchema>;

/** The open reports about one target. */
export const reportCaseSchema = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  owner: userSummarySchema.nullable(),
  reportCount: z.number(),
  /** The earliest few of `reportCount`. */
  reports: z.array(caseReportSchema),
  canRemove: z.boolean(),
  canBan: z.boolean(),
  createdAt: z.string(),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

/** A decision on the listing also closes its `reportCase`. */
export const queuedListingSchema = listingSchema.extend({
  reportCase: reportCaseSchema.nullable(),
});
export type QueuedListing = z.infer<typeof queuedListingSchema>;

export const bannedUserSchema = userSummarySchema.extend({ banReason: z.string().nullable() });
export type BannedUser = z.infer<typeof bannedUserSchema>;

export const MAX_QUEUE_COUNT = 100;

/** Each count stops at `MAX_QUEUE_COUNT`. */
export const queueCountsSchema = z.object({ listingCount: z.number(), caseCount: z.number() });
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const DECISION_ACTIONS = ['approve', 'reject', 'remove', 'dismiss', 'ban', 'unban'] as const;
/** `confirm` dates an entry without changing it. `appoint` and `demote` concern a city's admin. */
const DIRECTORY_ACTIONS = ['create', 'update', 'confirm', 'delete', 'appoint', 'demote'] as const;
const DIRECTORY_TARGET_TYPES = ['mission', 'provider', 'rate', 'city'] as const;

export const AUDIT_ACTIONS = [...DECISION_ACTIONS, ...DIRECTORY_ACTIONS] as const;
export const AUDIT_TARGET_TYPES = [...REPORT_TARGET_TYPES, ...DIRECTORY_TARGET_TYPES] as const;

export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  targetType: z.enum(AUDIT_TARGET_TYPES),
  targetId: z.string().nullable(),
  /** Null, like `owner`, once that account is deleted. */
  moderator: userSummarySchema.nullable(),
  owner: userSummarySchema.nullable(),
  excerpt: z.string(),
  reason: z.string(),
  createdAt: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
