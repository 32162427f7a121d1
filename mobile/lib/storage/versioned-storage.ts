import { getServices } from '../services';

/**
 * A stored value's key and format history. `migrations[n]` converts version n + 1 to n + 2, so a
 * format change appends one function and never edits an earlier one.
 */
export interface StorageRecord<Value> {
  key: string;
  migrations?: ((previous: unknown) => unknown)[];
  /** Exists only in the type system. */
  valueType?: Value;
}

export async function readRecord<Value>(record: StorageRecord<Value>): Promise<Value | undefined> {
  const json = await getServices().storage.getItem(record.key);
  if (json === null) return undefined;
  const { version, value } = JSON.parse(json) as { version: number; value: unknown };
  const pendingMigrations = record.migrations?.slice(version - 1) ?? [];
  return pendingMigrations.reduce((current, migrate) => migrate(current), value) as Value;
}

export function writeRecord<Value>(record: StorageRecord<Value>, value: Value): Promise<void> {
  const version = (record.migrations?.length ?? 0) + 1;
  return getServices().storage.setItem(record.key, JSON.stringify({ version, value }));
}

export function deleteRecord(record: StorageRecord<unknown>): Promise<void> {
  return getServices().storage.removeItem(record.key);
}
