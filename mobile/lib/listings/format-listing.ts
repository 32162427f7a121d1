import type { Language } from '@eloba/contract/common';
import type { Listing } from '@eloba/contract/listings';
import { formatMoney } from '../format-number';
import { i18n } from '../i18n';

export function formatListingPrice({
  kind,
  price,
  currency,
  pricePeriod,
}: Pick<Listing, 'kind' | 'price' | 'currency' | 'pricePeriod'>): string {
  if (price === null) return i18n.t('listings.priceOnRequest');
  if (price === 0) return i18n.t(kind === 'job' ? 'listings.unpaid' : 'listings.free');
  const amount = formatMoney(price, currency);
  return pricePeriod ? i18n.t(`listings.pricePer.${pricePeriod}`, { amount }) : amount;
}

/** The business, when there is one, and the city. */
export function formatListingSubtitle({ businessName, city }: Listing): string {
  return [businessName, city.names[i18n.language as Language]].filter(Boolean).join(' · ');
}
