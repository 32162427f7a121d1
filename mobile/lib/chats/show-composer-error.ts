import { toAppError, translateError } from '../api/app-error';
import { i18n } from '../i18n';
import { offerSettings } from '../offer-settings';
import { showErrorToast } from '../toast';

/** Shows a failure, and offers the device's settings when a permission is the cause. */
export async function showComposerError(error: unknown): Promise<void> {
  if (toAppError(error).code !== 'permission_denied') return showErrorToast(error);
  await offerSettings({
    title: i18n.t('chats.permissionNeeded'),
    message: translateError(error),
  });
}
