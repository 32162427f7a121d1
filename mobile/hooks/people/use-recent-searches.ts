import { useEffect, useState } from 'react';
import { useAccount } from '@/hooks/common/use-account';
import { getServices } from '@/lib/services';
import { buildAccountKey } from '@/lib/storage/account-storage';
import { readRecord, writeRecord } from '@/lib/storage/versioned-storage';

const MAX_RECENT_SEARCHES = 10;

/** Recent queries, newest first. They stay on the device and are deleted at sign-out. */
export function useRecentSearches() {
  const key = buildAccountKey(useAccount().id, 'recent-searches');
  const [queries, setQueries] = useState<string[]>([]);

  useEffect(() => {
    readRecord<string[]>({ key }).then(
      (stored) => setQueries(stored ?? []),
      getServices().reportError,
    );
  }, [key]);

  function saveQueries(nextQueries: string[]) {
    setQueries(nextQueries);
    writeRecord({ key }, nextQueries).catch(getServices().reportError);
  }

  const listOtherQueries = (query: string) => queries.filter((other) => other !== query);

  return {
    queries,
    addQuery: (query: string) =>
      saveQueries([query, ...listOtherQueries(query)].slice(0, MAX_RECENT_SEARCHES)),
    removeQuery: (query: string) => saveQueries(listOtherQueries(query)),
    clearQueries: () => saveQueries([]),
  };
}
