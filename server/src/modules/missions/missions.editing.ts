import type { LocalizedNames } from '@eloba/contract/common';
import {
  type CreateMissionInput,
  getMissionSearchText,
  type Mission,
  type UpdateMissionInput,
} from '@eloba/contract/missions';
import { and, eq, not, sql } from 'drizzle-orm';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import { groups } from '../groups/cities.tables';
import { toMission } from './missions.service';
import { missions } from './missions.tables';

/** Returns the E.164 form of a phone field. A number without a country code is in `countryCode`. */
function normalizePhone(
  input: UpdateMissionInput,
  fieldName: 'phone' | 'emergencyPhone',
  countryCode: string,
) {
  const text = input[fieldName];
  if (!text) return text;
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\p{Cf}/gu, '').replace(/^00/, '+'), {
    defaultCountry: isSupportedCountry(countryCode) ? countryCode : undefined,
    extract: false,
  });
  if (phoneNumber?.isValid() && !phoneNumber.ext) return phoneNumber.number;
  throw new ApiError(
    'invalid_request',
    `${fieldName} must be one valid number with no extension.`,
    {
      [fieldName]: 'invalid_phone',
    },
  );
}

async function resolveCityNames(
  context: ServerContext,
  input: UpdateMissionInput,
  city: string,
  storedNames?: LocalizedNames,
): Promise<LocalizedNames> {
  const unchangedNames = storedNames?.en === city ? storedNames : undefined;
  const [group] = await context.db
    .select()
    .from(groups)
    .where(sql`lower(${groups.nameEn}) = lower(${city})`);
  return {
    az: input.cityAz ?? unchangedNames?.az ?? group?.nameAz ?? city,
    en: city,
    ru: input.cityRu ?? unchangedNames?.ru ?? group?.nameRu ?? city,
  };
}

function buildDerivedValues(
  context: ServerContext,
  input: UpdateMissionInput,
  location: Pick<Mission, 'countryCode' | 'cityNames'>,
) {
  const now = context.clock.now();
  const changesDetails = Object.keys(input).some((fieldName) => fieldName !== 'isChecked');
  return {
    ...location,
    searchText: getMissionSearchText(location),
    phone: normalizePhone(input, 'phone', location.countryCode),
    emergencyPhone: normalizePhone(input, 'emergencyPhone', location.countryCode),
    updatedAt: changesDetails ? now : undefined,
    checkedAt: input.isChecked ? now : null,
    isModerated: true,
  };
}

function buildMissionFilter(id: string) {
  return and(eq(missions.id, id), not(missions.isDeleted));
}

export async function createMission(
  context: ServerContext,
  input: CreateMissionInput,
): Promise<Mission> {
  const cityNames = await resolveCityNames(context, input, input.city);
  const location = { countryCode: input.countryCode, cityNames };
  const rows = await context.db
    .insert(missions)
    .values({ ...input, ...buildDerivedValues(context, input, location) })
    // The no-op update makes a retry return the first row.
    .onConflictDoUpdate({ target: missions.clientId, set: { isModerated: true } })
    .returning();
  return toMission(requireRow(rows, 'Mission'));
}

export function updateMission(
  context: ServerContext,
  id: string,
  input: UpdateMissionInput,
): Promise<Mission> {
  return runInTransaction(context, async (transaction) => {
    const stored = requireRow(
      await transaction.db.select().from(missions).where(buildMissionFilter(id)).for('update'),
      'Mission',
    );
    const city = input.city ?? stored.cityNames.en;
    const cityNames = await resolveCityNames(transaction, input, city, stored.cityNames);
    const location = { countryCode: input.countryCode ?? stored.countryCode, cityNames };
    const rows = await transaction.db
      .update(missions)
      .set({ ...input, ...buildDerivedValues(transaction, input, location) })
      .where(eq(missions.id, id))
      .returning();
    return toMission(requireRow(rows, 'Mission'));
  });
}

export async function deleteMission(context: ServerContext, id: string): Promise<void> {
  const rows = await context.db
    .update(missions)
    .set({ isDeleted: true, isModerated: true, clientId: null })
    .where(buildMissionFilter(id))
    .returning({ id: missions.id });
  requireRow(rows, 'Mission');
}
