import { setStringAsync } from 'expo-clipboard';
import { i18n } from './i18n';
import { showErrorToast, showToast } from './toast';

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(i18n.t('common.copied')), showErrorToast);
}
