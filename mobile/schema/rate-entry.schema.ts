import { decimalTextSchema } from '@eloba/contract/decimals';
import { aznValueSchema, enterRateSchema } from '@eloba/contract/rates';

export const rateEntryFormSchema = enterRateSchema.extend({
  rate: decimalTextSchema.pipe(aznValueSchema),
});
