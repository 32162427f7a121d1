import { toAppError, translateError } from '../api/app-error';
import { requestConfirmation } from '../confirmation';
import { i18n } from '../i18n';
import { getServices } from '../services';
import { showErrorToast } from '../toast';

/** Shows a failure, and offers the device's settings when a permission is the cause. */
export async function showComposerError(error: unknown): Promise<void> {
  if (toAppError(error).code !== 'permission_denied') return showErrorToast(error);
  const isConfirmed = await requestConfirmation({
    title: i18n.t('chats.permissionNeeded'),
    message: translateError(error),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (isConfirmed) await getServices().openSettings();
}
