import { createTextSchema } from '@eloba/contract/text';
import { z } from 'zod';

export const trustedContactSchema = z.object({
  name: createTextSchema({ min: 1, max: 40 }),
  // A number without its country code does not reach home from abroad.
  phone: createTextSchema({ min: 1, max: 40 })
    .overwrite((phone) => phone.replace(/\(0\)|[^\d+]/g, '').replace(/^00/, '+'))
    .regex(/^\+[1-9]\d{6,14}$/, 'invalid_phone'),
});
export type TrustedContact = z.infer<typeof trustedContactSchema>;
