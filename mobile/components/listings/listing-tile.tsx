import type { Listing } from '@eloba/contract/listings';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatListingPrice, formatListingSubtitle } from '@/lib/listings/format-listing';
import { ListingCover } from './listing-cover';
import { PhotoCounter } from './photo-counter';
import { ScamBadge } from './scam-warnings';

/** A cell of the two-column catalogue grid. */
export function ListingTile({ listing }: { listing: Listing }) {
  return (
    <Card
      className="grow gap-0 overflow-hidden px-0 py-0"
      onPress={() => router.push(`/listings/${listing.id}`)}
    >
      <ListingCover listing={listing} className="aspect-square w-full" />
      {listing.media.length > 1 && <PhotoCounter text={String(listing.media.length)} />}
      <View className="gap-1 p-3">
        <Text variant="label" numberOfLines={2} className="font-bold">
          {listing.title}
        </Text>
        <Text variant="label" tone="accent" className="text-[13px] leading-[18px]">
          {formatListingPrice(listing)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatListingSubtitle(listing)}
        </Text>
        <ScamBadge listing={listing} />
      </View>
    </Card>
  );
}
