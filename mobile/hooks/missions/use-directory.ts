import type { Mission } from '@eloba/contract/missions';
import { useStoredRecord } from '@/hooks/common/use-stored-record';
import { BUNDLED_MISSIONS, directoryRecord } from '@/lib/missions/directory';
import { useListMissionsQuery } from '@/store/api/missions-api';

const MAX_AGE_SEC = 60;

/** Returns the newest available copy of the directory, without waiting for the network. */
export function useDirectory(): Mission[] | undefined {
  const { data, fulfilledTimeStamp } = useListMissionsQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SEC,
  });
  const [storedMissions] = useStoredRecord(directoryRecord);
  // Before a response, `data` comes from the account's read cache, which can be the older copy.
  if (fulfilledTimeStamp) return data;
  return storedMissions === null ? BUNDLED_MISSIONS : storedMissions;
}
