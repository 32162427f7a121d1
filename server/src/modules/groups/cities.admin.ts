import type { CityInput, CreateCityInput } from '@eloba/contract/groups';
import { foldSearchText } from '@eloba/contract/search';
import { eq, lt } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { ApiError, requireRow } from '../../platform/errors';
import { buildDistanceExpression } from '../../platform/geography';
import type { Viewer } from '../../platform/viewer';
import { recordAuditEntry } from '../moderation/audit.service';
import { buildCitySearchText } from './cities.service';
import { type GroupRow, groups } from './cities.tables';

const CITIES_LOCK_KEY = 'cities';
// Different cities can share a name, so a duplicate must also be nearby.
const DUPLICATE_RADIUS_KM = 50;

function toCityColumns({ names, countryCode, lat, lng, timeZone }: CityInput) {
  const nameColumns = { nameAz: names.az, nameEn: names.en, nameRu: names.ru };
  const searchText = buildCitySearchText(nameColumns);
  return { ...nameColumns, searchText, countryCode, lat, lng, timeZone };
}

async function assertNoDuplicate(transaction: ServerContext, input: CityInput, ownId?: string) {
  const nearbyCities = await transaction.db
    .select()
    .from(groups)
    .where(lt(buildDistanceExpression(groups, input), DUPLICATE_RADIUS_KM));
  const duplicate = nearbyCities.find(
    (city) => city.id !== ownId && foldSearchText(city.nameEn) === foldSearchText(input.names.en),
  );
  if (duplicate) {
    throw new ApiError('city_exists', `City ${duplicate.id} has the same name and location.`);
  }
}

function recordCityChange(
  transaction: ServerContext,
  moderator: Viewer,
  action: 'create' | 'update',
  { id, nameEn, countryCode }: GroupRow,
): Promise<void> {
  const target = {
    targetType: 'city',
    targetId: id,
    excerpt: `${nameEn}, ${countryCode}`,
  } as const;
  return recordAuditEntry(transaction, moderator, { ...target, action });
}

/** Returns the id of the new city. */
export function createCity(
  context: ServerContext,
  moderator: Viewer,
  input: CreateCityInput,
): Promise<string> {
  const { clientId } = input;
  return runInTransaction(context, async (transaction) => {
    await acquireTransactionLock(transaction.db, CITIES_LOCK_KEY);
    if (clientId) {
      const [city] = await transaction.db
        .select()
        .from(groups)
        .where(eq(groups.clientId, clientId));
      if (city) return city.id;
    }
    await assertNoDuplicate(transaction, input);
    const rows = await transaction.db
      .insert(groups)
      .values({ ...toCityColumns(input), clientId })
      .returning();
    const row = requireRow(rows, 'City');
    await recordCityChange(transaction, moderator, 'create', row);
    return row.id;
  });
}

export function updateCity(
  context: ServerContext,
  moderator: Viewer,
  cityId: string,
  input: CityInput,
) {
  return runInTransaction(context, async (transaction) => {
    await acquireTransactionLock(transaction.db, CITIES_LOCK_KEY);
    await assertNoDuplicate(transaction, input, cityId);
    const rows = await transaction.db
      .update(groups)
      .set(toCityColumns(input))
      .where(eq(groups.id, cityId))
      .returning();
    await recordCityChange(transaction, moderator, 'update', requireRow(rows, 'City'));
  });
}
