import type { Listing } from '@eloba/contract/listings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { ApplyForm } from './apply-form';
import { PosterActionSheet, PosterButtons } from './poster-actions';

/** The main action of a listing page: manage it, write to its poster, or apply. */
export function ListingFooter({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { openChat, isOpening } = useOpenChat(listing.posterId, { listingId: listing.id });
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);

  if (isOwn) {
    return (
      <>
        <PosterButtons listing={listing} onShowAll={openSheet} />
        <PosterActionSheet
          listing={listing}
          isOpen={isOpen}
          onClose={closeSheet}
          onDeleted={screenRouter.goBack}
        />
      </>
    );
  }
  if (listing.kind !== 'job') {
    return (
      <Button
        icon="chatbubble-outline"
        label={t('listings.message')}
        isLoading={isOpening}
        onPress={openChat}
      />
    );
  }
  return (
    <>
      <Button
        icon={listing.hasApplied ? 'checkmark' : 'paper-plane-outline'}
        label={t(listing.hasApplied ? 'listings.apply.done' : 'listings.apply.open')}
        isDisabled={listing.hasApplied}
        onPress={openSheet}
      />
      <Sheet title={t('listings.apply.title')} isOpen={isOpen} onClose={closeSheet}>
        <ApplyForm listing={listing} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
