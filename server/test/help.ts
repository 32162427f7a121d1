import type { CreateHelpRequestInput, HelpRequest } from '@eloba/contract/help';
import type { TestMember } from './members';

/** Creates a request in the author's home city. `path` is its API route. */
export async function createHelpRequest(
  author: TestMember,
  overrides: Partial<CreateHelpRequestInput> = {},
): Promise<HelpRequest & { path: string }> {
  const request = await author.post('/help-requests', {
    category: 'medical',
    urgency: 'high',
    cityId: author.account.homeCityId,
    text: 'I need an interpreter at the hospital.',
    ...overrides,
  });
  return { ...request, path: `/help-requests/${request.id}` };
}

export async function listHelpNotifications(member: TestMember, requestId: string) {
  const { items } = await member.get('/notifications');
  return items.filter(({ targetId }: { targetId: string }) => targetId === requestId);
}
