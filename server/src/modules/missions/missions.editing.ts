import { randomUUID } from 'node:crypto';
import type { LocalizedNames } from '@eloba/contract/common';
import {
  type CreateMissionInput,
  getMissionSearchText,
  type Mission,
  type UpdateMissionInput,
} from '@eloba/contract/missions';
import type { AuditEntry } from '@eloba/contract/moderation';
import { and, eq, not, sql } from 'drizzle-orm';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { ApiError, requireRow } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { groups } from '../groups/cities.tables';
import { recordAuditEntry } from '../moderation/audit.service';
import { toMission } from './missions.service';
import { type MissionRow, missions } from './missions.tables';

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
  const message = `${fieldName} must be one valid number with no extension.`;
  throw new ApiError('invalid_request', message, { [fieldName]: 'invalid_phone' });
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

function changesDetails(input: UpdateMissionInput): boolean {
  return Object.keys(input).some((fieldName) => fieldName !== 'isChecked');
}

function buildDerivedValues(
  context: ServerContext,
  input: UpdateMissionInput,
  location: Pick<Mission, 'countryCode' | 'cityNames'>,
) {
  const now = context.clock.now();
  return {
    ...location,
    searchText: getMissionSearchText(location),
    phone: normalizePhone(input, 'phone', location.countryCode),
    emergencyPhone: normalizePhone(input, 'emergencyPhone', location.countryCode),
    updatedAt: changesDetails(input) ? now : undefined,
    checkedAt: input.isChecked ? now : null,
    isModerated: true,
  };
}

function buildMissionFilter(id: string) {
  return and(eq(missions.id, id), not(missions.isDeleted));
}

/** The excerpt holds the details that members act on in an emergency. */
function recordMissionChange(
  transaction: ServerContext,
  moderator: Viewer,
  action: AuditEntry['action'],
  { id, cityNames, countryCode, phone, emergencyPhone, address }: MissionRow,
): Promise<void> {
  const details = [`${cityNames.en}, ${countryCode}`, phone, emergencyPhone, address];
  return recordAuditEntry(transaction, moderator, {
    action,
    targetType: 'mission',
    targetId: id,
    excerpt: details.filter(Boolean).join(' · '),
  });
}

export function createMission(
  context: ServerContext,
  moderator: Viewer,
  input: CreateMissionInput,
): Promise<Mission> {
  return runInTransaction(context, async (transaction) => {
    const id = randomUUID();
    const cityNames = await resolveCityNames(transaction, input, input.city);
    const location = { countryCode: input.countryCode, cityNames };
    const rows = await transaction.db
      .insert(missions)
      .values({ ...input, ...buildDerivedValues(transaction, input, location), id })
      // The no-op update makes a retry return the first row, which has another id.
      .onConflictDoUpdate({ target: missions.clientId, set: { isModerated: true } })
      .returning();
    const row = requireRow(rows, 'Mission');
    if (row.id === id) await recordMissionChange(transaction, moderator, 'create', row);
    return toMission(row);
  });
}

export function updateMission(
  context: ServerContext,
  moderator: Viewer,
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
    const row = requireRow(rows, 'Mission');
    const action = input.isChecked && !changesDetails(input) ? 'confirm' : 'update';
    await recordMissionChange(transaction, moderator, action, row);
    return toMission(row);
  });
}

export function deleteMission(context: ServerContext, moderator: Viewer, id: string) {
  return runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .update(missions)
      .set({ isDeleted: true, isModerated: true, clientId: null })
      .where(buildMissionFilter(id))
      .returning();
    await recordMissionChange(transaction, moderator, 'delete', requireRow(rows, 'Mission'));
  });
}
