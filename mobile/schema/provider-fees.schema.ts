import { amountTextSchema } from '@eloba/contract/amounts';
import { decimalTextSchema } from '@eloba/contract/decimals';
import { createProviderQuoteSchema, percentSchema } from '@eloba/contract/providers';

export const providerFeesFormSchema = createProviderQuoteSchema.extend({
  feeFixed: amountTextSchema,
  feePercent: decimalTextSchema.pipe(percentSchema),
  fxMarginPercent: decimalTextSchema.pipe(percentSchema),
});
