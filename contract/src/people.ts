import { z } from 'zod';
import { citySchema } from './cities';
import { idSchema, languageSchema } from './common';
import { countryCodeSchema } from './countries';
import { createTextSchema } from './text';

export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

/** The part of a user that other records embed. */
export const userSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

/** The signed-in user's own record. Nobody else receives it. */
export const accountSchema = userSummarySchema.extend({
  authSubject: z.string(),
  bio: z.string(),
  homeCityId: z.string().nullable(),
  homeCity: citySchema.nullable(),
  countryCode: z.string().nullable(),
  role: z.enum(ROLES),
  skills: z.array(z.string()),
  cvUrl: z.string().nullable(),
  language: languageSchema,
  createdAt: z.string(),
  banned: z.boolean(),
  isOnboarded: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const onboardingSchema = z.object({
  language: languageSchema,
  displayName: createTextSchema({ min: 2, max: 40 }),
  homeCityId: idSchema,
  countryCode: countryCodeSchema,
});

export const updateAccountSchema = onboardingSchema.partial();
export type UpdateAccountInput = z.infer<typeof updateAccountSchema>;
