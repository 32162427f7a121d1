import { z } from 'zod';
import { amountSchema } from './amounts';
import { clientIdSchema } from './common';
import { foreignCurrencySchema } from './rates';
import { createTextSchema } from './text';

export const percentSchema = z.number().min(0).max(50);

export const providerFeesSchema = z.object({
  provider: createTextSchema({ min: 2, max: 60 }),
  sourceCurrency: foreignCurrencySchema,
  feeFixed: amountSchema,
  feePercent: percentSchema,
  fxMarginPercent: percentSchema,
});
export type ProviderFees = z.infer<typeof providerFeesSchema>;

export const createProviderQuoteSchema = providerFeesSchema.extend({
  clientId: clientIdSchema.optional(),
});
export type CreateProviderQuoteInput = z.infer<typeof createProviderQuoteSchema>;

export const providerQuoteSchema = providerFeesSchema.extend({
  id: z.string(),
  updatedAt: z.string(),
});
export type ProviderQuote = z.infer<typeof providerQuoteSchema>;
