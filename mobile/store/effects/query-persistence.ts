import { isRetryableError } from '@/lib/api/app-error';
import { getReadCache } from '@/lib/storage/read-cache';
import { MAX_CACHED_PAGES } from '../api/base-api';
import { startListening } from '../listeners';
import { cachedDataRestored } from '../restorable-api-reducer';

const WRITE_DELAY_MS = 300;

const unsavedData = new Map<string, unknown>();

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_CACHED_PAGES),
    pageParams: pageParams.slice(0, MAX_CACHED_PAGES),
  };
}

// Mirrors every query to the read cache: a query shows its stored copy while it loads, keeps it
// when the network fails, and loses it when the server refuses the request.
startListening({
  predicate: (action, state, previousState) =>
    state.api.queries !== previousState.api.queries && !cachedDataRestored.match(action),

  async effect(_action, { getState, getOriginalState, dispatch, delay }) {
    const cache = getReadCache();
    if (!cache) return;
    const previousQueries = getOriginalState().api.queries;

    const restoreData = async (queryCacheKey: string) => {
      const data = unsavedData.get(queryCacheKey) ?? (await cache.read(queryCacheKey));
      if (data === undefined || getReadCache() !== cache) return;
      dispatch(cachedDataRestored({ queryCacheKey, data }));
    };

    const saveData = async (queryCacheKey: string, data: unknown) => {
      const isScheduled = unsavedData.has(queryCacheKey);
      unsavedData.set(queryCacheKey, limitPages(data));
      if (isScheduled) return;
      await delay(WRITE_DELAY_MS);
      void cache.write(queryCacheKey, unsavedData.get(queryCacheKey));
      unsavedData.delete(queryCacheKey);
    };

    const tasks: Promise<void>[] = [];
    for (const [key, entry] of Object.entries(getState().api.queries)) {
      if (!entry || entry === previousQueries[key]) continue;
      if (entry.status === 'rejected' && !isRetryableError(entry.error)) {
        tasks.push(saveData(key, undefined));
      } else if (entry.status === 'pending' && entry.data === undefined) {
        tasks.push(restoreData(key));
      } else if (entry.data !== previousQueries[key]?.data) {
        tasks.push(saveData(key, entry.data));
      }
    }
    await Promise.all(tasks);
  },
});
