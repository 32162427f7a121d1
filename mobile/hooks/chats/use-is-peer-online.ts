import type { Thread } from '@eloba/contract/chats';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/connection';

/** False while this device is offline, because its stored presence is then out of date. */
export function useIsPeerOnline({ presence }: Thread): boolean {
  return useAppSelector((state) => presence?.isOnline === true && !selectIsOffline(state));
}
