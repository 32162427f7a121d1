import type { Account } from '@eloba/contract/people';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/slices/session';

/** Returns the signed-in account. Use it only on screens behind the sign-in guard. */
export function useAccount(): Account {
  const account = useAppSelector(selectAccount);
  // A screen can render once more after sign-out, before the navigator removes it.
  const [accountAtMount] = useState(account);
  const result = account ?? accountAtMount;
  if (!result) throw new Error('useAccount() was called while signed out.');
  return result;
}
