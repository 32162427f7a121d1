import type { UserSummary } from '@eloba/contract/people';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toast';
import { peopleApi } from '@/store/api/people-api';
import { useAppDispatch } from '@/store/hooks';
import { refetchOpenQueries } from '@/store/thunks/queries';

type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

/** Both functions ask first, show the outcome, and resolve with true when the change was made. */
export function useBlockUser() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function changeBlock({ id, displayName: name }: NamedUser, action: 'block' | 'unblock') {
    const isBlocked = action === 'block';
    const isConfirmed = await requestConfirmation({
      title: t(`people.${action}.title`, { name }),
      message: t(`people.${action}.message`),
      confirmLabel: t(`people.${action}.action`),
      isDestructive: isBlocked,
    });
    if (!isConfirmed) return false;

    const { setBlocked } = peopleApi.endpoints;
    const { error } = await dispatch(setBlocked.initiate({ userId: id, isBlocked }));
    if (error) {
      showErrorToast(error);
      return false;
    }
    showToast(t(`people.${action}.done`, { name }));
    dispatch(refetchOpenQueries());
    return true;
  }

  return {
    blockUser: (user: NamedUser) => changeBlock(user, 'block'),
    unblockUser: (user: NamedUser) => changeBlock(user, 'unblock'),
  };
}
