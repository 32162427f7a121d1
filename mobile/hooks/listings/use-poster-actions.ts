import type { Listing } from '@eloba/contract/listings';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { runConfirmedAction } from '@/lib/confirmation';
import { getClosingOutcome, showSubmittedToast } from '@/lib/listings/listing-status';
import { showErrorToast, showToast } from '@/lib/toast';
import {
  useDeleteListingMutation,
  useRelistListingMutation,
  useUpdateListingMutation,
} from '@/store/api/listings-api';

/** Returns what the poster can do with `listing`, the most likely action first. */
export function usePosterActions(listing: Listing, onDeleted?: () => void) {
  const { t } = useTranslation();
  const [updateListing] = useUpdateListingMutation();
  const [relistListing, relisting] = useRelistListingMutation();
  const [deleteListing] = useDeleteListingMutation();
  const { id, kind, status } = listing;
  const closeLabel = t(`listings.markAs.${getClosingOutcome(listing)}`);

  function confirmClosing() {
    const confirmation = {
      title: listing.title,
      message: t(kind === 'job' ? 'listings.closeJobMessage' : 'listings.closeMessage'),
      confirmLabel: closeLabel,
    };
    return runConfirmedAction(confirmation, () => updateListing({ id, status: 'closed' }).unwrap());
  }

  function confirmDeletion() {
    const confirmation = {
      title: t('listings.deleteTitle'),
      message: t(kind === 'job' ? 'listings.deleteJobMessage' : 'listings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, async () => {
      await deleteListing(id).unwrap();
      showToast(t('listings.deleted'));
      onDeleted?.();
    });
  }

  const relistAction = {
    label: t(status === 'rejected' ? 'listings.resubmit' : 'listings.relist'),
    icon: 'refresh-outline',
    isLoading: relisting.isLoading && relisting.originalArgs === id,
    onPress: () => relistListing(id).unwrap().then(showSubmittedToast, showErrorToast),
  } as const;

  return (
    [
      status === 'closed' && relistAction,
      kind === 'job' &&
        (status === 'live' || Boolean(listing.applicationCount)) && {
          label: t('listings.applicantCount', { total: listing.applicationCount }),
          icon: 'people-outline' as const,
          onPress: () => router.push(`/listings/${id}/applicants`),
        },
      {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => router.push(`/listings/${id}/edit`),
      },
      status === 'rejected' && relistAction,
      (status === 'live' || status === 'pending') && {
        label: closeLabel,
        icon: 'checkmark-done-outline' as const,
        onPress: confirmClosing,
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ] as const
  ).filter((action) => action !== false);
}
