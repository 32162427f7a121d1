import type { Listing } from '@eloba/contract/listings';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareSheet } from '@/components/chats/share-sheet';
import { getVisibleData, QueryPlaceholder } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/hooks/common/use-account';
import { showErrorToast } from '@/lib/toast';
import { useGetListingQuery, useSetListingSavedMutation } from '@/store/api/listings-api';
import { ListingDetails } from './listing-details';
import { ListingFooter } from './listing-footer';
import { ListingStatus } from './listing-status';

function HeaderActions({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation();
  const [setListingSaved] = useSetListingSavedMutation();
  const [openSheet, setOpenSheet] = useState<'share' | 'report' | null>(null);
  const { id, isSaved, shareUrl } = listing;
  const target = { type: 'listing', id, url: shareUrl } as const;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {!isOwn && (
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          tone={isSaved ? 'accent' : 'default'}
          label={t(isSaved ? 'listings.unsave' : 'common.save')}
          onPress={() => setListingSaved({ id, isSaved: !isSaved }).unwrap().catch(showErrorToast)}
        />
      )}
      {listing.status === 'live' && (
        <IconButton
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => setOpenSheet('share')}
        />
      )}
      {!isOwn && (
        <IconButton
          icon="flag-outline"
          label={t('common.report')}
          onPress={() => setOpenSheet('report')}
        />
      )}
      <ShareSheet target={openSheet === 'share' ? target : null} onClose={closeSheet} />
      <ReportSheet target={openSheet === 'report' ? target : null} onClose={closeSheet} />
    </>
  );
}

export function ListingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useGetListingQuery(id);
  const listing = getVisibleData(query);
  const isOwn = listing?.posterId === account.id;
  const isLive = listing?.status === 'live';

  return (
    <Screen
      isScrollable
      header={<Header actions={listing && <HeaderActions listing={listing} isOwn={isOwn} />} />}
      footer={listing && (isOwn || isLive) && <ListingFooter listing={listing} isOwn={isOwn} />}
    >
      {listing ? (
        <>
          {(isOwn || !isLive) && <ListingStatus listing={listing} />}
          <ListingDetails listing={listing} />
          {!isOwn && listing.scamSigns.length === 0 && (
            <Notice
              icon="shield-checkmark-outline"
              message={t(`listings.safetyTips.${listing.kind}`)}
            />
          )}
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
