import { z } from 'zod';
import { localizedNamesSchema } from './common';

/** The part of a city group that other records embed. */
export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  names: localizedNamesSchema,
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});
export type City = z.infer<typeof citySchema>;
