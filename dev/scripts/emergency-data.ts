import { cityRowSchema } from '@eloba/server/modules/groups/cities.service';
import { readReferenceMissions } from '@eloba/server/modules/missions/missions.reference';
import { readReferenceRows } from '@eloba/server/platform/reference-data';
import { z } from 'zod';

export const EMERGENCY_DATA_URL = new URL(
  '../../mobile/assets/emergency-data.json',
  import.meta.url,
);

const numbersRowSchema = z.object({
  countryCode: z.string(),
  general: z.string(),
  police: z.string(),
  ambulance: z.string(),
  fire: z.string(),
});

/** Builds the app's offline copy of the files in server/data. */
export async function buildEmergencyData() {
  const numberRows = await readReferenceRows('emergency-numbers.csv', numbersRowSchema);
  const cityRows = await readReferenceRows('cities.csv', cityRowSchema);
  const firstCityPerTimeZone = cityRows.filter(
    (row) => row === cityRows.find(({ timeZone }) => timeZone === row.timeZone),
  );
  return {
    notice: 'Generated from server/data, whose README.md gives the credits. Licence: ODbL 1.0.',
    numbers: Object.fromEntries(
      numberRows.map(({ countryCode, ...numbers }) => [countryCode, numbers]),
    ),
    timeZones: firstCityPerTimeZone.map(({ timeZone, countryCode, lat, lng }) => ({
      timeZone,
      countryCode,
      lat,
      lng,
    })),
    missions: await readReferenceMissions(),
  };
}
