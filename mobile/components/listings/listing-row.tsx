import type { Listing } from '@eloba/contract/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatListingPrice, formatListingSubtitle } from '@/lib/listings/format-listing';
import { ListingCover } from './listing-cover';
import { ScamBadge } from './scam-warnings';

export function ListingSummary({ listing }: { listing: Listing }) {
  return (
    <View className="flex-row items-center gap-3">
      <ListingCover listing={listing} className="size-16 rounded-row" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2} className="font-bold">
          {listing.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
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
