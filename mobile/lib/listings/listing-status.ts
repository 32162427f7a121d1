import type { Listing } from '@eloba/contract/listings';
import { i18n } from '../i18n';
import { showToast } from '../toast';

/** What it means when the poster closes this listing. */
export function getClosingOutcome({ kind, category }: Listing) {
  if (kind === 'job') return 'filled';
  if (category === 'rental' || category === 'flatshare') return 'rented';
  return kind === 'classified' && category !== 'services' ? 'sold' : 'closed';
}

/** Replaces the status `closed` with its cause. */
export function getDetailedStatus(listing: Listing) {
  if (listing.status !== 'closed') return listing.status;
  return listing.closedReason === 'expired' ? 'expired' : getClosingOutcome(listing);
}

export function showSubmittedToast({ status }: Listing): void {
  const isListed = status === 'live' || status === 'pending';
  showToast(i18n.t(isListed ? `listings.submitted.${status}` : 'common.saved'));
}
