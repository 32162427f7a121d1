import type { City } from '@eloba/contract/cities';
import { cityInputSchema } from '@eloba/contract/groups';
import { z } from 'zod';

const coordinateTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text) => Number(text.replace(',', '.')));

export const cityFormSchema = cityInputSchema.extend({
  lat: coordinateTextSchema.pipe(cityInputSchema.shape.lat),
  lng: coordinateTextSchema.pipe(cityInputSchema.shape.lng),
});

/** Returns the values of `city`, or those of an empty form. */
export function toCityFormValues(city?: City): z.input<typeof cityFormSchema> {
  return {
    names: city?.names ?? { az: '', en: '', ru: '' },
    countryCode: city?.countryCode ?? '',
    lat: String(city?.lat ?? ''),
    lng: String(city?.lng ?? ''),
    timeZone: city?.timeZone ?? '',
  };
}
