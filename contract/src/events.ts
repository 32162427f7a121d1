import { z } from 'zod';
import { citySchema } from './cities';
import { clientIdSchema, idSchema, pageQuerySchema } from './common';
import { HOUR_MS } from './durations';
import { mediaKeySchema, visualMediaSchema } from './media';
import { userSummarySchema } from './people';
import type { ServerEvent } from './socket-events';
import { createTextSchema } from './text';
import { timeZoneSchema } from './time-zones';

export const EVENT_KINDS = ['cultural', 'networking', 'meetup'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EVENT_STATUSES = ['scheduled', 'cancelled'] as const;

export const RSVP_STATES = ['going', 'waitlist', 'cancelled'] as const;
export type RsvpState = (typeof RSVP_STATES)[number];

const activeRsvpStateSchema = z.enum(RSVP_STATES).exclude(['cancelled']);
export type ActiveRsvpState = z.infer<typeof activeRsvpStateSchema>;

export const MAX_EVENT_TITLE_LENGTH = 100;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000;
export const MAX_EVENT_DURATION_DAYS = 30;
const MAX_EVENT_CAPACITY = 100_000;

/** The assumed duration of an event without `endsAt`. */
export const DEFAULT_EVENT_DURATION_MS = 3 * HOUR_MS;

export const eventSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  city: citySchema,
  organizer: userSummarySchema,
  title: z.string(),
  kind: z.enum(EVENT_KINDS),
  description: z.string(),
  cover: visualMediaSchema.nullable(),
  status: z.enum(EVENT_STATUSES),
  startsAt: z.string(),
  endsAt: z.string().nullable(),
  tz: z.string(),
  /** Wall-clock times in `tz`, so that the app does not depend on the phone's zone data. */
  localStartsAt: z.string(),
  localEndsAt: z.string().nullable(),
  venue: z.string(),
  capacity: z.number().nullable(),
  goingCount: z.number(),
  waitlistCount: z.number(),
  /** The viewer's RSVP. */
  rsvpState: activeRsvpStateSchema.nullable(),
  /** Counts from 1; null unless the viewer is on the waitlist. */
  waitlistPosition: z.number().nullable(),
});
export type CommunityEvent = z.infer<typeof eventSchema>;

const SUPPORTED_YEAR = /^[12]\d{3}-/;

/** An ISO 8601 instant, or a wall-clock time without an offset, which is read in `tz`. */
const eventTimeSchema = z
  .union([
    z.iso.datetime({ offset: true, local: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ])
  .refine((time) => SUPPORTED_YEAR.test(time));

export const eventFieldsSchema = z.object({
  title: createTextSchema({ min: 1, max: MAX_EVENT_TITLE_LENGTH }),
  kind: z.enum(EVENT_KINDS),
  description: createTextSchema({ max: MAX_EVENT_DESCRIPTION_LENGTH }),
  coverKey: mediaKeySchema.nullable(),
  startsAt: eventTimeSchema,
  endsAt: eventTimeSchema.nullable(),
  /** Defaults to the city's zone. */
  tz: timeZoneSchema,
  venue: createTextSchema({ min: 1, max: 200 }),
  capacity: z.number().int().min(1).max(MAX_EVENT_CAPACITY).nullable(),
});

export const updateEventSchema = eventFieldsSchema.partial();
export type UpdateEventInput = z.infer<typeof updateEventSchema>;

export const createEventSchema = updateEventSchema
  .required({ title: true, startsAt: true, venue: true })
  .extend({ groupId: idSchema, clientId: clientIdSchema.optional() });
export type CreateEventInput = z.infer<typeof createEventSchema>;

/** Without a filter, the list has the viewer's own events and those of their cities. */
export const eventQuerySchema = pageQuerySchema.extend({
  groupId: idSchema.optional(),
  /** Only events that the viewer organises or has an RSVP for, including cancelled events. */
  mine: z.stringbool().optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const attendeeQuerySchema = pageQuerySchema.extend({
  state: activeRsvpStateSchema.default('going'),
});
export type AttendeeQuery = z.infer<typeof attendeeQuerySchema>;

export const rsvpResultSchema = z.object({ state: z.enum(RSVP_STATES), event: eventSchema });
export type RsvpResult = z.infer<typeof rsvpResultSchema>;

export const rsvpPromotedEvent: ServerEvent<{ eventId: string }> = { name: 'rsvp:promoted' };

export function getEventEnd(event: {
  startsAt: string | Date;
  endsAt: string | Date | null;
}): Date {
  return new Date(event.endsAt ?? new Date(event.startsAt).getTime() + DEFAULT_EVENT_DURATION_MS);
}
