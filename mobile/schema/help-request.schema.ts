import { citySchema } from '@eloba/contract/cities';
import { helpFieldsSchema } from '@eloba/contract/help';
import { z } from 'zod';

export const helpFormSchema = helpFieldsSchema
  .pick({ category: true, urgency: true, text: true, contactPref: true })
  .extend({ city: citySchema, sharesContact: z.boolean(), sharesLocation: z.boolean() })
  .refine(({ sharesContact, contactPref }) => !sharesContact || contactPref, {
    path: ['contactPref'],
    message: 'required',
  });
export type HelpFormValues = z.infer<typeof helpFormSchema>;
