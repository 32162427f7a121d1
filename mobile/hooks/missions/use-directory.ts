import type { Mission } from '@eloba/contract/missions';
import { useStoredRecord } from '@/hooks/common/use-stored-record';
import { BUNDLED_MISSIONS, directoryRecord } from '@/lib/missions/directory';
import { useListMissionsQuery } from '@/store/api/missions-api';

const MAX_AGE_SEC = 60;

/** Returns the newest available copy of the directory, without waiting for the network. */
export function useDirectory(): Mission[] | undefined {
  const [storedMissions] = useStoredRecord(directoryRecord);
  // The download waits for the stored copy, so that it does not delay the first rows.
  const { data, fulfilledTimeStamp } = useListMissionsQuery(undefined, {
    skip: storedMissions === undefined,
    refetchOnMountOrArgChange: MAX_AGE_SEC,
  });
  // Before a response, `data` comes from the account's read cache, which can be the older copy.
  if (fulfilledTimeStamp) return data;
  return storedMissions === null ? BUNDLED_MISSIONS : storedMissions;
}
