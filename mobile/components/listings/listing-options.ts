import { CURRENCIES } from '@eloba/contract/common';
import {
  CATEGORIES_BY_KIND,
  LISTING_KINDS,
  type ListingKind,
  PRICE_PERIODS,
  type PricePeriod,
} from '@eloba/contract/listings';
import { i18n } from '@/lib/i18n';
import { CATEGORY_ICONS } from './category-icons';

const PERIODS_BY_KIND: Record<ListingKind, readonly PricePeriod[]> = {
  job: PRICE_PERIODS,
  housing: ['day', 'week', 'month'],
  classified: [],
};

export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

export function getKindOptions() {
  return LISTING_KINDS.map((value) => ({ value, label: i18n.t(`listings.kinds.${value}`) }));
}

export function getCategoryOptions(kind: ListingKind) {
  return CATEGORIES_BY_KIND[kind].map((value) => ({
    value,
    label: i18n.t(`listings.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}

export function getPeriodOptions(kind: ListingKind) {
  return PERIODS_BY_KIND[kind].map((value) => ({
    value,
    label: i18n.t(`listings.periods.${value}`),
  }));
}
