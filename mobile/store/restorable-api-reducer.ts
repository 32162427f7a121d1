import { createAction, createNextState, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './api/base-api';

type ApiState = ReturnType<typeof baseApi.reducer>;

export const cachedDataRestored = createAction<{ queryCacheKey: string; data: unknown }>(
  'readCache/dataRestored',
);

/**
 * Adds `cachedDataRestored` to RTK Query's reducer. `upsertQueryData` cannot do this job, because
 * it makes RTK Query discard the response of the request that is in flight.
 */
export function reduceApiState(state: ApiState | undefined, action: UnknownAction): ApiState {
  const nextState = baseApi.reducer(state, action);
  if (!cachedDataRestored.match(action)) return nextState;
  return createNextState(nextState, (draft) => {
    const entry: { data?: unknown } | undefined = draft.queries[action.payload.queryCacheKey];
    if (entry) entry.data ??= action.payload.data;
  });
}
