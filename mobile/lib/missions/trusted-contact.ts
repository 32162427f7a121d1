import type { Language } from '@eloba/contract/common';
import type { Coordinates } from '@eloba/contract/coordinates';
import { getCountryName } from '@eloba/contract/countries';
import type { TrustedContact } from '@/schema/trusted-contact.schema';
import { formatCoordinates } from '../geography';
import { i18n } from '../i18n';
import type { StorageRecord } from '../storage/versioned-storage';

/** Belongs to the device and not to an account, because the emergency card works signed out. */
export const trustedContactRecord: StorageRecord<TrustedContact | null> = {
  key: 'trusted-contact',
};

export function buildEmergencyMessage(
  countryCode: string | undefined,
  position: Coordinates | null,
): string {
  const country = countryCode && getCountryName(countryCode, i18n.language as Language);
  const coordinates = position && formatCoordinates(position);
  const sentences = [
    i18n.t('missions.contact.message'),
    country && i18n.t('missions.contact.messageCountry', { country }),
    coordinates && i18n.t('missions.contact.messagePosition', { coordinates }),
  ];
  return sentences.filter(Boolean).join(' ');
}
