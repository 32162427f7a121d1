import type { Listing } from '@eloba/contract/listings';
import { useState } from 'react';
import { uploadAndProcessFile } from '@/lib/upload/upload-and-process';
import type { ListingFormOutput, ListingPhoto } from '@/schema/listing.schema';
import {
  useCreateListingMutation,
  useRelistListingMutation,
  useUpdateListingMutation,
} from '@/store/api/listings-api';

function hasContent(listing: Record<string, unknown>, content: object): boolean {
  return Object.entries(content).every(([name, value]) => String(listing[name]) === String(value));
}

/** Uploads a form's new photos, then updates the listing `listingId`, or creates one without it. */
export function useSubmitListing(listingId: string | undefined) {
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const [relistListing] = useRelistListingMutation();
  const [uploadProgress, setUploadProgress] = useState<{ position: number; total: number }>();

  async function uploadPhotos(photos: ListingPhoto[]): Promise<string[]> {
    const keys: string[] = [];
    try {
      for (const photo of photos) {
        setUploadProgress({ position: keys.length + 1, total: photos.length });
        keys.push('key' in photo ? photo.key : await uploadAndProcessFile(photo));
      }
      return keys;
    } finally {
      setUploadProgress(undefined);
    }
  }

  async function submitListing(values: ListingFormOutput): Promise<Listing> {
    const { clientId, city, photos, ...fields } = values;
    const content = { ...fields, cityId: city.id, photos: await uploadPhotos(photos) };
    if (listingId) {
      const listing = await updateListing({ ...content, id: listingId }).unwrap();
      // A save without changes leaves a rejected listing as it is.
      return listing.status === 'rejected' ? relistListing(listingId).unwrap() : listing;
    }

    const listing = await createListing({ ...content, clientId }).unwrap();
    // After a lost response, a retry returns the first attempt's listing, without later edits.
    if (hasContent(listing, content)) return listing;
    return updateListing({ ...content, id: listing.id }).unwrap();
  }

  return { submitListing, uploadProgress };
}
