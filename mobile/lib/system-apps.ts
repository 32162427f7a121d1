import type { Coordinates } from '@eloba/contract/coordinates';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from './i18n';
import { showErrorToast, showToast } from './toast';

function toDialString(phone: string): string {
  // In "+49 (0)30 …" the zero is dialled only without the country code.
  return phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function openDialer(phone: string): void {
  openURL(`tel:${toDialString(phone)}`).catch(() => {
    showToast(i18n.t('missions.dialFailed', { phone }), 'error');
  });
}

export function openSmsComposer(phone: string, body: string): void {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  openURL(`sms:${toDialString(phone)}${separator}body=${encodeURIComponent(body)}`).catch(
    showErrorToast,
  );
}

export function openDirections({ lat, lng }: Coordinates): void {
  const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
  openURL(`${prefix}${lat},${lng}`).catch(showErrorToast);
}
