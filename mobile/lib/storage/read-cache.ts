import { getServices } from '../services';
import { buildAccountKey } from './account-storage';
import { readRecord, type StorageRecord, writeRecord } from './versioned-storage';

// Android gives AsyncStorage 6 MB in all, shared with drafts, and cannot read a value above 2 MB.
const MAX_CACHE_BYTES = 4 * 1024 ** 2;
const MAX_ENTRY_BYTES = 1024 ** 2;
const MAX_ENTRY_COUNT = 400;
// Raise it when a cached response changes shape. Older entries are then ignored and evicted.
const CACHE_VERSION = 1;

/** Entries from least to most recently written. */
type CacheIndex = { key: string; bytes: number }[];

/** A bounded on-device copy of one account's server data, with one storage value per entry. */
export function createReadCache(accountId: string) {
  const { storage, reportError } = getServices();
  const indexRecord: StorageRecord<CacheIndex> = { key: buildAccountKey(accountId, 'cache-index') };
  const buildKey = (name: string) => buildAccountKey(accountId, `cache/${CACHE_VERSION}/${name}`);
  let pendingWrites = Promise.resolve();
  let isClosed = false;

  async function replaceEntry(key: string, value: unknown) {
    const json = value === undefined ? '' : JSON.stringify(value);
    const bytes = new TextEncoder().encode(json).length;
    const isStorable = bytes > 0 && bytes <= MAX_ENTRY_BYTES;
    const index = ((await readRecord(indexRecord)) ?? []).filter((entry) => entry.key !== key);
    if (isStorable) index.push({ key, bytes });

    let totalBytes = index.reduce((total, entry) => total + entry.bytes, 0);
    for (const oldestEntry of [...index]) {
      if (totalBytes <= MAX_CACHE_BYTES && index.length <= MAX_ENTRY_COUNT) break;
      await storage.removeItem(oldestEntry.key);
      totalBytes -= oldestEntry.bytes;
      index.shift();
    }
    await writeRecord(indexRecord, index);
    await (isStorable ? storage.setItem(key, json) : storage.removeItem(key));
  }

  return {
    async read<Value>(name: string): Promise<Value | undefined> {
      await pendingWrites;
      const json = await storage.getItem(buildKey(name));
      return json === null ? undefined : (JSON.parse(json) as Value);
    },

    /** Stores `value`, or deletes the entry when it is undefined. Writes run one at a time. */
    write(name: string, value: unknown): Promise<void> {
      if (isClosed) return pendingWrites;
      pendingWrites = pendingWrites
        .then(() => replaceEntry(buildKey(name), value))
        .catch(reportError);
      return pendingWrites;
    },

    /** Ignores later writes and waits for the pending ones. */
    close(): Promise<void> {
      isClosed = true;
      return pendingWrites;
    },
  };
}

export type ReadCache = ReturnType<typeof createReadCache>;

let currentCache: ReadCache | null = null;

export function openReadCache(accountId: string): void {
  currentCache = createReadCache(accountId);
}

export async function closeReadCache(): Promise<void> {
  const cache = currentCache;
  currentCache = null;
  await cache?.close();
}

/** Returns the signed-in account's cache, or null when signed out. */
export function getReadCache(): ReadCache | null {
  return currentCache;
}
