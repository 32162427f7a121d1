import { optionalAmountTextSchema } from '@eloba/contract/amounts';
import { type City, citySchema } from '@eloba/contract/cities';
import { clientIdSchema } from '@eloba/contract/common';
import {
  getDetailNames,
  type Listing,
  listingContentSchema,
  type ListingKind,
} from '@eloba/contract/listings';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { formatNumberInput } from '@/lib/format-number';
import { getLocalCurrency } from '@/lib/listings/local-currency';
import { localFileSchema } from './photo.schema';

const { category, rooms, availableFrom } = listingContentSchema.shape;

/** A photo that the listing already has, or a newly picked file. */
const listingPhotoSchema = z.union([
  z.object({ key: z.string(), url: z.string() }),
  localFileSchema,
]);
export type ListingPhoto = z.infer<typeof listingPhotoSchema>;

const fieldsSchema = listingContentSchema.omit({ cityId: true }).extend({
  clientId: clientIdSchema,
  category: category.nullable().pipe(category),
  city: citySchema.nullable().pipe(citySchema),
  price: optionalAmountTextSchema,
  deposit: optionalAmountTextSchema,
  rooms: z
    .string()
    .transform((text) => (text.trim() === '' ? null : Number(text)))
    .pipe(rooms),
  availableFrom: z
    .string()
    .transform((date) => date || null)
    .pipe(availableFrom),
  photos: z.array(listingPhotoSchema),
});
export type ListingFormValues = z.input<typeof fieldsSchema>;
export type ListingFormOutput = z.output<typeof fieldsSchema>;

const EMPTY_DETAILS = {
  businessName: null,
  employmentType: null,
  isRemote: null,
  pricePeriod: null,
  rooms: '',
  deposit: '',
  availableFrom: '',
  allowsRegistration: null,
  condition: null,
};

// A field that the chosen category hides must not block the form with an error nobody can see.
function clearHiddenDetails(values: ListingFormValues): ListingFormValues {
  const details = getDetailNames(values.kind, values.category).map((name) => [name, values[name]]);
  return { ...values, ...EMPTY_DETAILS, ...Object.fromEntries(details) };
}

export const listingFormSchema = z.transform(clearHiddenDetails).pipe(fieldsSchema);

export function createEmptyListingForm(kind: ListingKind, city: City | null): ListingFormValues {
  return {
    ...EMPTY_DETAILS,
    clientId: randomUUID(),
    kind,
    city,
    category: null,
    title: '',
    description: '',
    price: '',
    currency: getLocalCurrency(city),
    pricePeriod: 'month',
    employmentType: 'full',
    photos: [],
  };
}

export function toListingForm(listing: Listing): ListingFormValues {
  return {
    ...listing,
    clientId: listing.id,
    price: formatNumberInput(listing.price),
    deposit: formatNumberInput(listing.deposit),
    rooms: formatNumberInput(listing.rooms),
    availableFrom: listing.availableFrom ?? '',
    photos: listing.photos.map((key, index) => ({
      key,
      url: listing.media[index]?.thumbnailUrl ?? '',
    })),
  };
}
