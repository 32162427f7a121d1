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

export const MAX_REPORT_REASON_LENGTH = 500;

export const createReportSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  reason: createTextSchema({ min: 1, max: MAX_REPORT_REASON_LENGTH }),
  clientId: clientIdSchema.optional(),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;
