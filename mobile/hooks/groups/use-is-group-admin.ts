import type { Group } from '@eloba/contract/groups';
import { useAccount } from '@/hooks/common/use-account';

/** Moderators have an admin's rights in every group. */
export function useIsGroupAdmin(group: Group | undefined): boolean {
  return useAccount().role === 'moderator' || group?.membership?.role === 'admin';
}
