import type { CreateListingInput, Listing } from '@eloba/contract/listings';
import type { TestMember } from './members';

type ListingFields = Partial<CreateListingInput>;

/** Posts a rental in the poster's home city, unless `fields` say otherwise. */
export function createListing(poster: TestMember, fields: ListingFields = {}): Promise<Listing> {
  return poster.post('/listings', {
    kind: 'housing',
    category: 'rental',
    title: 'Bright flat near the park',
    description: 'Two rooms and a balcony.',
    cityId: poster.account.homeCityId,
    price: 900,
    currency: 'EUR',
    ...fields,
  });
}

export function createJob(poster: TestMember, fields: ListingFields = {}): Promise<Listing> {
  return createListing(poster, {
    kind: 'job',
    category: 'hospitality',
    title: 'Cook for a family restaurant',
    description: 'Five shifts a week.',
    ...fields,
  });
}

export function approveListing(moderator: TestMember, { id, revision }: Listing): Promise<Listing> {
  return moderator.post(`/moderation/listings/${id}/approve`, { revision });
}

export function rejectListing(
  moderator: TestMember,
  { id, revision }: Listing,
  reason = 'Name the employer.',
): Promise<Listing> {
  return moderator.post(`/moderation/listings/${id}/reject`, { revision, reason });
}
