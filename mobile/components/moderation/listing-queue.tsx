import type { QueuedListing } from '@eloba/contract/moderation';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { ListingFacts } from '@/components/listings/listing-facts';
import { ListingSummary } from '@/components/listings/listing-row';
import { StatusBadge } from '@/components/listings/listing-status';
import { ScamWarnings } from '@/components/listings/scam-warnings';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RemoteImage } from '@/components/ui/image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatLongDate } from '@/lib/format-time';
import { showErrorToast, showToast } from '@/lib/toast';
import {
  useApproveListingMutation,
  useBanUserMutation,
  useListQueuedListingsInfiniteQuery,
  useRejectListingMutation,
} from '@/store/api/moderation-api';
import { OwnerRow } from './owner-row';
import type { QueueSheetControls } from './queue-sheets';
import { CaseReports } from './report-details';

/** Shows the whole text and every photo, because a decision covers this exact revision. */
function QueuedListingCard({
  listing,
  sheets,
}: {
  listing: QueuedListing;
  sheets: QueueSheetControls;
}) {
  const { t } = useTranslation();
  const [approveListing, approval] = useApproveListingMutation();
  const [rejectListing] = useRejectListingMutation();
  const [banUser] = useBanUserMutation();
  const { id, revision, poster, media, reportCase } = listing;
  const name = poster.displayName;

  const sendApproval = () =>
    approveListing({ id, revision })
      .unwrap()
      .then(() => showToast(t('moderation.outcomes.approve')), showErrorToast);
  const requestRejection = () =>
    sheets.requestReason({
      action: 'reject',
      subjectId: id,
      name,
      sendDecision: (reason) => rejectListing({ id, revision, reason }).unwrap(),
    });
  const requestBan = () =>
    sheets.requestReason({
      action: 'ban',
      subjectId: poster.id,
      name,
      sendDecision: (reason) => banUser({ id: poster.id, reason }).unwrap(),
    });

  return (
    <Card>
      <OwnerRow
        user={poster}
        subtitle={t('listings.memberSince', { date: formatLongDate(poster.memberSince) })}
        onBan={requestBan}
      />
      <StatusBadge listing={listing} />
      <Touchable className="gap-2" onPress={() => router.push(`/listings/${id}`)}>
        <ListingSummary listing={listing} />
        {media.length > 1 && (
          <View className="flex-row flex-wrap gap-2">
            {media.slice(1).map(({ thumbnailUrl }) => (
              <RemoteImage key={thumbnailUrl} url={thumbnailUrl} className="size-16 rounded-row" />
            ))}
          </View>
        )}
      </Touchable>
      <ListingFacts listing={listing} />
      {listing.description ? <Text>{listing.description}</Text> : null}
      <ScamWarnings listing={listing} />
      {reportCase && <CaseReports reportCase={reportCase} sheets={sheets} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="grow"
          variant="dangerOutline"
          label={t('moderation.reject.button')}
          onPress={requestRejection}
        />
        <Button
          isCompact
          className="grow"
          label={t('moderation.approve')}
          isLoading={approval.isLoading && approval.originalArgs?.id === id}
          onPress={sendApproval}
        />
      </View>
    </Card>
  );
}

export function ListingQueue({ sheets }: { sheets: QueueSheetControls }) {
  const { t } = useTranslation();
  const query = useListQueuedListingsInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('moderation.tabs.listings.empty'),
        message: t('moderation.tabs.listings.emptyHint'),
      }}
      renderItem={({ item }) => <QueuedListingCard listing={item} sheets={sheets} />}
    />
  );
}
