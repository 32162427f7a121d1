import { runConfirmedAction } from './confirmation';
import { i18n } from './i18n';
import { getServices } from './services';

/** Explains a denied permission in a dialog whose button opens the device's settings. */
export function offerSettings(text: { title: string; message: string }): Promise<void> {
  const confirmLabel = i18n.t('common.openSettings');
  return runConfirmedAction({ ...text, confirmLabel }, getServices().openSettings);
}
