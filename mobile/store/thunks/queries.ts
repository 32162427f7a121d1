import { baseApi } from '../api/base-api';

/** Refetches every query that is in use, after a change that affects all areas, such as a block. */
export function refetchOpenQueries() {
  return baseApi.internalActions.onOnline();
}
