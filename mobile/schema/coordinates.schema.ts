import { latitudeSchema, longitudeSchema } from '@eloba/contract/coordinates';
import { createTextSchema } from '@eloba/contract/text';

const degreesSchema = createTextSchema({ min: 1, max: 30 }).transform((text) =>
  Number(text.replace(',', '.').replace('−', '-')),
);

/** A form's `lat` and `lng` text fields, with a decimal point or comma. */
export const COORDINATE_TEXT_FIELDS = {
  lat: degreesSchema.pipe(latitudeSchema),
  lng: degreesSchema.pipe(longitudeSchema),
};
