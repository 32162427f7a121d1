import { useTranslation } from 'react-i18next';
import { runConfirmedAction } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toast';
import {
  useDeleteHelpRequestMutation,
  useRenewHelpRequestMutation,
  useResolveHelpRequestMutation,
} from '@/store/api/help-api';
import { useScreenRouter } from '../common/use-screen-router';

export function useAuthorActions(requestId: string) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [sendRenewal, { isLoading: isRenewing }] = useRenewHelpRequestMutation();
  const [sendResolution, { isLoading: isResolving }] = useResolveHelpRequestMutation();
  const [sendDeletion, { isLoading: isDeleting }] = useDeleteHelpRequestMutation();

  async function renewRequest() {
    await sendRenewal(requestId)
      .unwrap()
      .then(() => showToast(t('help.renewed')), showErrorToast);
  }

  function resolveRequest() {
    const confirmation = {
      title: t('help.resolveTitle'),
      message: t('help.resolveMessage'),
      confirmLabel: t('help.resolveConfirm'),
    };
    return runConfirmedAction(confirmation, () => sendResolution(requestId).unwrap());
  }

  function deleteRequest() {
    const confirmation = {
      title: t('help.deleteTitle'),
      message: t('help.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, async () => {
      await sendDeletion(requestId).unwrap();
      screenRouter.goBack();
    });
  }

  return { renewRequest, resolveRequest, deleteRequest, isRenewing, isResolving, isDeleting };
}
