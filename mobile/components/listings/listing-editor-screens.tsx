import { listingContentSchema } from '@eloba/contract/listings';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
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
  return (
    <QueryScreen title={t('listings.editor.editTitle')} query={query}>
      {(listing) =>
        listing.posterId === account.id ? (
          // The key replaces a form that was filled from an outdated cached copy.
          <ListingEditor
            key={listing.revision}
            listing={listing}
            initialValues={toListingForm(listing)}
          />
        ) : (
          <Redirect href={`/listings/${id}`} />
        )
      }
    </QueryScreen>
  );
}
