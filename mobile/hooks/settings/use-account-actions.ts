import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/common/use-account';
import { runConfirmedAction } from '@/lib/confirmation';
import { shareDownload } from '@/lib/share-download';
import { hasUnsentData } from '@/lib/storage/account-storage';
import { showErrorToast, showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount, endSession } from '@/store/thunks/session';

const EXPORT_FILE = { name: 'eloba-data.json', mimeType: 'application/json' };

export function useAccountActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [isExporting, setIsExporting] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function exportData() {
    if (isExporting) return;
    setIsExporting(true);
    await shareDownload('/me/export', EXPORT_FILE).catch(showErrorToast);
    setIsExporting(false);
  }

  async function confirmSignOut() {
    const losesData = await hasUnsentData(account.id);
    const confirmation = {
      title: t('settings.signOut.title'),
      message: t(losesData ? 'settings.signOut.unsentWarning' : 'settings.signOut.message'),
      confirmLabel: t(losesData ? 'settings.signOut.discard' : 'settings.signOut.action'),
      isDestructive: true,
    };
    await runConfirmedAction(confirmation, () => dispatch(endSession()));
  }

  function confirmDeletion() {
    const confirmation = {
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, async () => {
      setIsDeleting(true);
      await dispatch(deleteAccount()).finally(() => setIsDeleting(false));
      showToast(t('settings.deletion.done'));
    });
  }

  return { exportData, isExporting, confirmSignOut, confirmDeletion, isDeleting };
}
