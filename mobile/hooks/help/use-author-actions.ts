import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigation';
import { showErrorToast, showToast } from '@/lib/toast';
import {
  useDeleteHelpRequestMutation,
  useRenewHelpRequestMutation,
  useResolveHelpRequestMutation,
} from '@/store/api/help-api';

export function useAuthorActions(requestId: string) {
  const { t } = useTranslation();
  const [sendRenewal, { isLoading: isRenewing }] = useRenewHelpRequestMutation();
  const [sendResolution, { isLoading: isResolving }] = useResolveHelpRequestMutation();
  const [sendDeletion] = useDeleteHelpRequestMutation();

  async function renewRequest() {
    await sendRenewal(requestId)
      .unwrap()
      .then(() => showToast(t('help.renewed')), showErrorToast);
  }

  async function resolveRequest() {
    const isConfirmed = await requestConfirmation({
      title: t('help.resolveTitle'),
      message: t('help.resolveMessage'),
      confirmLabel: t('help.resolveConfirm'),
    });
    if (isConfirmed) await sendResolution(requestId).unwrap().catch(showErrorToast);
  }

  async function deleteRequest() {
    const isConfirmed = await requestConfirmation({
      title: t('help.deleteTitle'),
      message: t('help.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await sendDeletion(requestId).unwrap().then(navigateBack, showErrorToast);
  }

  return { renewRequest, resolveRequest, deleteRequest, isRenewing, isResolving };
}
