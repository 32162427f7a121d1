import { optionalAmountTextSchema } from '@eloba/contract/amounts';
import { decimalTextSchema } from '@eloba/contract/decimals';
import { aznValueSchema } from '@eloba/contract/rates';
import { z } from 'zod';

export const transferFormSchema = z.object({ amount: optionalAmountTextSchema });

export const offerFormSchema = z.object({
  rate: decimalTextSchema.pipe(aznValueSchema.nullable()),
  fee: optionalAmountTextSchema,
});
