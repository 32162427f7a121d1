import type { City } from '@eloba/contract/cities';
import { cityInputSchema } from '@eloba/contract/groups';
import type { z } from 'zod';
import { COORDINATE_TEXT_FIELDS } from './coordinates.schema';

export const cityFormSchema = cityInputSchema.extend(COORDINATE_TEXT_FIELDS);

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
