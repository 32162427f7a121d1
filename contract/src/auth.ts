import { z } from 'zod';
import { languageSchema } from './common';
import { accountSchema } from './people';
import { createTextSchema } from './text';

export const SIGN_IN_CODE_LENGTH = 6;

const addressSchema = createTextSchema({ min: 1, max: 254 });

export const signInMethodsSchema = z.object({ mail: z.boolean(), phone: z.boolean() });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const requestCodeSchema = z.object({
  address: addressSchema,
  language: languageSchema.optional(),
});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

export const codeDeliverySchema = z.object({ address: z.string(), expiresAt: z.string() });
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const createSessionSchema = z.object({
  address: addressSchema,
  code: z
    .string()
    .max(20)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
  deviceName: createTextSchema({ max: 80 }).optional(),
});
export type CreateSessionInput = z.infer<typeof createSessionSchema>;

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signedInDeviceSchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: z.string(),
  lastActiveAt: z.string(),
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
