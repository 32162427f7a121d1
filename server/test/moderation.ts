import type { ReportCase } from '@eloba/contract/moderation';
import type { CreateReportInput, Report, ReportTargetType } from '@eloba/contract/reports';
import type { TestMember } from './members';
import type { TestServer } from './test-server';

export function createReport(
  reporter: TestMember,
  targetType: ReportTargetType,
  targetId: string,
  fields: Partial<CreateReportInput> = {},
): Promise<Report> {
  return reporter.post('/reports', { targetType, targetId, reason: 'Looks fake.', ...fields });
}

/** Reports a listing as `reporterCount` new members at once. Three put it on hold. */
export function reportListing(server: TestServer, listingId: string, reporterCount = 3) {
  const sendReport = async () => createReport(await server.createMember(), 'listing', listingId);
  return Promise.all(Array.from({ length: reporterCount }, sendReport));
}

export async function findOpenCase(
  moderator: TestMember,
  targetId: string,
): Promise<ReportCase | undefined> {
  const { items } = await moderator.get('/moderation/cases?limit=200');
  return items.find((reportCase: ReportCase) => reportCase.targetId === targetId);
}

export async function decideCase(
  moderator: TestMember,
  targetId: string,
  action: 'dismiss' | 'remove' | 'ban',
  reason = 'Against the community rules.',
): Promise<void> {
  const reportCase = await findOpenCase(moderator, targetId);
  await moderator.post(`/moderation/cases/${reportCase?.id}/decision`, { action, reason });
}
