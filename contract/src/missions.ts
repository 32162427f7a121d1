import { z } from 'zod';
import { clientIdSchema, localizedNamesSchema } from './common';
import { latitudeSchema, longitudeSchema } from './coordinates';
import { countryCodeSchema, getCountrySearchText } from './countries';
import { foldSpelling } from './spelling';
import { createTextSchema } from './text';

export const MISSION_TYPES = ['embassy', 'consulate'] as const;
export const COORD_PRECISIONS = ['site', 'city-centre'] as const;

/** A null detail is not on record. */
export const missionSchema = z.object({
  id: z.string(),
  countryCode: z.string(),
  city: z.string(),
  cityNames: localizedNamesSchema,
  type: z.enum(MISSION_TYPES),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  email: z.string().nullable(),
  website: z.string().nullable(),
  hours: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  coordPrecision: z.enum(COORD_PRECISIONS),
  /** A moderator's last edit, or else the date of the source, which can be unknown. */
  updatedAt: z.string().nullable(),
  checkedAt: z.string().nullable(),
});
export type Mission = z.infer<typeof missionSchema>;

/** Builds the schema of an optional detail. Empty text becomes null. */
function createDetailSchema(max: number, formatSchema: z.ZodType<string, string> = z.string()) {
  return createTextSchema({ max })
    .nullable()
    .transform((text) => text || null)
    .pipe(formatSchema.nullable())
    .optional();
}

const websiteSchema = z
  .string()
  .overwrite((url) => (url.includes(':') ? url : `https://${url}`))
  .pipe(z.httpUrl('invalid_website'));

const missionFieldsSchema = z.object({
  countryCode: countryCodeSchema,
  /** The English name. Without `cityAz` or `cityRu`, the city list supplies that spelling. */
  city: createTextSchema({ min: 1, max: 80 }),
  cityAz: createDetailSchema(80),
  cityRu: createDetailSchema(80),
  type: z.enum(MISSION_TYPES),
  address: createDetailSchema(200),
  phone: createDetailSchema(40),
  emergencyPhone: createDetailSchema(40),
  email: createDetailSchema(254, z.email('invalid')),
  website: createDetailSchema(200, websiteSchema),
  hours: createDetailSchema(300),
  lat: latitudeSchema,
  lng: longitudeSchema,
  coordPrecision: z.enum(COORD_PRECISIONS).optional(),
  /** A write without `isChecked: true` leaves the entry unchecked. */
  isChecked: z.boolean().optional(),
});

export const createMissionSchema = missionFieldsSchema.extend({
  clientId: clientIdSchema.optional(),
});
export type CreateMissionInput = z.infer<typeof createMissionSchema>;

export const updateMissionSchema = missionFieldsSchema.partial();
export type UpdateMissionInput = z.infer<typeof updateMissionSchema>;

// Everyday names that differ from the CLDR ones.
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE BƏƏ Эмираты',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Böyük Britaniya İngiltərə Англия',
  NL: 'Holland Hollandiya Голландия',
  TR: 'Turkey',
  US: 'USA America ABŞ США Америка',
};

/** Returns the folded names of a mission's country and city in all three languages. */
export function getMissionSearchText(mission: Pick<Mission, 'countryCode' | 'cityNames'>): string {
  const names = [...Object.values(mission.cityNames), COUNTRY_ALIASES[mission.countryCode]];
  return `${getCountrySearchText(mission.countryCode)} ${foldSpelling(names.join(' '))}`;
}
