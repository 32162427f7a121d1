import type { AccountSettings } from '@eloba/contract/people';
import { useState } from 'react';
import { useAccount } from '@/hooks/common/use-account';
import { showErrorToast } from '@/lib/toast';
import { useUpdateAccountMutation } from '@/store/api/account-api';
import { peopleApi } from '@/store/api/people-api';
import { useAppDispatch } from '@/store/hooks';

/** A change shows at once, and returns to the account's value when saving fails. */
export function useAccountSettings() {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const [changes, setChanges] = useState<Partial<AccountSettings>>({});
  const settings: AccountSettings = { ...account, ...changes };

  async function changeSettings(change: Partial<AccountSettings>) {
    setChanges((current) => ({ ...current, ...change }));
    const { error } = await updateAccount(change);
    if (error) {
      setChanges({});
      showErrorToast(error);
    } else {
      dispatch(peopleApi.util.invalidateTags(['Profile']));
    }
  }

  return { settings, changeSettings };
}
