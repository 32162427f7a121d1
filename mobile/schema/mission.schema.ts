import { latitudeSchema, longitudeSchema } from '@eloba/contract/coordinates';
import { createMissionSchema } from '@eloba/contract/missions';
import { createTextSchema } from '@eloba/contract/text';

const degreesSchema = createTextSchema({ min: 1, max: 30 }).transform((text) =>
  Number(text.replace(',', '.').replace('−', '-')),
);

export const missionFormSchema = createMissionSchema.extend({
  lat: degreesSchema.pipe(latitudeSchema),
  lng: degreesSchema.pipe(longitudeSchema),
});
