import { z } from 'zod';
import { amountSchema, optionalAmountTextSchema } from './amounts';
import { citySchema } from './cities';
import { clientIdSchema, currencySchema, idSchema, searchQuerySchema } from './common';
import { mediaKeySchema, visualMediaSchema } from './media';
import { userSummarySchema } from './people';
import { createTextSchema } from './text';

export const MAX_LISTINGS_PER_DAY = 10;
export const MAX_LISTING_PHOTOS = 10;
export const MAX_LISTING_TITLE_LENGTH = 100;
export const MAX_LISTING_DESCRIPTION_LENGTH = 4000;
export const LISTING_LIFETIME_DAYS = 60;

export const LISTING_KINDS = ['job', 'housing', 'classified'] as const;
export type ListingKind = (typeof LISTING_KINDS)[number];

export const CATEGORIES_BY_KIND = {
  job: ['hospitality', 'construction', 'transport', 'it', 'office', 'education', 'care', 'other'],
  housing: ['rental', 'flatshare', 'relocation', 'legal'],
  classified: ['electronics', 'furniture', 'clothing', 'vehicles', 'food', 'services', 'other'],
} as const;
export type ListingCategory = (typeof CATEGORIES_BY_KIND)[ListingKind][number];
const listingCategorySchema = z.enum(Object.values(CATEGORIES_BY_KIND).flat());

const LISTING_STATUSES = ['pending', 'live', 'rejected', 'closed'] as const;
export const CLOSED_REASONS = ['poster', 'expired'] as const;
export const EMPLOYMENT_TYPES = ['full', 'part', 'freelance'] as const;
export const PRICE_PERIODS = ['hour', 'day', 'week', 'month', 'year', 'project'] as const;
export type PricePeriod = (typeof PRICE_PERIODS)[number];
export const CONDITIONS = ['new', 'likeNew', 'used', 'forParts'] as const;

export const SCAM_SIGN_TYPES = [
  'depositBeforeViewing',
  'recruitmentFee',
  'passportHandover',
] as const;
const scamSignSchema = z.object({
  type: z.enum(SCAM_SIGN_TYPES),
  /** The sentence of the listing that matched the rule. */
  excerpt: z.string(),
});
export type ScamSign = z.infer<typeof scamSignSchema>;

/** The fields that apply to some kinds and categories only. The others are stored as null. */
export const listingDetailsSchema = z.object({
  businessName: createTextSchema({ max: 80 }).nullable(),
  employmentType: z.enum(EMPLOYMENT_TYPES).nullable(),
  isRemote: z.boolean().nullable(),
  pricePeriod: z.enum(PRICE_PERIODS).nullable(),
  rooms: z.number().int().min(1).max(50).nullable(),
  deposit: amountSchema.nullable(),
  availableFrom: z.iso.date().nullable(),
  allowsRegistration: z.boolean().nullable(),
  condition: z.enum(CONDITIONS).nullable(),
});
export type ListingDetails = z.infer<typeof listingDetailsSchema>;

export function getDetailNames(
  kind: ListingKind,
  category: ListingCategory | null | undefined,
): (keyof ListingDetails)[] {
  if (kind === 'job') return ['businessName', 'employmentType', 'isRemote', 'pricePeriod'];
  if (category && ['relocation', 'legal', 'services', 'food'].includes(category)) return [];
  if (kind === 'classified') return ['condition'];
  return ['pricePeriod', 'rooms', 'deposit', 'availableFrom', 'allowsRegistration'];
}

export const listingContentSchema = listingDetailsSchema.extend({
  kind: z.enum(LISTING_KINDS),
  category: listingCategorySchema,
  title: createTextSchema({ min: 1, max: MAX_LISTING_TITLE_LENGTH }),
  description: createTextSchema({ max: MAX_LISTING_DESCRIPTION_LENGTH }),
  cityId: idSchema,
  price: amountSchema.nullable(),
  currency: currencySchema,
  /** Media keys. The first is the cover. */
  photos: z.array(mediaKeySchema).max(MAX_LISTING_PHOTOS),
});
export type ListingContent = z.infer<typeof listingContentSchema>;

export const createListingSchema = listingContentSchema
  .partial()
  .required({ kind: true, category: true, title: true, cityId: true })
  .extend({ clientId: clientIdSchema.optional() })
  .refine(({ price, deposit, currency }) => currency || !(price || deposit), {
    path: ['currency'],
    message: 'required',
  });
export type CreateListingInput = z.infer<typeof createListingSchema>;

export const updateListingSchema = listingContentSchema
  .extend({ status: z.literal('closed') })
  .partial();
export type UpdateListingInput = z.infer<typeof updateListingSchema>;

export const listingSchema = listingContentSchema.extend({
  id: z.string(),
  posterId: z.string(),
  poster: userSummarySchema.extend({ memberSince: z.string() }),
  city: citySchema,
  /** The processed files of `photos`, in the same order. */
  media: z.array(visualMediaSchema),
  status: z.enum(LISTING_STATUSES),
  closedReason: z.enum(CLOSED_REASONS).nullable(),
  rejectReason: z.string().nullable(),
  /** True while reports keep the listing hidden. */
  isHeld: z.boolean(),
  /** Rises with every change of content. */
  revision: z.number(),
  scamSigns: z.array(scamSignSchema),
  shareUrl: z.string(),
  isSaved: z.boolean(),
  hasApplied: z.boolean(),
  /** Null for everyone but the poster. */
  applicationCount: z.number().nullable(),
  createdAt: z.string(),
  /** Null, like `expiresAt`, until the listing goes live. */
  publishedAt: z.string().nullable(),
  expiresAt: z.string().nullable(),
});
export type Listing = z.infer<typeof listingSchema>;

export const listingQuerySchema = searchQuerySchema
  .extend({
    kind: z.enum(LISTING_KINDS).optional(),
    category: listingCategorySchema.optional(),
    cityId: idSchema.optional(),
    posterId: idSchema.optional(),
    minPrice: optionalAmountTextSchema.optional(),
    maxPrice: optionalAmountTextSchema.optional(),
    /** The currency of `minPrice` and `maxPrice`. */
    currency: currencySchema.optional(),
    pricePeriod: z.enum(PRICE_PERIODS).optional(),
  })
  .refine(
    ({ minPrice, maxPrice, currency }) => currency || (minPrice ?? maxPrice ?? null) === null,
    {
      path: ['currency'],
      message: 'required',
    },
  );
export type ListingQuery = z.infer<typeof listingQuerySchema>;
export type ListingFilter = Omit<ListingQuery, 'cursor' | 'limit'>;
