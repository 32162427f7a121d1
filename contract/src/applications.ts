import { z } from 'zod';
import { clientIdSchema } from './common';
import { applicantProfileSchema } from './people';
import { createTextSchema } from './text';

export const MAX_APPLICATION_NOTE_LENGTH = 1000;

export const createApplicationSchema = z.object({
  note: createTextSchema({ max: MAX_APPLICATION_NOTE_LENGTH }).default(''),
  clientId: clientIdSchema.optional(),
});
export type CreateApplicationInput = z.infer<typeof createApplicationSchema>;

export const applicationSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  applicantId: z.string(),
  /** The job's title at the time of applying. */
  jobTitle: z.string(),
  note: z.string(),
  createdAt: z.string(),
});
export type Application = z.infer<typeof applicationSchema>;

export const receivedApplicationSchema = applicationSchema.extend({
  applicant: applicantProfileSchema,
});
export type ReceivedApplication = z.infer<typeof receivedApplicationSchema>;

export const sentApplicationSchema = applicationSchema.extend({
  /** `hidden` when the applicant cannot open the job now. */
  jobStatus: z.enum(['live', 'closed', 'hidden']),
});
export type SentApplication = z.infer<typeof sentApplicationSchema>;
