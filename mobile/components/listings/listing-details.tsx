import type { Listing } from '@eloba/contract/listings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonRow } from '@/components/people/person-row';
import { Card } from '@/components/ui/card';
import { Eyebrow } from '@/components/ui/eyebrow';
import { Text } from '@/components/ui/text';
import { formatLongDate, formatTimeAgo } from '@/lib/format-time';
import { formatListingPrice, formatListingSubtitle } from '@/lib/listings/format-listing';
import { ListingFacts } from './listing-facts';
import { ListingGallery } from './listing-gallery';
import { ScamWarnings } from './scam-warnings';

export function ListingDetails({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const age = formatTimeAgo(listing.publishedAt ?? listing.createdAt);
  return (
    <>
      <ListingGallery key={listing.revision} media={listing.media} />
      <View className="gap-1">
        <Text role="heading" variant="display" className="text-[24px] leading-[30px]">
          {listing.title}
        </Text>
        <Text variant="title" tone="accent">
          {formatListingPrice(listing)}
        </Text>
        <Text tone="muted">{`${formatListingSubtitle(listing)} · ${age}`}</Text>
      </View>
      <ScamWarnings listing={listing} />
      <ListingFacts listing={listing} />
      {listing.description ? (
        <Card className="gap-2">
          <Eyebrow text={t('listings.fields.description')} />
          <Text selectable>{listing.description}</Text>
        </Card>
      ) : null}
      <PersonRow
        user={listing.poster}
        subtitle={t('listings.memberSince', { date: formatLongDate(listing.poster.memberSince) })}
      />
    </>
  );
}
