import type { Listing } from '@eloba/contract/listings';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Card } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { useListOwnListingsInfiniteQuery } from '@/store/api/listings-api';
import { ListingSummary } from './listing-row';
import { ListingStatus } from './listing-status';
import { PosterActionSheet, PosterButtons } from './poster-actions';

export function PostedListings() {
  const { t } = useTranslation();
  const query = useListOwnListingsInfiniteQuery();
  const [selectedListing, setSelectedListing] = useState<Listing | null>(null);
  const sheetListing = useLastPresentValue(selectedListing);

  return (
    <>
      <PagedList
        query={query}
        empty={{
          icon: 'pricetags-outline',
          title: t('listings.mine.posted.empty'),
          message: t('listings.mine.posted.emptyHint'),
          action: {
            label: t('listings.postFirst'),
            icon: 'add',
            onPress: () => router.push('/listings/new'),
          },
        }}
        renderItem={({ item }) => (
          <Card className="px-3 py-3">
            <Touchable onPress={() => router.push(`/listings/${item.id}`)}>
              <ListingSummary listing={item} />
            </Touchable>
            <ListingStatus listing={item} />
            <PosterButtons isCompact listing={item} onShowAll={() => setSelectedListing(item)} />
          </Card>
        )}
      />
      {sheetListing && (
        <PosterActionSheet
          listing={sheetListing}
          isOpen={selectedListing !== null}
          onClose={() => setSelectedListing(null)}
        />
      )}
    </>
  );
}
