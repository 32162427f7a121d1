import { type CommunityEvent, eventFieldsSchema } from '@eloba/contract/events';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { splitLocalTime } from '@/lib/events/event-time';
import { photoValueSchema } from './photo.schema';

const capacityTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^(-?\d+)?$/, 'capacity_not_integer')
  .transform((text) => (text ? Number(text) : null))
  .pipe(eventFieldsSchema.shape.capacity);

export const eventFormSchema = eventFieldsSchema
  .pick({ title: true, kind: true, description: true, venue: true })
  .extend({
    clientId: z.string(),
    cover: photoValueSchema,
    startDate: z.string().min(1),
    startTime: z.string().min(1),
    hasEnd: z.boolean(),
    endDate: z.string(),
    endTime: z.string(),
    capacity: capacityTextSchema,
  })
  .refine(({ hasEnd, endTime }) => !hasEnd || endTime, { path: ['endTime'], message: 'required' })
  .transform(({ startDate, startTime, hasEnd, endDate, endTime, ...fields }) => ({
    ...fields,
    startsAt: `${startDate}T${startTime}`,
    endsAt: hasEnd ? `${endDate || startDate}T${endTime}` : null,
  }));

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;

/** Returns the values of `event`, or those of an empty form. */
export function toEventFormValues(event?: CommunityEvent): EventFormValues {
  const start = splitLocalTime(event?.localStartsAt);
  const end = splitLocalTime(event?.localEndsAt);
  return {
    clientId: randomUUID(),
    title: event?.title ?? '',
    kind: event?.kind ?? 'meetup',
    description: event?.description ?? '',
    venue: event?.venue ?? '',
    cover: event?.cover?.url ?? null,
    startDate: start.date,
    startTime: start.time,
    hasEnd: end.time !== '',
    // An empty end date follows the start date.
    endDate: end.date === start.date ? '' : end.date,
    endTime: end.time,
    capacity: String(event?.capacity ?? ''),
  };
}

/** Moves the server's errors on `startsAt` and `endsAt` to the fields that make up those values. */
export function toEventFormErrors({ startsAt, endsAt, ...fields }: Record<string, string>) {
  if (startsAt) fields[startsAt === 'event_start_in_past' ? 'startDate' : 'startTime'] = startsAt;
  if (endsAt) fields[endsAt === 'event_too_long' ? 'endDate' : 'endTime'] = endsAt;
  return fields;
}
