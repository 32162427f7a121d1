import { z } from 'zod';
import { citySchema } from './cities';
import { clientIdSchema, idSchema, searchQuerySchema } from './common';
import { latitudeSchema, longitudeSchema } from './coordinates';
import { countryCodeSchema } from './countries';
import { mediaKeySchema, visualMediaSchema } from './media';
import { userSummarySchema } from './people';
import { createTextSchema } from './text';
import { timeZoneSchema } from './time-zones';

export const GROUP_ROLES = ['member', 'admin'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];

export const groupSchema = citySchema.extend({
  memberCount: z.number(),
  cover: visualMediaSchema.nullable(),
  /** From the viewer's home city. */
  distanceKm: z.number(),
  /** The viewer's membership, or null when they have not joined. */
  membership: z.object({ role: z.enum(GROUP_ROLES), isHidden: z.boolean() }).nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupQuerySchema = searchQuerySchema.extend({ joined: z.stringbool().optional() });
export type GroupQuery = z.infer<typeof groupQuerySchema>;

export const groupMemberSchema = userSummarySchema.extend({
  role: z.enum(GROUP_ROLES),
  joinedAt: z.string(),
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

export const groupMemberQuerySchema = searchQuerySchema.extend({
  role: z.enum(GROUP_ROLES).optional(),
});
export type GroupMemberQuery = z.infer<typeof groupMemberQuerySchema>;

export const groupAdminParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const updateMembershipSchema = z.object({ isHidden: z.boolean() });
export const groupCoverSchema = z.object({ coverKey: mediaKeySchema.nullable() });

const cityNameSchema = createTextSchema({ min: 1, max: 60 });

export const cityInputSchema = z.object({
  names: z.object({ az: cityNameSchema, en: cityNameSchema, ru: cityNameSchema }),
  countryCode: countryCodeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: timeZoneSchema,
});
export type CityInput = z.infer<typeof cityInputSchema>;

export const createCitySchema = cityInputSchema.extend({ clientId: clientIdSchema.optional() });
export type CreateCityInput = z.infer<typeof createCitySchema>;
