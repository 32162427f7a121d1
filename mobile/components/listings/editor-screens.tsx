import { listingContentSchema } from '@eloba/contract/listings';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryPlaceholder } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { useAccount } from '@/hooks/common/use-account';
import { createEmptyListingForm, toListingForm } from '@/schema/listing.schema';
import { useGetListingQuery } from '@/store/api/listings-api';
import { ListingEditor } from './listing-editor';

export function NewListingScreen() {
  const kind = listingContentSchema.shape.kind.catch('job').parse(useLocalSearchParams().kind);
  return <ListingEditor initialValues={createEmptyListingForm(kind, useAccount().homeCity)} />;
}

export function EditListingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useGetListingQuery(id);
  const listing = getVisibleData(query);
  if (!listing) {
    return (
      <Screen title={t('listings.editor.editTitle')} isScrollable>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (listing.posterId !== account.id) return <Redirect href={`/listings/${id}`} />;
  // The key replaces a form that was filled from an outdated cached copy.
  return <ListingEditor key={listing.revision} listing={listing} initialValues={toListingForm(listing)} />;
}
