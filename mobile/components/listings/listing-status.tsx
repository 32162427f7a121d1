import type { Listing } from '@eloba/contract/listings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatLongDate } from '@/lib/format-time';
import { getDetailedStatus } from '@/lib/listings/listing-status';

const STATUS_STYLES = {
  live: { tone: 'accent', icon: 'checkmark-circle-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  closed: { tone: 'default', icon: 'lock-closed-outline' },
} as const;

export function StatusBadge({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const label = t(`listings.statuses.${getDetailedStatus(listing)}`);
  return <Badge label={label} {...STATUS_STYLES[listing.status]} />;
}

export function RejectReason({ listing: { rejectReason } }: { listing: Listing }) {
  const { t } = useTranslation();
  if (!rejectReason) return null;
  return <Notice tone="danger" title={t('listings.rejectReason')} message={rejectReason} />;
}

/** The status badge with its explanation. */
export function ListingStatus({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { status, isHeld, expiresAt } = listing;
  const hint =
    status === 'pending'
      ? t(isHeld ? 'listings.heldHint' : 'listings.pendingHint')
      : status === 'live' &&
        expiresAt &&
        t('listings.liveUntil', { date: formatLongDate(expiresAt) });
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <StatusBadge listing={listing} />
        {hint ? (
          <Text variant="caption" tone="muted" className="max-w-full">
            {hint}
          </Text>
        ) : null}
      </View>
      <RejectReason listing={listing} />
    </>
  );
}
