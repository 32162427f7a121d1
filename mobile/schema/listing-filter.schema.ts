import { optionalAmountTextSchema } from '@eloba/contract/amounts';
import { citySchema } from '@eloba/contract/cities';
import { currencySchema } from '@eloba/contract/common';
import { PRICE_PERIODS } from '@eloba/contract/listings';
import { z } from 'zod';

export const listingFilterFormSchema = z
  .object({
    city: citySchema.nullable(),
    minPrice: optionalAmountTextSchema,
    maxPrice: optionalAmountTextSchema,
    currency: currencySchema,
    pricePeriod: z.enum(PRICE_PERIODS).nullable(),
  })
  .refine(({ minPrice, maxPrice }) => !((minPrice ?? 0) > (maxPrice ?? Infinity)), {
    path: ['maxPrice'],
    message: 'price_range_reversed',
  });
export type MarketplaceFilter = z.output<typeof listingFilterFormSchema>;

export const NO_PRICE_FILTER = { minPrice: null, maxPrice: null, pricePeriod: null };
