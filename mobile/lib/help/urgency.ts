import type { HelpRequest } from '@eloba/contract/help';

export function isOpenCritical({ status, urgency }: HelpRequest): boolean {
  return status === 'open' && urgency === 'critical';
}
