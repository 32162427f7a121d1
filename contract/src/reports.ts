import { z } from 'zod';
import { clientIdSchema, idSchema } from './common';
import { createTextSchema } from './text';

export const REPORT_TARGET_TYPES = [
  'post',
  'listing',
  'user',
  'help',
  'comment',
  'message',
  'sound',
  'event',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_CATEGORIES = ['scam', 'spam', 'harassment', 'offensive', 'other'] as const;
export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export const MAX_REPORT_REASON_LENGTH = 500;

export const reportReasonSchema = z
  .object({
    category: z.enum(REPORT_CATEGORIES).default('other'),
    reason: createTextSchema({ max: MAX_REPORT_REASON_LENGTH }).default(''),
  })
  .refine(({ category, reason }) => category !== 'other' || reason !== '', {
    path: ['reason'],
    message: 'required',
  });

export const createReportSchema = reportReasonSchema.safeExtend({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  clientId: clientIdSchema.optional(),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;

export const reportSchema = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  reporterId: z.string(),
  category: z.enum(REPORT_CATEGORIES),
  reason: z.string(),
  state: z.enum(REPORT_STATES),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;
