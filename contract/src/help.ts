import { z } from 'zod';
import { citySchema } from './cities';
import { clientIdSchema, idSchema, pageQuerySchema } from './common';
import { latitudeSchema, longitudeSchema } from './coordinates';
import { DAY_MS } from './durations';
import { userSummarySchema } from './people';
import type { ServerEvent } from './socket-events';
import { createTextSchema } from './text';

export const HELP_CATEGORIES = ['medical', 'legal', 'housing', 'money', 'other'] as const;
export type HelpCategory = (typeof HELP_CATEGORIES)[number];

export const HELP_URGENCIES = ['low', 'high', 'critical'] as const;
export type HelpUrgency = (typeof HELP_URGENCIES)[number];

export const HELP_STATUSES = ['open', 'resolved', 'expired'] as const;

export const MAX_HELP_TEXT_LENGTH = 1000;
export const MAX_HELP_REQUESTS_PER_DAY = 5;
export const HELP_REQUEST_LIFETIME_MS = 7 * DAY_MS;

/** The default `contactPref`. Any other value holds the author's contact details. */
export const CHAT_CONTACT_PREF = 'chat';

export const helpRequestSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  category: z.enum(HELP_CATEGORIES),
  urgency: z.enum(HELP_URGENCIES),
  cityId: z.string(),
  city: citySchema,
  /** The city centre unless `hasPreciseLocation` is true. */
  lat: z.number(),
  lng: z.number(),
  hasPreciseLocation: z.boolean(),
  text: z.string(),
  /** Null unless the request is open and the viewer is its author or has offered help. */
  contactPref: z.string().nullable(),
  status: z.enum(HELP_STATUSES),
  offerCount: z.number(),
  /** The chat that the viewer's own offer opened, or null when they have not offered help. */
  offerThreadId: z.string().nullable(),
  /** The number of other members who opened the request. Null unless the viewer is its author. */
  viewCount: z.number().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const helpFieldsSchema = z.object({
  category: z.enum(HELP_CATEGORIES),
  urgency: z.enum(HELP_URGENCIES),
  cityId: idSchema,
  text: createTextSchema({ min: 1, max: MAX_HELP_TEXT_LENGTH }),
  contactPref: createTextSchema({ max: 200 }).optional(),
  /** Sending coordinates shares them with every member. Null stops sharing. */
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

function hasPairedCoordinates({ lat, lng }: { lat?: number | null; lng?: number | null }): boolean {
  return typeof lat === typeof lng;
}

const UNPAIRED_COORDINATES_ISSUE = { path: ['lat'], message: 'invalid' };

export const createHelpRequestSchema = helpFieldsSchema
  .extend({ clientId: clientIdSchema.optional() })
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type CreateHelpRequestInput = z.infer<typeof createHelpRequestSchema>;

export const updateHelpRequestSchema = helpFieldsSchema
  .partial()
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type UpdateHelpRequestInput = z.infer<typeof updateHelpRequestSchema>;

/** `cityId` defaults to the viewer's home city. The list takes no coordinates. */
export const nearbyHelpQuerySchema = pageQuerySchema.extend({ cityId: idSchema.optional() });
export type NearbyHelpQuery = z.infer<typeof nearbyHelpQuerySchema>;

export const helpOfferSchema = z.object({
  id: z.string(),
  helper: userSummarySchema,
  threadId: z.string(),
  createdAt: z.string(),
});
export type HelpOffer = z.infer<typeof helpOfferSchema>;

/** Sent to the author on a new view or offer, and to the helpers when the request changes. */
export const helpUpdatedEvent: ServerEvent<{ id: string }> = { name: 'help:updated' };
