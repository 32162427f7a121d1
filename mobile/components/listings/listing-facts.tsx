import type { Listing } from '@eloba/contract/listings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { formatMoney } from '@/lib/format-number';
import { formatLongDate } from '@/lib/format-time';
import { CATEGORY_ICONS } from './category-icons';

/** The category and each detail that the poster filled in, as badges. */
export function ListingFacts({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { category, employmentType, rooms, deposit, availableFrom, condition } = listing;
  const facts: [icon: IconName, label: string | false | null][] = [
    [CATEGORY_ICONS[category], category !== 'other' && t(`listings.categories.${category}`)],
    ['time-outline', employmentType && t(`listings.employmentTypes.${employmentType}`)],
    ['laptop-outline', listing.isRemote && t('listings.fields.isRemote')],
    ['grid-outline', rooms !== null && t('listings.facts.rooms', { count: rooms })],
    [
      'wallet-outline',
      deposit
        ? t('listings.facts.deposit', { amount: formatMoney(deposit, listing.currency) })
        : deposit === 0 && t('listings.facts.noDeposit'),
    ],
    [
      'calendar-outline',
      availableFrom && t('listings.facts.availableFrom', { date: formatLongDate(availableFrom) }),
    ],
    ['id-card-outline', listing.allowsRegistration && t('listings.facts.registration')],
    [
      'close-circle-outline',
      listing.allowsRegistration === false && t('listings.facts.noRegistration'),
    ],
    ['sparkles-outline', condition && t(`listings.conditions.${condition}`)],
  ];
  const badges = facts.flatMap(([icon, label]) =>
    label ? [<Badge key={icon} icon={icon} label={label} />] : [],
  );
  return badges.length > 0 && <View className="flex-row flex-wrap gap-1.5">{badges}</View>;
}
