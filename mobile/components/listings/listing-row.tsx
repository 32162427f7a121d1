import type { Listing } from '@eloba/contract/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { formatListingPrice, formatListingSubtitle } from '@/lib/listings/format-listing';
import { ListingCover } from './listing-cover';
import { ScamBadge } from './scam-warnings';

export function ListingSummary({ listing }: { listing: Listing }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`gap-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
      {(!isLargeText || listing.media.length > 0) && (
        <ListingCover
          listing={listing}
          className={`rounded-row ${isLargeText ? 'h-40' : 'size-16'}`}
        />
      )}
      <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="label" numberOfLines={isLargeText ? 4 : 2} className="font-bold">
          {listing.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {formatListingSubtitle(listing)}
        </Text>
        <Text variant="label" tone="accent">
          {formatListingPrice(listing)}
        </Text>
      </View>
    </View>
  );
}

/** A card that opens the listing. `children` appear below the summary and hold no button. */
export function ListingRow({ listing, children }: { listing: Listing; children?: ReactNode }) {
  return (
    <Card className="px-3 py-3" onPress={() => router.push(`/listings/${listing.id}`)}>
      <ListingSummary listing={listing} />
      {children}
      <ScamBadge listing={listing} />
    </Card>
  );
}
